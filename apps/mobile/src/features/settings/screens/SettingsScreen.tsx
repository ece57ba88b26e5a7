import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { AccountSettings } from '@/features/account/components/AccountSettings';
import { DeckTransfer } from '@/features/deck/components/DeckTransfer';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { paths } from '@/features/shell/services/navigation';

import { EraseAllRow } from '../components/EraseAllRow';
import { LanguageChoices } from '../components/LanguageChoices';
import { ServerAddressForm } from '../components/ServerAddressForm';

export function SettingsScreen(): ReactElement {
  const { account, common, settings } = useCatalogue();
  return (
    <Page title={common.screens.settings}>
      <Section title={settings.languages}>
        <LanguageChoices />
      </Section>
      <Section title={account.title}>
        <AccountSettings />
      </Section>
      <Section title={settings.data}>
        <DeckTransfer />
        <EraseAllRow />
      </Section>
      <Section title={settings.server}>
        <ServerAddressForm />
      </Section>
      <Section title={settings.about}>
        <ListRow
          icon="privacy"
          title={common.screens.privacy}
          onPress={() => router.push(paths.privacy)}
        />
        <ListRow
          icon="credits"
          title={settings.credits}
          onPress={() => router.push(paths.credits)}
        />
        <AppText variant="secondary" tone="muted">
          {settings.version(Constants.expoConfig?.version ?? '')}
        </AppText>
      </Section>
    </Page>
  );
}
