import { tz } from '@date-fns/tz';
import { MEMBER_SECONDS, PACK_SECONDS, type PurchaseResponse, TRIAL_DAYS } from '@lts/protocol';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { accountRequired } from '../accounts/tokens';
import { type AccountRow, lockAccount, lockDevice } from '../database/locks';
import type { Database } from '../database/tables';
import { Refusal } from '../refusal';
import { postEntry } from './entries';
import { expireMembership } from './membership';
import type { Payment } from './receipts';

interface Buyer {
  accountId: string;
  /** None for an operator's grant, which is never a trial. */
  deviceId?: string;
}

/** A renewal adds its month to the end of the running period, so no paid day is lost. */
function nextPeriod(
  account: AccountRow,
  isTrial: boolean,
  nowMs: number,
): { period_start_ms: number; period_end_ms: number } {
  const start = Math.max(nowMs, account.member_until_ms ?? 0);
  const inUtc = { in: tz('UTC') };
  const end = isTrial ? addDays(start, TRIAL_DAYS, inUtc) : addMonths(start, 1, inUtc);
  return { period_start_ms: start, period_end_ms: end.getTime() };
}

async function statusOfRepeat(
  transaction: Database,
  { id, kind }: Payment,
  accountId: string,
): Promise<PurchaseResponse['status']> {
  const first = await transaction
    .selectFrom('purchases')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (first.account_id === accountId && first.kind === kind) return first.status;
  throw new Refusal(409, 'receipt_used', 'This receipt was used for another purchase.');
}

/** Credits a payment once, however often it is sent. */
export function creditPayment(
  database: Database,
  payment: Payment,
  { accountId, deviceId }: Buyer,
  nowMs: number,
): Promise<PurchaseResponse['status']> {
  return database.transaction().execute(async (transaction) => {
    const device = deviceId ? await lockDevice(transaction, deviceId) : undefined;
    const account = await lockAccount(transaction, accountId);
    if (!account) throw accountRequired();

    const { id, kind } = payment;
    const isTrial = device !== undefined && !device.trial_used && !account.trial_used;
    const period = nextPeriod(account, isTrial, nowMs);
    const isNew = await transaction
      .insertInto('purchases')
      .values(({ selectFrom }) => ({
        id,
        kind,
        account_id: accountId,
        status: 'paid',
        created_at_ms: nowMs,
        position: selectFrom('purchases')
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .where('account_id', '=', accountId),
        ...(kind === 'membership' && period),
      }))
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isNew) return statusOfRepeat(transaction, payment, accountId);

    const entry = {
      holder_id: accountId,
      reason: 'purchase',
      reference: id,
      at_ms: nowMs,
    } as const;
    if (kind !== 'membership') {
      await postEntry(transaction, { ...entry, bucket: 'pack', seconds: PACK_SECONDS[kind] });
      return 'paid';
    }
    await expireMembership(transaction, account, nowMs);
    await postEntry(transaction, { ...entry, bucket: 'member', seconds: MEMBER_SECONDS });
    await transaction
      .updateTable('accounts')
      .set({ member_until_ms: period.period_end_ms, trial_used: 1 })
      .where('id', '=', accountId)
      .execute();
    if (isTrial) {
      await transaction
        .updateTable('devices')
        .set({ trial_used: 1 })
        .where('id', '=', device.id)
        .execute();
    }
    return 'paid';
  });
}
