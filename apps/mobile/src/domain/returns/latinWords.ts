import { type Analysis, gapBefore, type Range, wordAt } from './analysis';

const LATIN = /[a-z0-9\u00E0-\u024F]/;
const APOSTROPHE = /^['’‘`´ʼ＇]$/;
const HYPHEN = /^[-‐‑－]$/;
/** Real words that a contraction turns into without its apostrophe. */
const NOT_CONTRACTIONS = new Set('well hell shell ill id wed shed were its cant wont'.split(' '));
/** Written apart, these are words of their own: "may be" is not "maybe", nor "a part" "apart". */
const NEVER_JOINED = new Set(
  `a an the i me he her him his it is as at be to in of or no not so we us you for do go am are
  may any every some all there here where how what when who with ever now can`.split(/\s+/),
);
const JOINED_OR_APART = new Set('anymore cannot login checkin signin plugin todo'.split(' '));

function isInsideLatin({ text }: Analysis, position: number): boolean {
  return LATIN.test(text[position - 1] ?? '') && LATIN.test(text[position] ?? '');
}

/** "We" is in "we'll", but "ll" is no word, and "is" is not in "isn't". */
export function splitsContraction(line: Analysis, { from, to }: Range): boolean {
  const followsOneMark = line.starts[from]! - (line.ends[from - 1] ?? 0) === 1;
  const mark = followsOneMark ? line.original[line.starts[from]! - 1]! : ' ';
  if (mark !== ' ' && APOSTROPHE.test(mark) && isInsideLatin(line, from)) return true;
  return wordAt(line, to)?.text === 'nt' && !gapBefore(line, to);
}

/** The run of letters from a position up to the nearest gap in one direction. */
function runFrom(text: Analysis, position: number, step: -1 | 1): string {
  let end = position + step;
  while (isInsideLatin(text, end) && !gapBefore(text, end)) end += step;
  return text.text.slice(Math.min(position, end), Math.max(position, end));
}

/** Whether a word that one text writes solid is still that word with the other's gap in it. */
function survivesGap(split: Analysis, position: number, gap: string): boolean {
  const [left, right] = [runFrom(split, position, -1), runFrom(split, position, 1)];
  if (/\d$/.test(left) && /^\d/.test(right)) return gap === ',';
  if (APOSTROPHE.test(gap)) return !NOT_CONTRACTIONS.has(left + right);
  if (HYPHEN.test(gap) || JOINED_OR_APART.has(left + right)) return true;
  if (left.length === 1 && right.length === 1) return true;
  return !gap.trim() && !NEVER_JOINED.has(left) && !NEVER_JOINED.has(right);
}

/** Normalising drops spaces and apostrophes, so that "we'll" and "well" come out the same. */
export function isSpeltAlike(phrase: Analysis, line: Analysis, { from }: Range): boolean {
  for (let at = 1; at < phrase.text.length; at++) {
    const isSolidInPhrase = phrase.starts[at]! <= phrase.ends[at - 1]!;
    const isSolidInLine = line.starts[from + at]! <= line.ends[from + at - 1]!;
    if (isSolidInPhrase === isSolidInLine || !isInsideLatin(phrase, at)) continue;
    const [split, position] = isSolidInLine ? [phrase, at] : [line, from + at];
    if (!survivesGap(split, position, gapBefore(split, position))) return false;
  }
  return true;
}
