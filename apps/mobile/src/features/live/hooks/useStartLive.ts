import { type SessionMode, totalSecondsLeft } from '@lts/protocol';
import { router } from 'expo-router';

import { readKeptBalance, refreshBalance } from '@/features/purchase/services/balance';
import { useAction } from '@/features/shell/hooks/useAction';
import { useIsOnline, useServices } from '@/features/shell/hooks/useServices';
import { paths } from '@/features/shell/services/navigation';

interface LiveStart {
  start(mode: SessionMode): void;
  isDisabled: boolean;
}

/** Opens Listen or Face-to-face, or Purchase when no time is left. */
export function useStartLive(): LiveStart {
  const services = useServices();

  /** A kept zero is checked, since time may have been added elsewhere. The server refuses the rest. */
  async function hasTime(): Promise<boolean> {
    const kept = await readKeptBalance(services);
    if (!kept || totalSecondsLeft(kept) > 0) return true;
    return totalSecondsLeft(await refreshBalance(services).catch(() => kept)) > 0;
  }

  const { run } = useAction(async (mode: SessionMode) => {
    const screen = mode === 'listen' ? paths.listen : paths.faceToFace;
    router.navigate((await hasTime()) ? screen : paths.purchase);
  });
  return { start: run, isDisabled: !useIsOnline() };
}
