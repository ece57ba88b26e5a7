import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readAccount, signOut } from '@/features/account/services/account';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useIsOnline, useProfile, useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';
import { showProblem } from '@/features/shell/services/toasts';

import { syncDeck } from '../services/syncDeck';

const SYNC_INTERVAL_MS = 60_000;

/** Syncs while the switch is on. The data is the time of the last sync that finished. */
export function useSync(): UseQueryResult<number | null> {
  const { sync } = useCatalogue();
  const services = useServices();
  const { serverAddress, syncEnabled } = useProfile();
  return useQuery({
    queryKey: queryKeys.sync(serverAddress),
    queryFn: () =>
      syncDeck(services).then(services.now, async (error: unknown) => {
        // A recovery on another device may have signed this one out, which turns the switch off.
        if (await readAccount(services)) throw error;
        await signOut(services);
        showProblem(sync.signedOut);
        return null;
      }),
    enabled: useIsOnline() && syncEnabled,
    refetchInterval: SYNC_INTERVAL_MS,
  });
}
