import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { type Halt, lowTimeOf } from '@/domain/live/liveState';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useIsOnline } from '@/features/shell/hooks/useServices';

import type { LiveSession } from '../services/LiveSession';
import { HaltNotice } from './HaltNotice';
import { OfflineBanner } from './OfflineBanner';
import { LOW_TIME_TONES } from './TimeLeft';

interface LiveNoticesProps {
  session: LiveSession;
  halt: Halt | null;
}

/** What needs the owner's eye. It scrolls where large text would crowd out the controls. */
export function LiveNotices({ session, halt }: LiveNoticesProps): ReactElement | null {
  const { live } = useCatalogue();
  const isOnline = useIsOnline();
  const lowTime = useStore(session.state, ({ secondsLeft }) => lowTimeOf(secondsLeft));
  if (isOnline && !halt && !lowTime) return null;
  return (
    <ScrollView tabIndex={0} className="shrink grow-0" contentContainerClassName="gap-2 px-4 py-2">
      {halt && <HaltNotice halt={halt} />}
      {halt !== 'connectionLost' && <OfflineBanner />}
      {lowTime && (
        <Banner icon="balance" tone={LOW_TIME_TONES[lowTime]} text={live.lowTime[lowTime]} />
      )}
    </ScrollView>
  );
}
