import type { AccountRow } from '../database/locks';
import type { Database } from '../database/tables';
import { postEntry } from './entries';

export function isMemberAt(account: Pick<AccountRow, 'member_until_ms'>, nowMs: number): boolean {
  return (account.member_until_ms ?? 0) > nowMs;
}

/** Writes off what is left of a period's hours, which never roll over. */
export function expireMembership(
  transaction: Database,
  account: AccountRow,
  nowMs: number,
): Promise<void> {
  return postEntry(transaction, {
    holder_id: account.id,
    bucket: 'member',
    reason: 'expiry',
    reference: String(account.member_until_ms),
    seconds: -account.member_seconds,
    at_ms: nowMs,
  });
}
