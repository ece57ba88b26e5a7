import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/features/shell/components/ConfirmDialog';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { paths } from '@/features/shell/services/navigation';
import type { Strings } from '@/strings';

interface MembershipPromptProps {
  reason: keyof Strings['membership']['reasons'];
  /** Called for either answer, before Purchase opens. */
  onClose: (opensPurchase: boolean) => void;
}

export function MembershipPrompt({ reason, onClose }: MembershipPromptProps): ReactElement {
  const { membership } = useCatalogue();
  return (
    <ConfirmDialog
      title={membership.title}
      detail={membership.reasons[reason]}
      confirmLabel={membership.see}
      cancelLabel={membership.notNow}
      onCancel={() => onClose(false)}
      onConfirm={() => {
        onClose(true);
        router.push(paths.purchase);
      }}
    />
  );
}
