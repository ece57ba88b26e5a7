import { type Analysis, type Range, wordsIn } from '../analysis';
import { standsInLine } from '../boundaries';
import { isAllHan, isPartOfCompound } from './han';
import type { LanguageRules, Respelling } from './languageRules';

/** A word's lemma is its simplified spelling, character for character. */
function simplified({ text, words }: Analysis): Respelling {
  let result = text;
  for (const { from, to, text: written, lemma } of words) {
    if (lemma === written || lemma.length !== written.length) continue;
    result = result.slice(0, from) + lemma + result.slice(to);
  }
  return { text: result, place: (range) => range };
}

function isOtherWord(phrase: Analysis, line: Analysis, range: Range): boolean {
  return false;
}

export const chinese: LanguageRules = {
  standsInside: isPartOfCompound,
  isOtherWord,
  respelling: {
    of: simplified,
    isSamePhrase: (phrase, line, range) => standsInLine(phrase, line, range, chinese),
  },
};
