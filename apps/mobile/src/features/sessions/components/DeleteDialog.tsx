import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ConfirmDialog } from '@/features/shell/components/ConfirmDialog';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';
import { leaveScreen } from '@/features/shell/services/navigation';
import { showNotice } from '@/features/shell/services/toasts';

import { deleteSession } from '../services/editSession';

export function DeleteDialog({
  sessionId,
  onClose,
}: {
  sessionId: string;
  onClose(): void;
}): ReactElement {
  const { common, sessions } = useCatalogue();
  const services = useServices();
  const [blanksQuotes, setBlanksQuotes] = useState(false);
  const remove = useAction(async () => {
    await deleteSession(services, sessionId, { blanksQuotes });
    onClose();
    leaveScreen();
    showNotice(sessions.deleted);
  });
  return (
    <ConfirmDialog
      isDestructive
      title={sessions.deleteQuestion}
      detail={sessions.deleteDetail}
      confirmLabel={common.delete}
      isBusy={remove.isRunning}
      onConfirm={remove.run}
      onCancel={onClose}
    >
      <Pressable
        role="checkbox"
        aria-checked={blanksQuotes}
        onPress={() => setBlanksQuotes(!blanksQuotes)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      >
        <Icon name={blanksQuotes ? 'checked' : 'unchecked'} tone="primary" size={24} />
        <AppText className="flex-1">{sessions.blankQuotes}</AppText>
      </Pressable>
    </ConfirmDialog>
  );
}
