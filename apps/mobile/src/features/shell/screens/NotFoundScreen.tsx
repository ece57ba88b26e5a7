import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';

import { Page } from '../components/Page';
import { useCatalogue } from '../hooks/useCatalogue';
import { paths } from '../services/navigation';

export function NotFoundScreen(): ReactElement {
  const { common } = useCatalogue();
  return (
    <Page title={common.appName}>
      <MessagePanel title={common.notFound}>
        <Button label={common.screens.home} onPress={() => router.dismissTo(paths.home)} />
      </MessagePanel>
    </Page>
  );
}
