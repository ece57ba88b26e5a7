import assert from 'node:assert/strict';

import { sql } from 'kysely';

import type { Database } from '../../src/database/tables';

/** Every balance equals its entries and is not below zero; every purchase has its one credit. */
export async function assertLedgerAddsUp(database: Database) {
  const balances = await sql`
    select * from (
      select id, 'free' as bucket, free_seconds as seconds from devices
      union all select id, 'member', member_seconds from accounts
      union all select id, 'pack', pack_seconds from accounts
    ) as held where held.seconds < 0 or held.seconds <> (
      select coalesce(sum(seconds), 0) from ledger_entries
      where holder_id = held.id and bucket = held.bucket
    )`.execute(database);
  assert.deepEqual(balances.rows, []);

  const purchases = await sql`
    select id from (
      select id, case kind when 'pack1h' then 3600 else 18000 end as seconds from purchases
      union all select reference, -seconds from ledger_entries where reason = 'purchase'
    ) as sides group by id having sum(seconds) <> 0`.execute(database);
  assert.deepEqual(purchases.rows, []);
}
