import type { Database } from '../database/tables';
import { Refusal } from '../refusal';
import { fingerprint, randomSecret } from '../secrets';

/** Whom a token stands for. */
export interface Caller {
  deviceId: string;
  accountId: string | null;
}

export async function issueToken(database: Database, caller: Caller): Promise<string> {
  const token = randomSecret(256);
  await database
    .insertInto('tokens')
    .values({ hash: fingerprint(token), device_id: caller.deviceId, account_id: caller.accountId })
    .execute();
  return token;
}

export function findCaller(database: Database, token: string): Promise<Caller | undefined> {
  return database
    .selectFrom('tokens')
    .select(['device_id as deviceId', 'account_id as accountId'])
    .where('hash', '=', fingerprint(token))
    .executeTakeFirst();
}

export async function revokeAccountToken(database: Database, token: string): Promise<void> {
  await database
    .deleteFrom('tokens')
    .where('hash', '=', fingerprint(token))
    .where('account_id', 'is not', null)
    .execute();
}

/** Not a 401, which tells the app that its token is dead. */
export function accountRequired(): Refusal {
  return new Refusal(403, 'account_required', 'Sign in first.');
}

export function accountIdOf({ accountId }: Caller): string {
  if (!accountId) throw accountRequired();
  return accountId;
}
