import { useEffect } from 'react';

import type { Services } from '@/domain/ports/services';
import type { TableName } from '@/domain/ports/store';
import { useServices } from '@/features/shell/hooks/useServices';
import { queryClient } from '@/features/shell/services/queryClient';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { closeUnfinishedSessions } from '../services/closeSession';
import { translateStoredLines } from '../services/lateTranslations';
import { sendRevocations } from '../services/shareLinks';

const RETRY_MS = 30_000;

/** Runs `work` now, when the connection returns, when a table changes, and until it gets through. */
function keepDoing(services: Services, table: TableName, work: () => Promise<boolean>): () => void {
  let retry: ReturnType<typeof setTimeout>;
  let lastRun = Promise.resolve();
  let isQueued = false;
  function queue(): void {
    if (isQueued || !services.isOnline.get()) return;
    isQueued = true;
    lastRun = lastRun.then(async () => {
      isQueued = false;
      clearTimeout(retry);
      if (!(await work().catch(() => false))) retry = setTimeout(queue, RETRY_MS);
    });
  }
  const endings = [
    services.isOnline.subscribe(queue),
    services.store.onChange((changed) => changed.has(table) && queue()),
    () => clearTimeout(retry),
  ];
  queue();
  return () => endings.forEach((end) => end());
}

/** Finishes what a killed app or a lost connection left undone. */
export function SessionUpkeep(): null {
  const services = useServices();
  // If this fails, the next launch finds the same Sessions.
  useEffect(() => void closeUnfinishedSessions(services).catch(() => undefined), [services]);
  useEffect(
    () => keepDoing(services, 'sessions', () => translateStoredLines(services)),
    [services],
  );
  useEffect(
    () =>
      keepDoing(services, 'shareLinks', () =>
        sendRevocations(services).finally(() =>
          queryClient.invalidateQueries({ queryKey: queryKeys.shareLinks() }),
        ),
      ),
    [services],
  );
  return null;
}
