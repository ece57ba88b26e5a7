import { StoreOpenError } from '@/domain/ports/store';

import { inTransaction, type Sql } from '../sql';
import { firstRelease } from './001-first-release';
import { syncSchema } from './001-sync-tables';

/** A database's `user_version` is the count of these that it has had. */
const MIGRATIONS = [firstRelease + syncSchema];

export async function applyMigrations(sql: Sql): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const applied = row?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new StoreOpenError('newerData');
  for (let next = applied; next < MIGRATIONS.length; next++) {
    await inTransaction(sql, () =>
      sql.execAsync(`${MIGRATIONS[next]} PRAGMA user_version = ${next + 1};`),
    );
  }
}
