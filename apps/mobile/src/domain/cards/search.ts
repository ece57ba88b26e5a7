import { normalise } from '../text/normalise';
import type { Card } from './card';

/** Tone marks and accents. Kana voicing marks lie outside this range, and stay. */
const ACCENTS = /[\u0300-\u036f]/g;

/** Blind to width, case, kana, spaces, punctuation and tone marks. */
export function foldForSearch(text: string): string {
  return normalise(text).normalize('NFD').replace(ACCENTS, '').normalize('NFC');
}

/** Folded text holds no line break, so a search never matches across two fields. */
export function searchTextOf(card: Pick<Card, 'phrase' | 'reading' | 'translation'>): string {
  return [card.phrase, card.reading ?? '', card.translation].map(foldForSearch).join('\n');
}
