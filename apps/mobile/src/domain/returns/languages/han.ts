import { type Analysis, gapBefore, type Range, type Word, wordsIn } from '../analysis';

const HAN = /[\u3005\u3400-\u9FFF\uF900-\uFAFF]|[\uD840-\uD888][\uDC00-\uDFFF]/g;

/** The kanji or hanzi of a text. */
export function hanOf(text: string): string[] {
  return text.match(HAN) ?? [];
}

export function isAllHan(text: string): boolean {
  return hanOf(text).join('') === text;
}

export function isOneHan(text: string): boolean {
  return text.length === 1 && text >= '\u3400' && text <= '\u9FFF';
}

/** Two or more characters of a compound. The middle of four lies across its halves: 不好|意思. */
export function isPartOfCompound(word: Word, { from, to }: Range): boolean {
  const part = word.text.slice(from - word.from, to - word.from);
  if (word.pos === 'number' || hanOf(part).length < 2) return false;
  const isAtEdge = from === word.from || to === word.to;
  return isAtEdge || word.text.length > 4;
}

/** A short word against the same characters as two words (一|日|中), or as part of a name. */
export function isOtherHanWord(phrase: Analysis, line: Analysis, range: Range): boolean {
  const [word, heard] = [phrase.words[0], wordsIn(line, range)];
  if (!word || !phrase.hasTokens || !line.hasTokens || phrase.words.length > 1) return false;
  if (word.text.length > 2 || !isAllHan(word.text)) return false;
  if (heard.length === 2) return !gapBefore(line, heard[1]!.from);
  return word.text.length === 1 && heard[0]?.pos === 'name' && word.pos !== 'name';
}

function isSubsequence(few: string[], many: string[]): boolean {
  let found = 0;
  for (const item of many) if (item === few[found]) found++;
  return found === few.length;
}

/** Whether one text is the other with some of its kanji left as kana. */
export function agreeInKanji(a: string, b: string): boolean {
  const [ofA, ofB] = [hanOf(a), hanOf(b)];
  return isSubsequence(ofA, ofB) || isSubsequence(ofB, ofA);
}
