import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { readAccount } from '@/features/account/services/account';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';
import { paths } from '@/features/shell/services/navigation';
import { showNotice } from '@/features/shell/services/toasts';

import { refreshBalance } from '../services/balance';
import { restorePurchases } from '../services/purchases';

export function RestoreRow(): ReactElement {
  const { purchase } = useCatalogue();
  const services = useServices();
  const restore = useAction(async () => {
    if (!(await readAccount(services))) {
      showNotice(purchase.signInToRestore);
      return router.push(paths.account);
    }
    await restorePurchases(services);
    await refreshBalance(services);
    showNotice(purchase.restored);
  });
  return (
    <ListRow
      icon="undo"
      title={purchase.restore}
      detail={purchase.aboutRestore}
      isDisabled={restore.isRunning}
      onPress={restore.run}
    />
  );
}
