import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { CredentialsForm } from './CredentialsForm';

interface CredentialsDialogProps extends ComponentProps<typeof CredentialsForm> {
  title: string;
  detail: string;
  onCancel: () => void;
}

export function CredentialsDialog(props: CredentialsDialogProps): ReactElement {
  const { title, detail, onCancel, ...form } = props;
  const { common } = useCatalogue();
  return (
    <Dialog title={title} detail={detail} onDismiss={onCancel}>
      <CredentialsForm {...form} />
      <Button tone="plain" label={common.cancel} onPress={onCancel} />
    </Dialog>
  );
}
