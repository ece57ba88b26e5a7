import { openDatabaseAsync } from 'expo-sqlite';

import { StoreOpenError } from '@/domain/ports/store';

import type { Sql } from './sql';

/** Long enough for the page before a reload to let go. */
const TAB_LOCK_WAIT_MS = 3000;

/** Only one tab can hold the database's files, and keeps them until it closes. */
function claimForThisTab(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(TAB_LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new StoreOpenError('openElsewhere')));
  });
}

export async function openDatabase(name: string): Promise<Sql> {
  await claimForThisTab(name);
  void navigator.storage.persist();
  return openDatabaseAsync(name);
}
