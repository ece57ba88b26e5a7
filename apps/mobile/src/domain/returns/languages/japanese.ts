import { type Analysis, gapBefore, type Range, type Word, wordsIn } from '../analysis';
import { crossesPause } from '../boundaries';
import { hanOf, isAllHan, isPartOfCompound } from './han';
import { conjugation } from './japaneseConjugation';
import type { LanguageRules, Respelling } from './languageRules';

const HONORIFIC = /^[おご御]$/;
/** Kana this long spell one thing only, however they are split into words. */
const UNMISTAKABLE_KANA = 5;
const SHORTEST_RESPELLED = 3;

function isGrammar({ pos }: Word): boolean {
  return pos === 'particle' || pos === 'auxiliary';
}

function standsInside(word: Word, part: Range): boolean {
  const before = word.text.slice(0, part.from - word.from);
  const after = word.text.slice(part.to - word.from);
  if (HONORIFIC.test(before) && !after) return hanOf(word.text.slice(1)).length > 0;
  // Kana that follow are the word's own ending: 大人 is not in 大人しい.
  return isPartOfCompound(word, part) && isAllHan(before.slice(-1) + after.slice(0, 1));
}

function isOtherWord(phrase: Analysis, line: Analysis, range: Range): boolean {
  const heard = wordsIn(line, range);
  const [word] = phrase.words;
  if (!word || !heard[0] || phrase.text.length >= UNMISTAKABLE_KANA) return false;
  if (hanOf(phrase.text).length > 0) return false;
  if (!phrase.hasTokens) return phrase.text !== phrase.original && heard.some(isGrammar);
  if (phrase.words.length > 1) return false;
  return isGrammar(word) !== heard.some(isGrammar);
}

function inKana({ words }: Analysis): Respelling {
  const [starting, ending] = [new Map<number, Word>(), new Map<number, Word>()];
  let text = '';
  for (const word of words) {
    starting.set(text.length, word);
    text += word.reading || word.text;
    ending.set(text.length, word);
  }
  return {
    text,
    place({ from, to }) {
      const [first, last] = [starting.get(from), ending.get(to)];
      return first && last ? { from: first.from, to: last.to } : null;
    },
  };
}

function isSubsequence(few: string[], many: string[]): boolean {
  let found = 0;
  for (const item of many) if (item === few[found]) found++;
  return found === few.length;
}

/** Whether one text is the other with some of its kanji left as kana. */
function agreeInKanji(a: string, b: string): boolean {
  const [ofA, ofB] = [hanOf(a), hanOf(b)];
  return isSubsequence(ofA, ofB) || isSubsequence(ofB, ofA);
}

/** The two are read alike. Homophones abound, so that alone proves little. */
function isSamePhrase(phrase: Analysis, line: Analysis, range: Range): boolean {
  const text = line.text.slice(range.from, range.to);
  if (text === phrase.text || !agreeInKanji(text, phrase.text)) return false;
  const heard = wordsIn(line, range);
  if (crossesPause(phrase, line, heard)) return false;
  if (hanOf(text).length > 0 && hanOf(phrase.text).length > 0) return true;
  const kanaLength = Math.max(text.length, phrase.text.length);
  if (heard.length !== phrase.words.length) return kanaLength >= UNMISTAKABLE_KANA;
  return (
    kanaLength >= SHORTEST_RESPELLED &&
    phrase.words.every(
      ({ pos, lemma }, index) =>
        pos === heard[index]!.pos && agreeInKanji(lemma, heard[index]!.lemma),
    )
  );
}

export const japanese: LanguageRules = {
  standsInside,
  isOtherWord,
  respelling: { of: inKana, isSamePhrase },
  inflection: conjugation,
};
