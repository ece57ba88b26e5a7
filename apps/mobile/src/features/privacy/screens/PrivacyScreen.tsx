import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MessagePanel } from '@/components/MessagePanel';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useProfile } from '@/features/shell/hooks/useServices';

export function PrivacyScreen(): ReactElement {
  const { common, privacy } = useCatalogue();
  const { serverAddress } = useProfile();
  return (
    <Page title={common.screens.privacy}>
      <MessagePanel title={privacy.promise} detail={privacy.promiseDetail} />
      {[privacy.leaves, privacy.kept, privacy.stays].map(({ title, items }) => (
        <Section key={title} title={title}>
          <Panel>
            {Object.values(items).map(([what, detail]) => (
              <View key={what}>
                <AppText isBold>{what}</AppText>
                <AppText variant="secondary" tone="muted">
                  {detail}
                </AppText>
              </View>
            ))}
          </Panel>
        </Section>
      ))}
      <AppText variant="secondary" tone="muted">
        {privacy.server(serverAddress)}
      </AppText>
    </Page>
  );
}
