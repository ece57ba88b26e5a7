import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { Section } from '@/components/Section';
import { ConfirmDialog } from '@/features/shell/components/ConfirmDialog';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';
import { showNotice } from '@/features/shell/services/toasts';

import { type Account, deleteAccount, replaceRecoveryCode, signOut } from '../services/account';
import { CredentialsDialog } from './CredentialsDialog';
import { RecoveryCode } from './RecoveryCode';

export function AccountDetails({ signedIn }: { signedIn: Account }): ReactElement {
  const { account } = useCatalogue();
  const services = useServices();
  const [isCodeShown, setCodeShown] = useState(false);
  const [question, setQuestion] = useState<'newCode' | 'signOut' | 'delete' | null>(null);
  const leave = useAction(() => signOut(services));
  const close = (): void => setQuestion(null);
  const { email, recoveryCode } = signedIn;

  return (
    <>
      <MessagePanel title={email} detail={account.signedIn} />
      <Section title={account.fields.code}>
        <AppText tone="muted">{recoveryCode ? account.aboutCode : account.codeElsewhere}</AppText>
        {recoveryCode && isCodeShown && <RecoveryCode code={recoveryCode} />}
        {recoveryCode && !isCodeShown && (
          <Button tone="primary" label={account.showCode} onPress={() => setCodeShown(true)} />
        )}
        <Button tone="plain" label={account.newCode} onPress={() => setQuestion('newCode')} />
      </Section>
      <View className="gap-3">
        <Button tone="plain" label={account.signOut} onPress={() => setQuestion('signOut')} />
        <Button
          tone="danger"
          icon="delete"
          label={account.delete}
          onPress={() => setQuestion('delete')}
        />
      </View>

      {question === 'newCode' && (
        <CredentialsDialog
          title={account.newCode}
          detail={account.aboutNewCode}
          fields={['password']}
          submitLabel={account.newCode}
          onCancel={close}
          onSubmit={async ({ password }) => {
            await replaceRecoveryCode(services, signedIn, password);
            setCodeShown(true);
            close();
          }}
        />
      )}
      {question === 'signOut' && (
        <ConfirmDialog
          title={account.signOut}
          detail={account.aboutSignOut}
          confirmLabel={account.signOut}
          isBusy={leave.isRunning}
          onConfirm={leave.run}
          onCancel={close}
        />
      )}
      {question === 'delete' && (
        <CredentialsDialog
          isDestructive
          title={account.delete}
          detail={account.aboutDelete}
          fields={['password']}
          submitLabel={account.delete}
          onCancel={close}
          onSubmit={async ({ password }) => {
            await deleteAccount(services, password);
            showNotice(account.deleted);
          }}
        />
      )}
    </>
  );
}
