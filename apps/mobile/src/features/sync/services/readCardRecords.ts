import type { Tables } from '@/domain/ports/store';
import type { CardRecord } from '@/domain/sync/cardRecord';

/** The records of these cards, or of the whole deck, oldest first. */
export async function readCardRecords(tables: Tables, cardIds?: string[]): Promise<CardRecord[]> {
  const records = new Map<string, CardRecord>();
  const cards = await tables.cards.withIds(cardIds ?? (await tables.cards.allIds()));
  if (cards.length === 0) return [];
  for (const { imageUri, ...card } of cards) {
    const history = { reviews: [], resets: [], returns: [], removedEventIds: [] };
    records.set(card.id, { card, aliases: [], ...history });
  }

  const ids = [...records.keys()];
  for (const kind of ['reviews', 'resets', 'returns'] as const) {
    for (const { cardId, ...event } of await tables[kind].ofCards(ids)) {
      (records.get(cardId)![kind] as unknown[]).push(event);
    }
  }
  for (const { cardId, id } of await tables.cardAliases.ofCards(ids)) {
    records.get(cardId)!.aliases.push(id);
  }
  for (const { cardId, id } of await tables.removedEvents.ofCards(ids)) {
    records.get(cardId)!.removedEventIds.push(id);
  }
  return [...records.values()];
}
