import { sql } from 'kysely';

import type { Database, Tables } from '../database/tables';

const BALANCE_COLUMNS = {
  free: ['devices', 'free_seconds'],
  member: ['accounts', 'member_seconds'],
  pack: ['accounts', 'pack_seconds'],
} as const;

/**
 * The only way that a balance changes, so it always equals the sum of its entries. A stream's
 * seconds add up in one entry.
 */
export async function postEntry(
  transaction: Database,
  entry: Tables['ledger_entries'],
): Promise<void> {
  if (entry.seconds === 0) return;
  const [table, column] = BALANCE_COLUMNS[entry.bucket];
  await sql`update ${sql.table(table)} set ${sql.ref(column)} = ${sql.ref(column)} + ${entry.seconds}
    where id = ${entry.holder_id}`.execute(transaction);
  await transaction
    .insertInto('ledger_entries')
    .values(entry)
    .onConflict((conflict) =>
      conflict
        .columns(['holder_id', 'bucket', 'reason', 'reference'])
        .doUpdateSet({ seconds: sql`ledger_entries.seconds + excluded.seconds` }),
    )
    .execute();
}
