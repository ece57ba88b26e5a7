import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import type { LiveSession } from '../services/LiveSession';

/** Why the app paused by itself, and what to do about it. */
export function HaltNotice({ session }: { session: LiveSession }): ReactElement | null {
  const { live } = useCatalogue();
  const halt = useStore(session.state, (state) => state.halt);
  if (!halt) return null;
  const { title, detail } = live.halts[halt];
  // No page can open a browser's settings.
  const wayToAllow =
    Platform.OS === 'web' ? (
      <AppText variant="secondary" tone="warning">
        {live.allowInBrowser}
      </AppText>
    ) : (
      <Button
        isCompact
        tone="warning"
        icon="settings"
        label={live.openSettings}
        onPress={() => void Linking.openSettings()}
      />
    );
  return (
    <View role="alert" className="gap-1 rounded-xl bg-warning-tint p-3">
      <AppText isBold tone="warning">
        {title}
      </AppText>
      <AppText variant="secondary" tone="warning">
        {detail}
      </AppText>
      {halt === 'denied' && wayToAllow}
    </View>
  );
}
