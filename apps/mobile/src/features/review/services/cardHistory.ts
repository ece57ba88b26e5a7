import type { Tables } from '@/domain/ports/store';
import type { History } from '@/domain/review/history';
import { replay } from '@/domain/review/progress';

export async function readHistory(tables: Tables, cardId: string): Promise<History> {
  return {
    reviews: await tables.reviews.ofCards([cardId]),
    resets: await tables.resets.ofCards([cardId]),
    returns: await tables.returns.ofCards([cardId]),
  };
}

/** Brings a card into line with its history, after an event was taken out of it. */
export async function replayCard(tables: Tables, cardId: string, now: number): Promise<void> {
  const card = await tables.cards.get(cardId);
  if (!card) return;
  const progress = replay(card, await readHistory(tables, cardId));
  await tables.cards.update(cardId, { ...progress, updatedAt: now });
}
