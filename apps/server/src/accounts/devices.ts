import { FREE_SECONDS } from '@lts/protocol';

import type { ServerContext } from '../context';
import { postEntry } from '../ledger/entries';
import { fingerprint } from '../secrets';
import { issueToken } from './tokens';

/** Gives a token for the device, and the free hour the first time that its id is seen. */
export async function registerDevice(
  { database, clock, caps }: ServerContext,
  sentId: string,
  address: string,
): Promise<string> {
  const deviceId = fingerprint(sentId);
  const known = await database
    .selectFrom('devices')
    .select('id')
    .where('id', '=', deviceId)
    .executeTakeFirst();
  await (known ? caps.take('deviceTokens', deviceId) : caps.take('newDevices', address));

  return database.transaction().execute(async (transaction) => {
    const created = await transaction
      .insertInto('devices')
      .values({ id: deviceId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) {
      await postEntry(transaction, {
        holder_id: deviceId,
        bucket: 'free',
        reason: 'welcome',
        reference: '',
        seconds: FREE_SECONDS,
        at_ms: clock.nowMs(),
      });
    }
    return issueToken(transaction, { deviceId, accountId: null });
  });
}
