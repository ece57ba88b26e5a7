import type { Tables } from '@/domain/ports/store';
import { type CardRecord, idsOf } from '@/domain/sync/cardRecord';

import { mergeIntoDeck } from './mergeIntoDeck';

export { readCardRecords } from './readCardRecords';

export interface Imported {
  added: number;
  changed: number;
  /** The id on this device of the card that a record had under this id. */
  cardIdOf(recordCardId: string): string;
}

/** A deleted id stays deleted on every device, so a card comes back under a new one. */
async function revivedIds(tables: Tables, ids: string[]): Promise<Map<string, string>> {
  const revived = new Map(ids.map((id) => [id, id]));
  for (;;) {
    const deleted = new Set(await tables.deletedCards.among([...revived.values()]));
    if (deleted.size === 0) return revived;
    for (const [id, latest] of revived) if (deleted.has(latest)) revived.set(id, `${latest}_`);
  }
}

/** Merges a file's records into the deck, within the caller's transaction. */
export async function importCardRecords(tables: Tables, records: CardRecord[]): Promise<Imported> {
  const revived = await revivedIds(tables, records.flatMap(idsOf));
  const liveId = (id: string): string => revived.get(id) ?? id;
  const { added, changed, cards } = await mergeIntoDeck(
    tables,
    records.map((record) => ({
      ...record,
      card: { ...record.card, id: liveId(record.card.id) },
      aliases: record.aliases.map(liveId),
    })),
  );
  return { added, changed, cardIdOf: (id) => cards.get(liveId(id))?.card.id ?? id };
}
