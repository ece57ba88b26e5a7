import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { lowTimeOf } from '@/domain/live/liveState';
import { useIsOnline } from '@/features/shell/hooks/useServices';

import type { LiveSession } from '../services/LiveSession';
import { HaltNotice } from './HaltNotice';
import { OfflineBanner } from './OfflineBanner';
import { LowTimeWarning } from './TimeLeft';

/** What needs the owner's eye. It scrolls where large text would crowd out the controls. */
export function LiveNotices({ session }: { session: LiveSession }): ReactElement | null {
  const isOnline = useIsOnline();
  const hasNews = useStore(
    session.state,
    ({ halt, secondsLeft }) => !!(halt ?? lowTimeOf(secondsLeft)),
  );
  if (isOnline && !hasNews) return null;
  return (
    <ScrollView tabIndex={0} className="shrink grow-0" contentContainerClassName="gap-2 px-4 py-2">
      <HaltNotice session={session} />
      <OfflineBanner />
      <LowTimeWarning session={session} />
    </ScrollView>
  );
}
