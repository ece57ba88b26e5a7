import { totalSecondsLeft } from '@lts/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { formatMinutes } from '@/domain/duration';
import { lowTimeOf } from '@/domain/live/liveState';
import { useBalance } from '@/features/purchase/hooks/useBalance';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { tones } from '@/theme/tones';

import type { LiveSession } from '../services/LiveSession';

export const LOW_TIME_TONES = { fiveMinutes: 'warning', oneMinute: 'danger' } as const;

/** The stream's figure, or the last known balance until it has one. */
export function TimeLeft({ session }: { session: LiveSession }): ReactElement | null {
  const { live } = useCatalogue();
  const { balance } = useBalance();
  const streamed = useStore(session.state, (state) => state.secondsLeft);
  const secondsLeft = streamed ?? (balance && totalSecondsLeft(balance));
  if (secondsLeft === null) return null;
  const lowTime = lowTimeOf(secondsLeft);
  const tone = lowTime ? LOW_TIME_TONES[lowTime] : 'plain';
  return (
    <View
      role="timer"
      className={`rounded-full border px-3 py-0.5 ${tones[tone].tint} ${tones[tone].border}`}
    >
      <AppText isBold variant="secondary" tone={tone} className="tabular-nums">
        {live.timeLeft(formatMinutes(secondsLeft))}
      </AppText>
    </View>
  );
}
