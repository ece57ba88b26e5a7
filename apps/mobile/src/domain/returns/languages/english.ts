import { type Analysis, type Range, type Word, wordsIn } from '../analysis';
import type { Inflection, LanguageRules } from './languageRules';

const REGULAR_ENDING = /(?:ing|ed|es|s)$/;

/** Crude on purpose: it only has to be equal for two regular forms of one word. */
function stemOf(text: string): string {
  const stem = text.length > 3 ? text.replace(REGULAR_ENDING, '') : text;
  return stem.replace(/(?:e|([^aeiou])\1)$/, '$1').replace(/y$/, 'i');
}

/** For a tagger's slip, as when it takes "wrapping" for a noun and leaves it as its own lemma. */
function isRegularForm(word: Word, base: Word): boolean {
  return (
    word.text.length > base.lemma.length &&
    REGULAR_ENDING.test(word.text) &&
    stemOf(word.text) === stemOf(base.lemma)
  );
}

const inflection: Inflection = {
  core: (words) => words,
  keys: ({ text, lemma }) => (text === lemma ? [stemOf(text)] : [stemOf(lemma), stemOf(text)]),
  isForm: (core, heard) =>
    core.every((word, index) => {
      const other = heard[index]!;
      if (word.lemma === other.lemma) return !isAcronymOfOther(word, other);
      if (core.length === 1) return false;
      return word.text === other.text || isRegularForm(word, other) || isRegularForm(other, word);
    }),
  lastOfEnding: (_line, index) => index,
};

/** Everyday words that are something else in capitals. */
const ALSO_ACRONYMS = new Set(['it', 'us', 'who', 'am', 'led', 'sad', 'aids']);

function isAcronymOfOther(a: Word, b: Word): boolean {
  if (!ALSO_ACRONYMS.has(a.text) && !ALSO_ACRONYMS.has(b.text)) return false;
  const isCapitals = ({ written }: Word): boolean => written === written.toUpperCase();
  return isCapitals(a) !== isCapitals(b);
}

function isOtherWord(phrase: Analysis, line: Analysis, range: Range): boolean {
  const [word, heard] = [phrase.words[0], wordsIn(line, range)[0]];
  return phrase.words.length === 1 && !!heard && isAcronymOfOther(word!, heard);
}

export const english: LanguageRules = { standsInside: () => false, isOtherWord, inflection };
