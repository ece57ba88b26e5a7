import { createStore } from 'zustand/vanilla';

export interface OpenedCard {
  cardId: string;
  /** What the sheet's title says. */
  occasion: 'saved' | 'alreadySaved' | 'opened';
}

export const openedCard = createStore<OpenedCard | null>(() => null);

export function openCard(cardId: string, occasion: OpenedCard['occasion'] = 'opened'): void {
  openedCard.setState({ cardId, occasion }, true);
}

export function closeCard(): void {
  openedCard.setState(null, true);
}
