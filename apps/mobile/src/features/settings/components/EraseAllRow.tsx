import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { ConfirmDialog } from '@/features/shell/components/ConfirmDialog';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';
import { paths } from '@/features/shell/services/navigation';

import { eraseLocalData } from '../services/eraseLocalData';

export function EraseAllRow(): ReactElement {
  const { settings } = useCatalogue();
  const services = useServices();
  const [isAsking, setAsking] = useState(false);
  const erase = useAction(
    async () => {
      await eraseLocalData(services).finally(() => setAsking(false));
      router.dismissTo(paths.home);
      await services.profile.update({ isOnboarded: false });
    },
    () => settings.eraseFailed,
  );
  return (
    <>
      <ListRow
        icon="delete"
        tone="danger"
        title={settings.eraseAll}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          isDestructive
          title={settings.eraseTitle}
          detail={settings.eraseDetail}
          confirmLabel={settings.eraseConfirm}
          isBusy={erase.isRunning}
          onConfirm={erase.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
