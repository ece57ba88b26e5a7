import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { CredentialsDialog } from '@/features/account/components/CredentialsDialog';
import { type Account, addRecoveryCode, readAccount } from '@/features/account/services/account';
import { MembershipPrompt } from '@/features/purchase/components/MembershipPrompt';
import { refreshBalance } from '@/features/purchase/services/balance';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useProfile, useServices } from '@/features/shell/hooks/useServices';
import { paths } from '@/features/shell/services/navigation';

import { turnSyncOn } from '../services/syncDeck';
import { SyncStatus } from './SyncStatus';

export function SyncPanel(): ReactElement {
  const { sync } = useCatalogue();
  const services = useServices();
  const { syncEnabled } = useProfile();
  const [needsMembership, setNeedsMembership] = useState(false);
  const [accountWithoutCode, setAccountWithoutCode] = useState<Account | null>(null);

  const toggle = useAction(async () => {
    if (syncEnabled) return services.profile.update({ syncEnabled: false });
    if (!(await refreshBalance(services)).isMember) return setNeedsMembership(true);
    const account = await readAccount(services);
    if (!account) return router.push(paths.account);
    if (!account.recoveryCode) return setAccountWithoutCode(account);
    await turnSyncOn(services);
  });

  return (
    <Panel>
      <Pressable
        role="switch"
        aria-checked={syncEnabled}
        aria-label={sync.title}
        onPress={() => toggle.run()}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-primary-tint">
          <Icon name="sync" tone="primary" />
        </View>
        <AppText isBold className="flex-1">
          {sync.title}
        </AppText>
        <View
          className={`h-8 w-14 rounded-full p-1 ${syncEnabled ? 'items-end bg-primary' : 'items-start bg-muted'}`}
        >
          <View className="h-6 w-6 rounded-full bg-background" />
        </View>
      </Pressable>
      <AppText variant="secondary" tone="muted">
        {sync.about}
      </AppText>
      {syncEnabled && <SyncStatus />}
      {needsMembership && (
        <MembershipPrompt reason="sync" onClose={() => setNeedsMembership(false)} />
      )}
      {accountWithoutCode && (
        <CredentialsDialog
          title={sync.enterCode}
          detail={sync.aboutCode}
          fields={['code']}
          submitLabel={sync.turnOn}
          onCancel={() => setAccountWithoutCode(null)}
          onSubmit={async ({ code }) => {
            await addRecoveryCode(services, accountWithoutCode, code);
            await turnSyncOn(services);
            setAccountWithoutCode(null);
          }}
        />
      )}
    </Panel>
  );
}
