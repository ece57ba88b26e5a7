import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import type { Halt } from '@/domain/live/liveState';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import type { Tone } from '@/theme/tones';

function WayToAllow({ tone }: { tone: Tone }): ReactElement {
  const { live } = useCatalogue();
  // No page can open a browser's settings.
  return Platform.OS === 'web' ? (
    <AppText variant="secondary" tone={tone}>
      {live.allowInBrowser}
    </AppText>
  ) : (
    <Button
      tone="primary"
      icon="settings"
      label={live.openSettings}
      onPress={() => void Linking.openSettings()}
    />
  );
}

/** Why the app paused by itself, and what to do about it. */
export function HaltNotice({ halt, detail }: { halt: Halt; detail?: string }): ReactElement {
  const { title, detail: usualDetail } = useCatalogue().live.halts[halt];
  return (
    <View role="alert" className="gap-1 rounded-xl bg-warning-tint p-3">
      <AppText isBold tone="warning">
        {title}
      </AppText>
      <AppText variant="secondary" tone="warning">
        {detail ?? usualDetail}
      </AppText>
      {halt === 'denied' && <WayToAllow tone="warning" />}
    </View>
  );
}

/** The same, where there is no transcript yet to make room for. */
export function HaltExplainer({ halt }: { halt: Halt }): ReactElement {
  const { title, detail } = useCatalogue().live.halts[halt];
  return (
    <View role="alert" className="gap-3">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-warning-tint">
        <Icon name="microphoneOff" tone="warning" size={24} />
      </View>
      <AppText variant="section" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText tone="muted">{detail}</AppText>
      {halt === 'denied' && <WayToAllow tone="muted" />}
    </View>
  );
}
