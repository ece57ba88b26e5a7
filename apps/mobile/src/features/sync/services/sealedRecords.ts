import type { SyncRecord } from '@lts/protocol';
import { z } from 'zod';

import type { Seal } from '@/domain/ports/cipher';
import { type CardRecord, cardRecordSchema } from '@/domain/sync/cardRecord';

const FORMAT = 1;

/** Syncing stops at a record from a newer app, rather than writing over what it cannot read. */
export class NewerRecordError extends Error {}

export interface OpenedPage {
  records: CardRecord[];
  deletedIds: string[];
  damagedIds: string[];
}

const envelopeSchema = z.object({ format: z.number(), record: z.unknown() });

/** A null record says that the card is deleted. The id is sealed in, so none can be swapped. */
export async function sealRecord(
  seal: Seal,
  id: string,
  record: CardRecord | null,
): Promise<SyncRecord> {
  return { id, body: await seal.close(JSON.stringify({ format: FORMAT, record }), id) };
}

export async function openPage(seal: Seal, sealed: SyncRecord[]): Promise<OpenedPage> {
  const page: OpenedPage = { records: [], deletedIds: [], damagedIds: [] };
  await Promise.all(
    sealed.map(async ({ id, body }) => {
      const envelope = await seal
        .open(body, id)
        .then((text) => envelopeSchema.parse(JSON.parse(text)))
        .catch(() => undefined);
      if (envelope && envelope.format > FORMAT) throw new NewerRecordError();
      const record = cardRecordSchema.nullable().safeParse(envelope?.record);
      if (!record.success) page.damagedIds.push(id);
      else if (record.data) page.records.push(record.data);
      else page.deletedIds.push(id);
    }),
  );
  return page;
}
