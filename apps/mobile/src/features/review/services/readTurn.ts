import type { Card } from '@/domain/cards/card';
import { nextMidnight } from '@/domain/days';
import type { Tables } from '@/domain/ports/store';

export type ShownCard = Pick<Card, 'id' | 'reps'>;

export interface Turn {
  /** Null when the deck is clear. */
  card: Card | null;
  dueCount: number;
}

/** The card to review now. One that is on show keeps its place until it is graded. */
export async function readTurn({ cards }: Tables, now: number, shown?: ShownCard): Promise<Turn> {
  const midnight = nextMidnight(now);
  const [dueCount, nextId, held] = await Promise.all([
    cards.countDue(midnight),
    cards.nextDueId(now, midnight),
    shown && cards.get(shown.id),
  ]);
  if (held && held.reps === shown?.reps && held.state !== 'settled' && held.due < midnight) {
    return { card: held, dueCount };
  }
  return { card: nextId ? await cards.get(nextId) : null, dueCount };
}
