import type { Balance } from '@lts/protocol';

import type { Caller } from '../accounts/tokens';
import type { Clock } from '../clock';
import { lockAccount, lockDevice } from '../database/locks';
import type { Bucket, Database } from '../database/tables';
import { unflushedTransaction } from '../database/unflushedTransaction';
import { Refusal } from '../refusal';
import { postEntry } from './entries';
import { expireMembership, isMemberAt } from './membership';

export interface Spending {
  /** Less than was asked for once the balance runs out. */
  spentSeconds: number;
  secondsLeft: number;
}

const toIso = (ms: number | null): string | null => (ms ? new Date(ms).toISOString() : null);

/** Reads and spends balances. Every change holds its rows locked, so copies of the server agree. */
export class Ledger {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async balance({ deviceId, accountId }: Caller): Promise<Balance> {
    const row = await this.database
      .selectFrom('devices')
      .leftJoin('accounts', (join) => join.on('accounts.id', '=', accountId))
      .select([
        'free_seconds',
        'explanations_used',
        'explanations_reset_at_ms',
        'pack_seconds',
        'member_seconds',
        'member_until_ms',
        'devices.trial_used as device_trial_used',
        'accounts.trial_used as account_trial_used',
      ])
      .where('devices.id', '=', deviceId)
      .executeTakeFirstOrThrow();
    const nowMs = this.clock.nowMs();
    const isMember = isMemberAt(row, nowMs);
    if (accountId && !isMember && row.member_seconds) {
      await this.database.transaction().execute(async (transaction) => {
        const account = await lockAccount(transaction, accountId);
        if (account && !isMemberAt(account, nowMs))
          await expireMembership(transaction, account, nowMs);
      });
    }
    const isSameDay = (row.explanations_reset_at_ms ?? 0) > nowMs;
    return {
      freeSecondsLeft: row.free_seconds,
      packSeconds: row.pack_seconds ?? 0,
      memberSecondsLeft: isMember ? (row.member_seconds ?? 0) : 0,
      memberPeriodEnd: toIso(row.member_until_ms),
      isMember,
      trialUsed: Boolean(row.device_trial_used || row.account_trial_used),
      explanationsUsedToday: isSameDay ? row.explanations_used : 0,
      explanationsResetAt: isSameDay ? toIso(row.explanations_reset_at_ms) : null,
    };
  }

  async requireMember(caller: Caller): Promise<void> {
    if ((await this.balance(caller)).isMember) return;
    throw new Refusal(402, 'members_only', 'This needs a membership.');
  }

  /** Takes whole seconds: free ones first, then the membership's, then packs. */
  spend(caller: Caller, seconds: number, streamId: string): Promise<Spending> {
    return unflushedTransaction(this.database, async (transaction) => {
      const device = await lockDevice(transaction, caller.deviceId);
      const account = caller.accountId ? await lockAccount(transaction, caller.accountId) : null;
      const nowMs = this.clock.nowMs();
      const purses: [Bucket, string, number][] = [['free', device.id, device.free_seconds]];
      if (account) {
        if (isMemberAt(account, nowMs)) purses.push(['member', account.id, account.member_seconds]);
        purses.push(['pack', account.id, account.pack_seconds]);
      }

      const spending = { spentSeconds: 0, secondsLeft: 0 };
      for (const [bucket, holderId, available] of purses) {
        const taken = Math.min(available, Math.max(0, seconds - spending.spentSeconds));
        await postEntry(transaction, {
          holder_id: holderId,
          bucket,
          reason: 'stream',
          reference: streamId,
          seconds: -taken,
          at_ms: nowMs,
        });
        spending.spentSeconds += taken;
        spending.secondsLeft += available - taken;
      }
      return spending;
    });
  }
}
