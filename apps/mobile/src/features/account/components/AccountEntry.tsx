import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Section } from '@/components/Section';
import type { Services } from '@/domain/ports/services';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';

import { useAccount } from '../hooks/useAccount';
import { recover, register, signIn } from '../services/account';
import { type CredentialName, type Credentials, CredentialsForm } from './CredentialsForm';
import { RecoveryCode } from './RecoveryCode';

const WAY_NAMES = ['register', 'signIn', 'recover'] as const;
type WayName = (typeof WAY_NAMES)[number];

interface Way {
  fields: CredentialName[];
  enter(services: Services, credentials: Credentials): Promise<void>;
}

const WAYS: Record<WayName, Way> = {
  register: {
    fields: ['email', 'newPassword'],
    enter: (services, { email, newPassword }) => register(services, email, newPassword),
  },
  signIn: {
    fields: ['email', 'password'],
    enter: (services, { email, password }) => signIn(services, email, password),
  },
  recover: {
    fields: ['email', 'code', 'newPassword'],
    enter: (services, { email, code, newPassword }) => recover(services, email, code, newPassword),
  },
};

/** The three ways into an account. A new one shows its recovery code before `onDone`. */
export function AccountEntry({
  onDone,
}: {
  onDone: (isNewAccount: boolean) => void;
}): ReactElement {
  const { account } = useCatalogue();
  const services = useServices();
  const [way, setWay] = useState<WayName>('register');
  const [isRegistered, setRegistered] = useState(false);
  const code = useAccount().data?.recoveryCode;

  async function enter(credentials: Credentials): Promise<void> {
    await WAYS[way].enter(services, credentials);
    if (way === 'register') setRegistered(true);
    else onDone(false);
  }

  if (isRegistered && code) {
    return (
      <Section title={account.keepCode}>
        <AppText tone="muted">{account.aboutCode}</AppText>
        <RecoveryCode code={code} />
        <Button label={account.codeKept} onPress={() => onDone(true)} />
      </Section>
    );
  }
  return (
    <View className="gap-4">
      <View role="radiogroup" aria-label={account.title} className="flex-row flex-wrap gap-2">
        {WAY_NAMES.map((name) => (
          <Chip
            key={name}
            label={account.ways[name].name}
            isChosen={name === way}
            onPress={() => setWay(name)}
          />
        ))}
      </View>
      <AppText tone="muted">{account.ways[way].about}</AppText>
      <CredentialsForm
        fields={WAYS[way].fields}
        submitLabel={account.ways[way].submit}
        onSubmit={enter}
      />
    </View>
  );
}
