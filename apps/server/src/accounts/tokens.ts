import type { Database } from '../database/tables';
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
