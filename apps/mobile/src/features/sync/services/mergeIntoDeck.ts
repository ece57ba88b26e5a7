import type { Tables } from '@/domain/ports/store';
import { type CardRecord, idsOf, phraseKeyOf, underId } from '@/domain/sync/cardRecord';
import { isSameRecord, mergeHistory, mergeSharing } from '@/domain/sync/mergeRecords';

import { readCardRecords } from './readCardRecords';
import { type RecordChange, writeCardRecords } from './writeCardRecords';

export interface Merged {
  added: number;
  changed: number;
  /** Each card that took part and still exists, as it now is, under each of its ids. */
  cards: Map<string, CardRecord>;
}

async function readByAnyId(tables: Tables, ids: string[]): Promise<CardRecord[]> {
  const aliases = await tables.cardAliases.withIds(ids);
  return readCardRecords(tables, [...ids, ...aliases.map(({ cardId }) => cardId)]);
}

/** Deletes each card that has been deleted under any of its ids, and gives the others. */
async function applyDeletions(
  tables: Tables,
  records: CardRecord[],
  deletedIds: string[],
  stored: Map<string, CardRecord>,
): Promise<CardRecord[]> {
  const known = new Set(await tables.deletedCards.among(records.flatMap(idsOf)));
  const deleted = new Set([...known, ...deletedIds]);
  const isDeleted = (record: CardRecord): boolean => idsOf(record).some((id) => deleted.has(id));
  const goneIds = records.filter(isDeleted).flatMap(idsOf);
  for (const id of goneIds) if (stored.has(id)) await tables.cards.remove(id);
  await tables.deletedCards.add([...deletedIds, ...goneIds]);
  return records.filter((record) => !isDeleted(record));
}

/**
 * The one merge behind sync and import. Records meet by id first, so that deletions and corrected
 * phrases are settled before cards with the same phrase become one. A stored card keeps its id.
 */
export async function mergeIntoDeck(
  tables: Tables,
  incoming: CardRecord[],
  deletedIds: string[] = [],
): Promise<Merged> {
  const known = await readByAnyId(tables, [...incoming.flatMap(idsOf), ...deletedIds]);
  const stored = new Map(known.map((record) => [record.card.id, record]));
  const tidied = incoming.map((record) => ({ ...record, ...mergeHistory(record) }));
  const byId = mergeSharing([...known, ...tidied], idsOf);
  const living = await applyDeletions(tables, byId, deletedIds, stored);

  const namesakeIds = await tables.cards.idsWithPhrases(living.map(({ card }) => card));
  const namesakes = await readCardRecords(
    tables,
    namesakeIds.filter((id) => !stored.has(id)),
  );
  for (const record of namesakes) stored.set(record.card.id, record);
  const results = mergeSharing([...namesakes, ...living], (record) => [phraseKeyOf(record)]);

  const changes: RecordChange[] = [];
  const cards = new Map<string, CardRecord>();
  for (const result of results) {
    const [before, ...absorbed] = idsOf(result).flatMap((id) => stored.get(id) ?? []);
    const after = before ? underId(result, before.card.id) : result;
    if (!before || !isSameRecord(before, after)) changes.push({ before, after, absorbed });
    for (const id of idsOf(after)) cards.set(id, after);
  }
  await writeCardRecords(tables, changes);
  const added = changes.filter(({ before }) => !before).length;
  return { added, changed: changes.length - added, cards };
}
