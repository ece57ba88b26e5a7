import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';

import { useCatalogue } from '../hooks/useCatalogue';

interface ConfirmDialogProps {
  title: string;
  detail?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { common } = useCatalogue();
  return (
    <Dialog title={props.title} detail={props.detail} onDismiss={props.onCancel}>
      {props.children}
      <Button
        label={props.confirmLabel}
        tone={props.isDestructive ? 'danger' : undefined}
        isBusy={props.isBusy}
        onPress={props.onConfirm}
      />
      <Button label={props.cancelLabel ?? common.cancel} tone="plain" onPress={props.onCancel} />
    </Dialog>
  );
}
