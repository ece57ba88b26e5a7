import { type Analysis, gapBefore, type Range, type Word, wordAt } from './analysis';
import type { LanguageRules } from './languages/languageRules';
import { isSpeltAlike, splitsContraction } from './latinWords';

const SENTENCE_END = /[!?。｡！？\n]|(?:^|[^.．])[.．](?![.．])/;
const PAUSE = /[,;:、，；：､—]/;
const ASIDES = new Set(['interjection', 'adverb', 'conjunction']);
const REFUSAL = /^(?:no|不)$/;
const ABBREVIATION = /^(?:[a-z]|mrs?|ms|dr|st|vs|prof)$/;

function endsSentence(text: Analysis, position: number): boolean {
  const gap = gapBefore(text, position);
  if (!SENTENCE_END.test(gap)) return false;
  const before = wordAt(text, position - 1);
  return (
    !gap.startsWith('.') || !before || (before.to === position && !ABBREVIATION.test(before.text))
  );
}

function hasPause(text: Analysis, words: Word[]): boolean {
  return words
    .slice(1)
    .some(({ from }) => PAUSE.test(gapBefore(text, from)) || endsSentence(text, from));
}

/** Whether the words heard run over a comma or a full stop, and the phrase has none. */
export function crossesPause(phrase: Analysis, line: Analysis, heard: Word[]): boolean {
  return heard.length > 1 && hasPause(line, heard) && !hasPause(phrase, phrase.words);
}

/** "Oh, well" is one phrase; "back to work, out of time" does not hold "work out". */
function isOtherClause(line: Analysis, position: number): boolean {
  const [before, after] = [wordAt(line, position - 1), wordAt(line, position)];
  if (!before || !after || REFUSAL.test(before.text)) return true;
  const isAside = ASIDES.has(before.pos) || after.pos === 'interjection' || after.text === 'please';
  return !isAside && before.text !== after.text;
}

function crossesBreak(
  phrase: Analysis,
  line: Analysis,
  range: Range,
  rules: LanguageRules,
): boolean {
  const { from, to } = range;
  for (let at = from + 1; at < to; at++) {
    if (line.starts[at]! <= line.ends[at - 1]!) continue;
    const own = gapBefore(phrase, at - from);
    if (SENTENCE_END.test(own) || PAUSE.test(own)) continue;
    if (endsSentence(line, at)) return true;
    const isFragment =
      phrase.words.length <= 2 && Math.min(at - from, to - at) <= rules.longestFragment;
    const isBetweenWords = wordAt(line, at) !== wordAt(line, at - 1);
    if (
      isFragment &&
      isBetweenWords &&
      PAUSE.test(gapBefore(line, at)) &&
      isOtherClause(line, at)
    ) {
      return true;
    }
  }
  return false;
}

function isCut(word: Word | undefined, { from, to }: Range, rules: LanguageRules): boolean {
  if (!word || (word.from >= from && word.to <= to)) return false;
  return !rules.standsInside?.(word, {
    from: Math.max(from, word.from),
    to: Math.min(to, word.to),
  });
}

function cutsWord(line: Analysis, range: Range, rules: LanguageRules): boolean {
  const { from, to } = range;
  // One character, such as ㈱, may stand for several.
  if (line.starts[from] === line.starts[from - 1] || line.starts[to] === line.starts[to - 1]) {
    return true;
  }
  return isCut(wordAt(line, from), range, rules) || isCut(wordAt(line, to - 1), range, rules);
}

/** Word for word as it was saved, which is most hits, and leaves nothing to weigh. */
function isExactly(phrase: Analysis, line: Analysis, { from, to }: Range): boolean {
  const first = line.wordIndexes[from]!;
  if (line.words[first]?.from !== from) return false;
  for (let at = 0; at < phrase.words.length; at++) {
    const word = phrase.words[at]!;
    const heard = line.words[first + at];
    if (word.text !== heard?.text || word.pos !== heard.pos || word.reading !== heard.reading)
      return false;
  }
  return line.original.slice(line.starts[from], line.ends[to - 1]) === phrase.original;
}

/** The range holds the phrase's letters. This says whether it also holds the phrase. */
export function standsInLine(
  phrase: Analysis,
  line: Analysis,
  range: Range,
  rules: LanguageRules,
): boolean {
  const isScrap = splitsContraction(line, range) || rules.cutsUnlistedWord?.(line, range, phrase);
  // In the line that it came from, the learner has chosen where the phrase ends.
  if (isScrap && phrase.sourceSnippet !== line.original) return false;
  if (isExactly(phrase, line, range)) return true;
  return (
    !cutsWord(line, range, rules) &&
    !crossesBreak(phrase, line, range, rules) &&
    isSpeltAlike(phrase, line, range) &&
    !rules.isOtherWord(phrase, line, range)
  );
}
