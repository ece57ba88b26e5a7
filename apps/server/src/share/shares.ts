import type { ShareRequest } from '@lts/protocol';

import { eraseDeletedRows } from '../database/erasure';
import type { Database } from '../database/tables';
import { fingerprint, randomSecret } from '../secrets';

export type SharedLine = ShareRequest['segments'][number];

/** Gives the link's id. */
export async function createShare(
  database: Database,
  deviceId: string,
  lines: SharedLine[],
): Promise<string> {
  const id = randomSecret(128);
  await database
    .insertInto('shares')
    .values({ id: fingerprint(id), device_id: deviceId, segments: JSON.stringify(lines) })
    .execute();
  return id;
}

export async function readShare(database: Database, id: string): Promise<SharedLine[] | null> {
  const share = await database
    .selectFrom('shares')
    .select('segments')
    .where('id', '=', fingerprint(id))
    .executeTakeFirst();
  return share ? (JSON.parse(share.segments) as SharedLine[]) : null;
}

/** False where this device made no such link. */
export async function revokeShare(
  database: Database,
  deviceId: string,
  id: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('shares')
    .where('id', '=', fingerprint(id))
    .where('device_id', '=', deviceId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) return false;
  await eraseDeletedRows(database);
  return true;
}
