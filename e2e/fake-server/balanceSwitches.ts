import { randomUUID } from 'node:crypto';

import { MEMBER_SECONDS } from '@lts/protocol';

import type { Database } from '../../apps/server/src/database/tables';
import { fingerprint } from '../../apps/server/src/secrets';

export interface BalanceSwitch {
  freeSeconds?: number;
  packSeconds?: number;
  memberSeconds?: number;
  /** True starts a month of membership; false ends it. */
  isMember?: boolean;
  explanationsUsedToday?: number;
}

const DAY_MS = 86_400_000;

/**
 * Writes a balance past the ledger, for one token or for every token issued so far. A token that
 * needs an account for it is given one.
 */
export async function setBalance(
  database: Database,
  nowMs: number,
  { freeSeconds, packSeconds, memberSeconds, isMember, explanationsUsedToday }: BalanceSwitch,
  token?: string,
): Promise<void> {
  const tokens = await database
    .selectFrom('tokens')
    .selectAll()
    .$if(token !== undefined, (query) => query.where('hash', '=', fingerprint(token ?? '')))
    .execute();
  if (tokens.length === 0) throw new Error('No such device has registered yet.');

  for (const { hash, device_id, account_id } of tokens) {
    const devices = database.updateTable('devices').where('id', '=', device_id);
    if (freeSeconds !== undefined) await devices.set({ free_seconds: freeSeconds }).execute();
    if (explanationsUsedToday !== undefined) {
      await devices
        .set({ explanations_used: explanationsUsedToday, explanations_reset_at_ms: nowMs + DAY_MS })
        .execute();
    }
    if ((packSeconds ?? memberSeconds ?? isMember) === undefined) continue;

    const id = account_id ?? randomUUID();
    if (!account_id) {
      await database
        .insertInto('accounts')
        .values({ id, email: `${id}@example.com`, password_hash: '' })
        .execute();
      await database
        .updateTable('tokens')
        .set({ account_id: id })
        .where('hash', '=', hash)
        .execute();
    }
    await database
      .updateTable('accounts')
      .set({
        pack_seconds: packSeconds,
        member_seconds: memberSeconds ?? (isMember ? MEMBER_SECONDS : undefined),
        member_until_ms: isMember === undefined ? undefined : nowMs + (isMember ? 30 * DAY_MS : -1),
      })
      .where('id', '=', id)
      .execute();
  }
}
