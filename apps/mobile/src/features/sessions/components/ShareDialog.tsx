import { MAX_SHARED_SEGMENTS } from '@lts/protocol';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { BackendError } from '@/domain/ports/backend';
import { ConfirmDialog } from '@/features/shell/components/ConfirmDialog';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';
import { describeFailure } from '@/features/shell/services/toasts';

import { shareSession } from '../services/shareLinks';

interface ShareDialogProps {
  sessionId: string;
  lineCount: number;
  onShared(): void;
  onClose(): void;
}

export function ShareDialog({
  sessionId,
  lineCount,
  onShared,
  onClose,
}: ShareDialogProps): ReactElement {
  const strings = useCatalogue();
  const { share } = strings.sessions;
  const services = useServices();
  // The failure is shown in the dialog, since a phone draws toasts beneath it.
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => shareSession(services, sessionId),
    onSuccess: onShared,
  });
  const isTooLong =
    lineCount > MAX_SHARED_SEGMENTS || (error instanceof BackendError && error.status === 413);
  return (
    <ConfirmDialog
      title={share.question}
      detail={share.detail}
      confirmLabel={share.create}
      isBusy={isPending}
      onConfirm={() => mutate()}
      onCancel={onClose}
    >
      {error && (
        <Banner
          tone="danger"
          text={share.failed(isTooLong ? share.tooLong : describeFailure(error, strings))}
        />
      )}
    </ConfirmDialog>
  );
}
