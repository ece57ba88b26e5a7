import type { GoldSpan } from '../sessions/session';
import { normalise, normaliseWithOffsets } from '../text/normalise';
import type { TokenisedText, Wording } from './wording';

export class Matcher {
  private readonly wordings = new Map<string, Wording>();

  put(wording: Wording): void {
    this.wordings.set(wording.cardId, wording);
  }

  find(line: TokenisedText): GoldSpan[] {
    const { text, starts, ends } = normaliseWithOffsets(line.text);
    return [...this.wordings.values()].flatMap((wording) => {
      const phrase = normalise(wording.text);
      const at = phrase && wording.lang === line.lang ? text.indexOf(phrase) : -1;
      if (at < 0) return [];
      return { cardId: wording.cardId, start: starts[at]!, end: ends[at + phrase.length - 1]! };
    });
  }
}
