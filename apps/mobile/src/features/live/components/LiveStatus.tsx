import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import type { LiveSession } from '../services/LiveSession';

const BAR_SHARES = [0.45, 0.8, 1, 0.65, 0.35];
const LEVEL_STEPS = 8;
const REST_PX = 4;
const SWING_PX = 16;

/** Shows that the microphone hears something, before any word is recognised. */
function LevelBars({ session, isOn }: { session: LiveSession; isOn: boolean }): ReactElement {
  const isStill = useReducedMotion();
  const level = useStore(session.loudness, (loudness) =>
    isStill ? Number(isOn) : Math.round(loudness * LEVEL_STEPS) / LEVEL_STEPS,
  );
  return (
    <View aria-hidden className="h-5 flex-row items-center gap-0.5">
      {BAR_SHARES.map((share) => (
        <View
          key={share}
          className={`w-1 rounded-full ${isOn ? 'bg-primary' : 'bg-muted'}`}
          style={{ height: REST_PX + SWING_PX * share * level }}
        />
      ))}
    </View>
  );
}

export function LiveStatus({ session }: { session: LiveSession }): ReactElement {
  const { live } = useCatalogue();
  const status = useStore(session.state, (state) => state.status);
  const isListening = status === 'listening';
  return (
    <View className="shrink flex-row items-center gap-2">
      <LevelBars session={session} isOn={isListening} />
      <AppText
        isBold
        role="status"
        variant="secondary"
        tone={isListening ? 'primary' : status === 'reconnecting' ? 'warning' : 'muted'}
        className="min-w-0 shrink"
      >
        {live.status[status]}
      </AppText>
    </View>
  );
}
