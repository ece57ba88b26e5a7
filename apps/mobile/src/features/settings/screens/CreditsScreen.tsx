import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { credits } from '@/strings/credits';

const GROUPS = Object.keys(credits) as (keyof typeof credits)[];

export function CreditsScreen(): ReactElement {
  const { settings } = useCatalogue();
  return (
    <Page title={settings.credits}>
      {GROUPS.map((group) => (
        <Section key={group} title={settings.creditGroups[group]}>
          <Panel>
            {credits[group].map(([name, maker, licence]) => (
              <View key={name}>
                <AppText isBold lang="en">
                  {name}
                </AppText>
                <AppText variant="secondary" tone="muted" lang="en">
                  {maker} · {licence}
                </AppText>
              </View>
            ))}
          </Panel>
        </Section>
      ))}
    </Page>
  );
}
