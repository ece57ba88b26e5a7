import type { Rows } from '@/domain/ports/rows';
import type { Tables } from '@/domain/ports/store';
import type { CardLink } from '@/domain/ports/syncTables';
import type { CardEvent } from '@/domain/review/history';
import { type CardRecord, idsOf } from '@/domain/sync/cardRecord';
import { withCardId } from '@/domain/sync/mergeRecords';

export interface RecordChange {
  /** None for a card that is new to this device. */
  before?: CardRecord;
  after: CardRecord;
  /** Other stored cards that have become this one. */
  absorbed: CardRecord[];
}

async function writeEvents(
  tables: Tables,
  kind: 'reviews' | 'resets' | 'returns',
  changes: RecordChange[],
): Promise<void> {
  const table: Rows<CardEvent> = tables[kind];
  const added: CardEvent[] = [];
  for (const { before, after } of changes) {
    const unmatched = new Set(before?.[kind].map(({ id }) => id));
    for (const event of withCardId(after, after.card.id)[kind]) {
      if (!unmatched.delete(event.id)) added.push(event);
    }
    for (const id of unmatched) await table.remove(id);
  }
  // In slices, since a call takes only so many arguments.
  for (let at = 0; at < added.length; at += 5000) await table.insert(...added.slice(at, at + 5000));
}

async function rewriteCard(tables: Tables, before: CardRecord, after: CardRecord): Promise<void> {
  // The image showed the misheard phrase.
  const isCorrected = before.card.normPhrase !== after.card.normPhrase;
  await tables.cards.update(after.card.id, {
    ...after.card,
    ...(isCorrected && { imageUri: null }),
  });
  const quotedIds = new Set(before.returns.filter(({ line }) => line).map(({ id }) => id));
  for (const heard of after.returns) {
    if (!heard.line && quotedIds.has(heard.id)) await tables.returns.update(heard.id, heard);
  }
}

async function absorbCard(tables: Tables, record: CardRecord, cardId: string): Promise<void> {
  // Shadowing scores are in no record, so they would go with the card.
  for (const { id } of await tables.shadowAttempts.ofCard(record.card.id)) {
    await tables.shadowAttempts.update(id, { cardId });
  }
  await tables.cards.remove(record.card.id);
  // It lives on, so this was no deletion.
  await tables.deletedCards.remove(idsOf(record));
  await tables.unsentCards.remove(idsOf(record));
}

export async function writeCardRecords(tables: Tables, changes: RecordChange[]): Promise<void> {
  for (const { after, absorbed } of changes) {
    for (const record of absorbed) await absorbCard(tables, record, after.card.id);
  }
  // A card may be about to take the phrase that another is about to give up.
  for (const { before, after } of changes) {
    if (before && before.card.normPhrase !== after.card.normPhrase) {
      await tables.cards.update(before.card.id, { normPhrase: ` ${before.card.id}` });
    }
  }
  for (const { before, after } of changes) if (before) await rewriteCard(tables, before, after);
  await tables.cards.insert(
    ...changes.flatMap(({ before, after }) => (before ? [] : { ...after.card, imageUri: null })),
  );

  for (const kind of ['reviews', 'resets', 'returns'] as const) {
    await writeEvents(tables, kind, changes);
  }
  const links = (field: 'aliases' | 'removedEventIds'): CardLink[] =>
    changes.flatMap(({ after }) => after[field].map((id) => ({ id, cardId: after.card.id })));
  await tables.cardAliases.add(links('aliases'));
  await tables.removedEvents.add(links('removedEventIds'));
}
