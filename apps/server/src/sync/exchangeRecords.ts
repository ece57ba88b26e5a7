import {
  firstPageLength,
  MAX_SYNC_RECORDS,
  type SyncRecord,
  type SyncRequest,
  type SyncResponse,
} from '@lts/protocol';
import { sql } from 'kysely';

import { accountRequired } from '../accounts/tokens';
import { type AccountRow, lockAccount } from '../database/locks';
import type { Database } from '../database/tables';
import { Refusal } from '../refusal';

export const MAX_SYNC_BYTES_PER_ACCOUNT = 256 * 1024 * 1024;
/** Counted for each record beside its body, so that empty records fill the quota too. */
const RECORD_OVERHEAD_BYTES = 256;

const bodySize = sql<number>`octet_length(body)`.as('size');

async function readUnseen(
  transaction: Database,
  account: AccountRow,
  cursor: number,
): Promise<SyncResponse> {
  const unseen = transaction
    .selectFrom('sync_records')
    .where('account_id', '=', account.id)
    .where('version', '>', cursor)
    .orderBy('version');
  const next = await unseen
    .select(['version', bodySize])
    .limit(MAX_SYNC_RECORDS + 1)
    .execute();
  const length = firstPageLength(next.map(({ size }) => size));
  const hasMore = next.length > length;
  return {
    cursor: hasMore ? next[length - 1]!.version : account.sync_version,
    isStored: false,
    changes: await unseen.select(['id', 'body']).limit(length).execute(),
    hasMore,
  };
}

/** Gives the account's new version. */
async function store(
  transaction: Database,
  account: AccountRow,
  changes: SyncRecord[],
  nowMs: number,
): Promise<number> {
  const bodies = new Map(changes.map(({ id, body }) => [id, body]));
  const replaced = await transaction
    .selectFrom('sync_records')
    .select(bodySize)
    .where('account_id', '=', account.id)
    .where('id', 'in', [...bodies.keys()])
    .execute();
  let bytes = account.sync_bytes;
  for (const { size } of replaced) bytes -= size + RECORD_OVERHEAD_BYTES;
  for (const body of bodies.values()) bytes += body.length + RECORD_OVERHEAD_BYTES;
  if (bytes > MAX_SYNC_BYTES_PER_ACCOUNT) {
    throw new Refusal(413, 'sync_full', 'This account has no room left for sync.');
  }

  // Versions follow the clock, so a database restored from a backup never gives one out twice.
  let version = Math.max(account.sync_version, nowMs * 1000);
  await transaction
    .insertInto('sync_records')
    .values(
      [...bodies].map(([id, body]) => ({ account_id: account.id, id, body, version: ++version })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['account_id', 'id'])
        .doUpdateSet({ body: sql`excluded.body`, version: sql`excluded.version` }),
    )
    .execute();
  await transaction
    .updateTable('accounts')
    .set({ sync_version: version, sync_bytes: bytes })
    .where('id', '=', account.id)
    .execute();
  return version;
}

/**
 * The server cannot merge what it cannot read. So it stores changes only from a device that has
 * seen every record, and sends any other device what it lacks.
 */
export function exchangeRecords(
  database: Database,
  accountId: string,
  { cursor, changes }: SyncRequest,
  nowMs: number,
): Promise<SyncResponse> {
  return database.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    if (!account) throw accountRequired();
    if (cursor > account.sync_version) {
      throw new Refusal(409, 'sync_rewound', 'The server has lost records. Sync from the start.');
    }
    if (cursor < account.sync_version) return readUnseen(transaction, account, cursor);
    const version = changes.length > 0 ? await store(transaction, account, changes, nowMs) : cursor;
    return { cursor: version, isStored: true, changes: [], hasMore: false };
  });
}
