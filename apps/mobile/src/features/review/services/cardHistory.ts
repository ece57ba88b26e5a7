import type { Tables } from '@/domain/ports/store';
import type { History } from '@/domain/review/history';
import { replay } from '@/domain/review/progress';

export async function readHistory(tables: Tables, cardId: string): Promise<History> {
  const [reviews, resets, returns] = await Promise.all([
    tables.reviews.ofCards([cardId]),
    tables.resets.ofCards([cardId]),
    tables.returns.ofCards([cardId]),
  ]);
  return { reviews, resets, returns };
}

/** Brings a card into line with its history, after an event was taken out of it. */
export async function replayCard(tables: Tables, cardId: string, now: number): Promise<void> {
  const card = await tables.cards.get(cardId);
  if (!card) return;
  const progress = replay(card, await readHistory(tables, cardId));
  await tables.cards.update(cardId, { ...progress, updatedAt: now });
}
