import type { Range, Word } from '../analysis';

const HAN = /[\u3005\u3400-\u9FFF\uF900-\uFAFF]|[\uD840-\uD888][\uDC00-\uDFFF]/g;

/** The kanji or hanzi of a text. */
export function hanOf(text: string): string[] {
  return text.match(HAN) ?? [];
}

export function isAllHan(text: string): boolean {
  return hanOf(text).join('') === text;
}

/** Two or more characters at a seam of a compound. One of four parts in its middle, as 不好|意思. */
export function isPartOfCompound(word: Word, { from, to }: Range): boolean {
  const part = word.text.slice(from - word.from, to - word.from);
  if (word.pos === 'number' || hanOf(part).length < 2) return false;
  const isAtEdge = from === word.from || to === word.to;
  return isAtEdge || word.text.length > 4;
}
