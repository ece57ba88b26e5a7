import { useEffect } from 'react';

import { useProfile, useServices } from '@/features/shell/hooks/useServices';

import { useSync } from '../hooks/useSync';

/** Long enough for a run of grades to go up together. */
const QUIET_MS = 3000;

/** Syncs soon after each change to the deck, and when a phone app is put away. */
export function SyncUpkeep(): null {
  const { store, onLeftForeground } = useServices();
  const { syncEnabled } = useProfile();
  const { refetch } = useSync();
  useEffect(() => {
    if (!syncEnabled) return;
    const sync = (): void => void refetch({ cancelRefetch: false });
    let timer: ReturnType<typeof setTimeout>;
    const stopWatchingDeck = store.onChange((changed) => {
      if (!changed.has('cards') && !changed.has('returns')) return;
      clearTimeout(timer);
      timer = setTimeout(sync, QUIET_MS);
    });
    const stopWatchingApp = onLeftForeground(sync);
    return () => {
      clearTimeout(timer);
      stopWatchingDeck();
      stopWatchingApp();
    };
  }, [store, onLeftForeground, syncEnabled, refetch]);
  return null;
}
