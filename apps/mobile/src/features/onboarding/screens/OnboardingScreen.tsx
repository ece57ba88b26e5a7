import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LanguageChoices } from '@/features/settings/components/LanguageChoices';
import { ServerAddressForm } from '@/features/settings/components/ServerAddressForm';
import { Frame } from '@/features/shell/components/Frame';
import { Logo } from '@/features/shell/components/Logo';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useProfile, useServices } from '@/features/shell/hooks/useServices';
import { tones } from '@/theme/tones';

const PROMISES = [
  ['listen', 'primary'],
  ['save', 'secondary'],
  ['gold', 'gold'],
] as const;

export function OnboardingScreen(): ReactElement {
  const { onboarding } = useCatalogue();
  const services = useServices();
  const { serverAddress } = useProfile();
  // A phone has no address until it is given one, and the form stays once that is done.
  const [asksForServer] = useState(serverAddress === '');
  const finish = useAction(async () => {
    // Not awaited: a browser's question may stay open, and Listen explains a refusal.
    void services.microphone.requestPermission();
    await services.profile.update({ isOnboarded: true });
  });
  return (
    <Frame>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-6 p-4">
        <View className="gap-3">
          <Logo />
          <AppText variant="title" role="heading" aria-level={1}>
            {onboarding.title}
          </AppText>
          {PROMISES.map(([name, tone]) => (
            <View key={name} className="flex-row items-center gap-3">
              <View
                className={`h-9 w-9 items-center justify-center rounded-full ${tones[tone].tint}`}
              >
                <Icon name={name} tone={tone} size={18} />
              </View>
              <AppText variant="secondary" tone="muted" className="flex-1">
                {onboarding.promises[name]}
              </AppText>
            </View>
          ))}
        </View>
        <LanguageChoices />
        {asksForServer && <ServerAddressForm />}
        <Banner tone="secondary" icon="privacy" text={onboarding.microphone} />
      </ScrollView>
      <View className="gap-2 border-t border-border p-4 pt-3">
        <Button label={onboarding.begin} isBusy={finish.isRunning} onPress={finish.run} />
        <AppText variant="caption" tone="muted" className="text-center">
          {onboarding.freeHour}
        </AppText>
      </View>
    </Frame>
  );
}
