import { type Analysis, gapBefore, type Range, type Word, wordAt, wordsIn } from '../analysis';
import { standsInLine } from '../boundaries';
import { cutsUnlistedWord } from './chineseStrays';
import { isOtherHanWord, isPartOfCompound } from './han';
import type { LanguageRules, RespelledText } from './languageRules';

/** The dictionary has these as one word, but 有 and 是 go with what follows them. */
const ADVERB_AND_VERB = /^[还還只就也都真总總][有是]$/;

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
  return isOtherHanWord(phrase, line, range) || endsAtComma(phrase, line, range);
}

export const chinese: LanguageRules = {
  standsInside,
  cutsUnlistedWord,
  isOtherWord,
  longestFragment: 1,
  respelling: {
    of: simplified,
    isSamePhrase: (phrase, line, range) => standsInLine(phrase, line, range, chinese),
  },
};
