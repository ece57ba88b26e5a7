import { overlaps } from '../cards/selection';
import type { GoldSpan } from '../sessions/session';
import { analyse, type Entry } from './analysis';
import { LanguageIndex } from './LanguageIndex';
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
  private readonly current = new Map<string, Entry>();

  /** Adds a card, or replaces its wording. */
  put(wording: Wording): void {
    const entry = { cardId: wording.cardId, phrase: analyse(wording), isReplaced: false };
    const earlier = this.current.get(entry.cardId);
    if (earlier) earlier.isReplaced = true;
    this.current.set(entry.cardId, entry);
    if (entry.phrase.text) this.indexes[wording.lang].add(entry);
  }

  /** In reading order. Spans of different cards may overlap; those of one card never do. */
  find(source: TokenisedText): GoldSpan[] {
    const line = analyse(source);
    const found = new Map<Entry, GoldSpan[]>();
    const spans: GoldSpan[] = [];
    this.indexes[source.lang].search(line, (entry, { from, to }) => {
      if (entry.isReplaced) return;
      const span = { cardId: entry.cardId, start: line.starts[from]!, end: line.ends[to - 1]! };
      const earlier = found.get(entry);
      if (earlier?.some((other) => overlaps(other, span))) return;
      if (earlier) earlier.push(span);
      else found.set(entry, [span]);
      spans.push(span);
    });
    return spans.sort((a, b) => a.start - b.start);
  }
}
