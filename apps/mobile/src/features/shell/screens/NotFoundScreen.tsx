import type { ReactElement } from 'react';

import { MessagePanel } from '@/components/MessagePanel';

import { Page } from '../components/Page';
import { useCatalogue } from '../hooks/useCatalogue';

export function NotFoundScreen(): ReactElement {
  const { common } = useCatalogue();
  return (
    <Page title={common.appName}>
      <MessagePanel title={common.notFound} />
    </Page>
  );
}
