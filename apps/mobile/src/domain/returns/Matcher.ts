import type { GoldSpan } from '../sessions/session';
import { analyse, type Range, spanOf } from './analysis';
import { type Entry, LanguageIndex } from './LanguageIndex';
import { chinese } from './languages/chinese';
import { english } from './languages/english';
import { japanese } from './languages/japanese';
import type { TokenisedText, Wording } from './wording';

/** Finds the deck's phrases in a line. Whether a card may count is for the caller to say. */
export class Matcher {
  private readonly indexes = {
    ja: new LanguageIndex(japanese),
    en: new LanguageIndex(english),
    zh: new LanguageIndex(chinese),
  };
  /** A card's earlier wording stays in its index, and is passed over. */
  private readonly current = new Map<string, Entry>();

  /** Adds a card, or replaces its wording. */
  put(wording: Wording): void {
    const entry = { cardId: wording.cardId, phrase: analyse(wording) };
    this.current.set(entry.cardId, entry);
    if (entry.phrase.text) this.indexes[wording.lang].add(entry);
  }

  /** In reading order. Spans of different cards may overlap; those of one card never do. */
  find(source: TokenisedText): GoldSpan[] {
    const line = analyse(source);
    const found = new Map<Entry, Range[]>();
    const spans: GoldSpan[] = [];
    this.indexes[source.lang].search(line, (entry, range) => {
      if (this.current.get(entry.cardId) !== entry) return;
      const earlier = found.get(entry) ?? [];
      if (earlier.some(({ from, to }) => from < range.to && range.from < to)) return;
      earlier.push(range);
      found.set(entry, earlier);
      const { start, end } = spanOf(line, range);
      spans.push({ cardId: entry.cardId, start, end });
    });
    return spans.sort((a, b) => a.start - b.start);
  }
}
