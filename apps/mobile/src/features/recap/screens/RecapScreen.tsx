import type { ReactElement } from 'react';

import { MembersOnly } from '@/features/purchase/components/MembersOnly';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { Weeks } from '../components/Weeks';

export function RecapScreen(): ReactElement {
  const { common } = useCatalogue();
  return (
    <Page title={common.screens.recap}>
      <MembersOnly reason="recap">
        <Weeks />
      </MembersOnly>
    </Page>
  );
}
