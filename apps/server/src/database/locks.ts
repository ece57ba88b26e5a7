import type { Selectable } from 'kysely';

import { isPostgres } from './dialects';
import type { Database, Tables } from './tables';

export type DeviceRow = Selectable<Tables['devices']>;
export type AccountRow = Selectable<Tables['accounts']>;

// Each holds its row until the transaction ends; on SQLite the transaction itself is the lock.
// Lock a device before an account, or two copies can deadlock.

export function lockDevice(transaction: Database, id: string): Promise<DeviceRow> {
  return transaction
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', id)
    .$if(isPostgres(transaction), (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow();
}

export function lockAccount(transaction: Database, id: string): Promise<AccountRow | undefined> {
  return transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', id)
    .$if(isPostgres(transaction), (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
}
