import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BackendError } from '@/domain/ports/backend';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { useIsOnline, useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';
import { describeFailure } from '@/features/shell/services/toasts';
import type { Strings } from '@/strings';

import { useSync } from '../hooks/useSync';
import { NewerRecordError } from '../services/sealedRecords';

function describeProblem(error: Error, strings: Strings): string {
  if (error instanceof NewerRecordError) return strings.sync.newerRecords;
  if (error instanceof BackendError && error.status === 402) return strings.sync.needsMembership;
  if (error instanceof BackendError && error.code === 'sync_full') return strings.sync.full;
  return describeFailure(error, strings);
}

export function SyncStatus(): ReactElement {
  const strings = useCatalogue();
  const { common, sync } = strings;
  const formatDate = useDateFormat();
  const { store } = useServices();
  const isOnline = useIsOnline();
  const { data: syncedAt, error, isFetching, refetch } = useSync();
  const state = useLocalQuery(queryKeys.syncState, ['syncState'], ({ syncState }) =>
    syncState.get(),
  );
  const dismiss = useAction(() =>
    store.write(async ({ syncState }) => {
      const current = await syncState.get();
      if (current) await syncState.put({ ...current, skipped: 0 });
    }),
  );

  if (!isOnline) return <Banner tone="muted" icon="offline" text={sync.offline} />;
  return (
    <>
      {error && !isFetching ? (
        <Banner text={describeProblem(error, strings)} />
      ) : (
        <AppText role="status" variant="secondary" tone="muted">
          {isFetching || !syncedAt ? sync.running : sync.syncedAt(formatDate(syncedAt, 'p'))}
        </AppText>
      )}
      {!!state.data?.skipped && (
        <>
          <Banner text={sync.skipped(state.data.skipped)} />
          <Button isCompact tone="plain" label={common.close} onPress={dismiss.run} />
        </>
      )}
      <Button
        isCompact
        tone="primary"
        icon="retry"
        label={sync.now}
        isBusy={isFetching}
        onPress={refetch}
      />
    </>
  );
}
