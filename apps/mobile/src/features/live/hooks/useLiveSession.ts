import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { isRunning } from '@/domain/live/liveState';
import type { LivePlan } from '@/domain/live/plan';
import { partOfDay } from '@/domain/sessions/session';
import { openCard } from '@/features/cards/services/cardSheet';
import { refreshBalance } from '@/features/purchase/services/balance';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';
import { leaveScreen, paths } from '@/features/shell/services/navigation';
import { showGold, showNotice, showProblem } from '@/features/shell/services/toasts';

import { LiveSession } from '../services/LiveSession';

function useScreenKeptAwake(isOn: boolean): void {
  const { newId } = useServices();
  useEffect(() => {
    if (!isOn) return;
    const tag = newId();
    // A browser may refuse, and lets go whenever its tab is hidden.
    const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => undefined);
    let held = hold();
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = hold();
    });
    return () => {
      changes.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  }, [isOn, newId]);
}

/** Where an ended Session leads: to Purchase, to its transcript, or back if nothing was said. */
function useOnwardJourney(session: LiveSession): void {
  const { live } = useCatalogue();
  const isEnded = useStore(session.state, ({ status }) => status === 'ended');
  useFocusEffect(
    useCallback(() => {
      if (!isEnded) return;
      const { hasRunOut, lines } = session.state.getState();
      if (hasRunOut && lines.length > 0) showNotice(live.ranOut);
      if (hasRunOut) router.replace(paths.purchase);
      else if (lines.length > 0) router.replace(paths.session(session.id));
      else leaveScreen();
    }, [isEnded, live, session]),
  );
}

/** A Session that starts with its screen, pauses under another screen, and stops when it is left. */
export function useLiveSession(firstPlan: LivePlan): LiveSession {
  const services = useServices();
  // As at the start, so that nothing but leaving the screen stops the Session.
  const [{ live, returns }] = useState(useCatalogue());
  const [session] = useState(
    () =>
      new LiveSession(services, firstPlan, {
        title: live.titles[partOfDay(services.now())],
        onTimeUsed: () => void refreshBalance(services).catch(() => undefined),
        onReturned: (cards) =>
          showGold(returns.cameBack(...cards.map(({ phrase }) => phrase)), () =>
            openCard(cards[0]!.id),
          ),
      }),
  );

  // Before the first frame, so that the microphone opens while that is drawn.
  useLayoutEffect(() => {
    session.resume();
    return () =>
      void session.stop().then(() => {
        if (session.state.getState().halt === 'storage') showProblem(live.halts.storage.title);
      });
  }, [live, session]);
  useFocusEffect(useCallback(() => () => session.pause('away'), [session]));
  useEffect(
    () =>
      services.store.onChange((changed) => {
        if (changed.has('segments') && changed.has('cards')) void session.rereadGold();
      }),
    [services, session],
  );
  useScreenKeptAwake(useStore(session.state, isRunning));
  useOnwardJourney(session);
  return session;
}
