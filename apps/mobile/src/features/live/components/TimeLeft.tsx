import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { formatMinutes } from '@/domain/duration';
import { lowTimeOf } from '@/domain/live/liveState';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { tones } from '@/theme/tones';

import { useSecondsLeft } from '../hooks/useLiveSession';
import type { LiveSession } from '../services/LiveSession';

const TONES = { fiveMinutes: 'warning', oneMinute: 'danger' } as const;

export function TimeLeft({ session }: { session: LiveSession }): ReactElement | null {
  const { live } = useCatalogue();
  const secondsLeft = useSecondsLeft(session);
  if (secondsLeft === null) return null;
  const lowTime = lowTimeOf(secondsLeft);
  const tone = lowTime ? TONES[lowTime] : 'plain';
  return (
    <View role="timer" className={`rounded-full px-3 py-1 ${tones[tone].tint}`}>
      <AppText isBold variant="secondary" tone={tone} className="tabular-nums">
        {live.timeLeft(formatMinutes(secondsLeft))}
      </AppText>
    </View>
  );
}

export function LowTimeWarning({ session }: { session: LiveSession }): ReactElement | null {
  const { live } = useCatalogue();
  const lowTime = lowTimeOf(useSecondsLeft(session));
  return lowTime && <Banner icon="balance" tone={TONES[lowTime]} text={live.lowTime[lowTime]} />;
}
