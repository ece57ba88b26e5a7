import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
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
      <Chip
        role="checkbox"
        label={sessions.blankQuotes}
        isChosen={blanksQuotes}
        onPress={() => setBlanksQuotes(!blanksQuotes)}
      />
    </ConfirmDialog>
  );
}
