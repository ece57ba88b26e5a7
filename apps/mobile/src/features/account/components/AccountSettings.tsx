import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RestoreRow } from '@/features/purchase/components/RestoreRow';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { paths } from '@/features/shell/services/navigation';
import { SyncPanel } from '@/features/sync/components/SyncPanel';

import { useAccount } from '../hooks/useAccount';

export function AccountSettings(): ReactElement {
  const { account } = useCatalogue();
  return (
    <>
      <ListRow
        icon="account"
        title={account.title}
        detail={useAccount().data?.email ?? account.signedOut}
        onPress={() => router.push(paths.account)}
      />
      <SyncPanel />
      <RestoreRow />
    </>
  );
}
