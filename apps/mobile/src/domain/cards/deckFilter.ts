import type { CardState } from '../review/schedule';

/** The states that each of the Deck's filters shows. */
export const DECK_FILTERS = {
  all: ['new', 'learning', 'relearning', 'review', 'settled'],
  new: ['new'],
  learning: ['learning', 'relearning'],
  review: ['review'],
  settled: ['settled'],
} as const satisfies Record<string, CardState[]>;
export type DeckFilter = keyof typeof DECK_FILTERS;

export function countIn(filter: DeckFilter, counts: Partial<Record<CardState, number>>): number {
  return DECK_FILTERS[filter].reduce((sum, state) => sum + (counts[state] ?? 0), 0);
}
