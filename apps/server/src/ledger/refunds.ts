import { PACK_SECONDS } from '@lts/protocol';
import type { Selectable } from 'kysely';

import { type AccountRow, lockAccount } from '../database/locks';
import type { Database, Tables } from '../database/tables';
import { postEntry } from './entries';

type PurchaseRow = Selectable<Tables['purchases']>;

/** Takes the unused days out of the membership, and gives the seconds that go with them. */
async function cutPeriod(
  transaction: Database,
  account: AccountRow,
  purchase: PurchaseRow,
  nowMs: number,
): Promise<number> {
  const unusedFromMs = Math.max(nowMs, purchase.period_start_ms ?? 0);
  const unusedMs = Math.max(0, (purchase.period_end_ms ?? 0) - unusedFromMs);
  const renewals = await transaction
    .updateTable('purchases')
    .set((row) => ({
      period_start_ms: row('period_start_ms', '-', unusedMs),
      period_end_ms: row('period_end_ms', '-', unusedMs),
    }))
    .where('account_id', '=', account.id)
    .where('kind', '=', 'membership')
    .where('position', '>', purchase.position)
    .returning('id')
    .execute();
  await transaction
    .updateTable('accounts')
    .set((row) => ({ member_until_ms: row('member_until_ms', '-', unusedMs) }))
    .where('id', '=', account.id)
    .execute();
  // A renewal has already replaced this purchase's hours with its own.
  return renewals.length > 0 ? 0 : account.member_seconds;
}

/** Gives the seconds removed, or null where no such purchase stands paid. */
export function refundPurchase(
  database: Database,
  id: string,
  nowMs: number,
): Promise<number | null> {
  return database.transaction().execute(async (transaction) => {
    const owner = await transaction
      .selectFrom('purchases')
      .select('account_id')
      .where('id', '=', id)
      .executeTakeFirst();
    const account = owner?.account_id && (await lockAccount(transaction, owner.account_id));
    if (!account) return null;
    const purchase = await transaction
      .updateTable('purchases')
      .set({ status: 'refunded' })
      .where('id', '=', id)
      .where('status', '=', 'paid')
      .returningAll()
      .executeTakeFirst();
    if (!purchase) return null;

    const seconds =
      purchase.kind === 'membership'
        ? await cutPeriod(transaction, account, purchase, nowMs)
        : Math.min(PACK_SECONDS[purchase.kind], account.pack_seconds);
    await postEntry(transaction, {
      holder_id: account.id,
      bucket: purchase.kind === 'membership' ? 'member' : 'pack',
      reason: 'refund',
      reference: id,
      seconds: -seconds,
      at_ms: nowMs,
    });
    return seconds;
  });
}
