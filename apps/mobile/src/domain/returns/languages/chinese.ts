import { type Analysis, gapBefore, type Range, type Word, wordAt, wordsIn } from '../analysis';
import { standsInLine } from '../boundaries';
import { cutsUnlistedWord } from './chineseStrays';
import { isOtherHanWord, isPartOfCompound } from './han';
import type { LanguageRules, RespelledText } from './languageRules';

/** The dictionary has these as one word, but 有 goes with a question word that follows it. */
const ADVERB_AND_VERB = /^[还還只就也都]有$/;
const ASKS_WHAT = /^有(?:哪|什|啥|谁|誰|多少|几|幾)/;
const OPENS = /[《〈“‘「『（(【]/;
const CLOSES = /[》〉”’」』）)】]/;
const COMMA = /[,，、;；:：]/;
/** Up to this many hanzi on one side of a comma are no clause of their own. */
const LONGEST_SCRAP = 2;

const TAKES_CLAUSE = new Set('知道 记得 觉得 听说 认为 喜欢 了解 清楚 看过 听过 去过'.split(' '));

/** A word's lemma is its simplified spelling, character for character. */
function simplified({ text, words }: Analysis): RespelledText {
  let result = text;
  for (const { from, to, text: written, lemma } of words) {
    if (lemma === written || lemma.length !== written.length) continue;
    result = result.slice(0, from) + lemma + result.slice(to);
  }
  // 著 is also a simplified character, so a lemma may keep it where it stands for 着.
  return { text: result.replace(/著/g, '着'), isSolid: [], place: (range) => range };
}

function standsInside(word: Word, part: Range): boolean {
  if (part.from === word.from && word.text.slice(part.to - word.from) === '儿') return true;
  return (part.to === word.to && ADVERB_AND_VERB.test(word.text)) || isPartOfCompound(word, part);
}

/** 还 is hái or huán. The neutral tone and the changing tones of 一 and 不 make no other word. */
function isReadOtherwise({ text, reading, pos }: Word, heard: Word): boolean {
  if (text.length > 1 || heard.text.length > 1 || '一不'.includes(text)) return false;
  // As particles, 地, 得 and 着 are other words.
  if (reading !== heard.reading && (pos === 'particle') !== (heard.pos === 'particle')) return true;
  const isToned = (syllable: string): boolean => /[^a-z]/.test(syllable);
  return isToned(reading) && isToned(heard.reading) && reading !== heard.reading;
}

/** In 知道，门票是30元 the verb is a whole answer, and what follows is not its object. */
function endsAtComma(phrase: Analysis, line: Analysis, range: Range): boolean {
  return wordsIn(line, range).some(
    ({ from, to, lemma }) =>
      to < range.to &&
      (TAKES_CLAUSE.has(lemma) || (lemma === '的' && from - range.from > 1)) &&
      /[,，]/.test(gapBefore(line, to)) &&
      !gapBefore(phrase, to - range.from).trim(),
  );
}

/** Only the end of a title or a quotation, with what follows it; or only its start. */
function cutsBracket(phrase: Analysis, line: Analysis, { from, to }: Range, at: number): boolean {
  const gap = gapBefore(line, at);
  if (gapBefore(phrase, at - from).trim()) return false;
  const upTo = line.original.slice(line.ends[from - 1] ?? 0, line.starts[at]);
  const onFrom = line.original.slice(line.starts[at], line.starts[to]);
  return (OPENS.test(gap) && !CLOSES.test(onFrom)) || (CLOSES.test(gap) && !OPENS.test(upTo));
}

/** 好的，谢谢 starts with a whole clause. 边上，很 only has the end of one. */
function joinsScraps(phrase: Analysis, line: Analysis, { from, to }: Range, at: number): boolean {
  if (!COMMA.test(gapBefore(line, at)) || gapBefore(phrase, at - from).trim()) return false;
  if (wordAt(line, from)?.pos === 'interjection') return false;
  const startsClause = from === 0 || gapBefore(line, from).trim() !== '';
  return !startsClause && Math.min(at - from, to - at) <= LONGEST_SCRAP;
}

function runsOverPunctuation(phrase: Analysis, line: Analysis, range: Range): boolean {
  for (let at = range.from + 1; at < range.to; at++) {
    if (line.starts[at]! <= line.ends[at - 1]!) continue;
    if (cutsBracket(phrase, line, range, at) || joinsScraps(phrase, line, range, at)) return true;
  }
  return false;
}

/** Part of a word may stand for itself, but not as a scrap of a phrase or of an idiom. */
function takesWordApart(phrase: Analysis, line: Analysis, range: Range): boolean {
  const heard = wordAt(line, range.from);
  if (!heard || (heard.from === range.from && heard.to <= range.to)) return false;
  if (ADVERB_AND_VERB.test(heard.text)) return !ASKS_WHAT.test(phrase.text);
  const isIdiom = heard.text.length === 4 && heard.pos === 'other';
  return isIdiom && heard.to === range.to && phrase.hasTokens && phrase.words[0]?.pos !== 'noun';
}

function isOtherWord(phrase: Analysis, line: Analysis, range: Range): boolean {
  const [word, heard] = [phrase.words[0], wordAt(line, range.from)];
  if (word && heard && phrase.text.length === 1 && isReadOtherwise(word, heard)) return true;
  // 不|多 is two words, and no part of 差不多.
  if (
    phrase.hasTokens &&
    phrase.text.length === 2 &&
    phrase.words.length === 2 &&
    heard &&
    heard.text.length > 2 &&
    heard.to >= range.to
  )
    return true;
  return (
    isOtherHanWord(phrase, line, range) ||
    takesWordApart(phrase, line, range) ||
    endsAtComma(phrase, line, range) ||
    runsOverPunctuation(phrase, line, range)
  );
}

export const chinese: LanguageRules = {
  standsInside,
  cutsUnlistedWord,
  isOtherWord,
  longestFragment: 1,
  respelling: {
    shortest: 1,
    of: simplified,
    isSamePhrase: (phrase, line, range) => standsInLine(phrase, line, range, chinese),
  },
};
