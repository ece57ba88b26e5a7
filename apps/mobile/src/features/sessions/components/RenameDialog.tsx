import { type ReactElement, useState } from 'react';

import { Field } from '@/components/Field';
import type { Session } from '@/domain/sessions/session';
import { ConfirmDialog } from '@/features/shell/components/ConfirmDialog';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';

import { renameSession } from '../services/editSession';

const MAX_TITLE_LENGTH = 100;

export function RenameDialog({
  session,
  onClose,
}: {
  session: Session;
  onClose(): void;
}): ReactElement {
  const { common, sessions } = useCatalogue();
  const services = useServices();
  const [title, setTitle] = useState(session.title);
  const isBlank = title.trim() === '';
  const rename = useAction(async () => {
    if (isBlank) return;
    await renameSession(services, session.id, title.trim());
    onClose();
  });
  return (
    <ConfirmDialog
      title={sessions.rename}
      confirmLabel={common.save}
      isBusy={rename.isRunning}
      onConfirm={rename.run}
      onCancel={onClose}
    >
      <Field
        autoFocus
        selectTextOnFocus
        label={sessions.name}
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        error={isBlank ? sessions.nameIsBlank : undefined}
        returnKeyType="done"
        onChangeText={setTitle}
        onSubmitEditing={() => rename.run()}
      />
    </ConfirmDialog>
  );
}
