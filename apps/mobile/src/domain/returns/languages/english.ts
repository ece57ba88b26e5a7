import { type Analysis, gapBefore, neighbour, type Range, type Word, wordAt } from '../analysis';
import type { Inflection, LanguageRules } from './languageRules';

const REGULAR_ENDING = /(?:ing|ed|es|s)$/;
const VOWEL = /[aeiouy]/;
/** These mean something that their other forms do not. */
const FROZEN = new Set(
  'going to,used to,supposed to,got to,heads up,thanks to,goods,regards,cheers'.split(','),
);
/** In these, the first word is no form of its verb or noun. */
const SET_PHRASES = new Set(['supposed to', 'sort of', 'kind of']);
const NOUNS_AND_VERBS = new Set(['noun', 'name', 'verb']);
const UNINFLECTED = new Set(['preposition', 'conjunction', 'interjection']);
const OBJECTS = new Set(['me', 'him', 'her', 'us', 'them']);

/** Crude on purpose: it only has to be equal for two regular forms of one word. */
function stemOf(text: string): string {
  const cut = text.replace(REGULAR_ENDING, '');
  const stem = cut.length > 1 && VOWEL.test(cut) ? cut : text;
  return stem.replace(/(?:e|([^aeiou])\1)$/, '$1').replace(/y$/, 'i');
}

/** For a tagger's slip, as when it takes "wrapping" for a noun and leaves it as its own lemma. */
function isRegularForm(word: Word, base: Word): boolean {
  return (
    (base.pos === 'verb' || base.pos === 'noun') &&
    word.text.length > base.lemma.length &&
    REGULAR_ENDING.test(word.text) &&
    stemOf(word.text) === stemOf(base.lemma)
  );
}

function isTense({ pos, text, lemma }: Word): boolean {
  return pos !== 'noun' && text !== lemma && !text.endsWith('s');
}

function isHyphenated(line: Analysis, { from, to }: Range): boolean {
  return gapBefore(line, from) === '-' || gapBefore(line, to) === '-';
}

/** Taggers take the last word of "a coffee break" for a verb. */
function isNoun(word: Word, line: Analysis): boolean {
  if (word.pos === 'noun') return true;
  const before = neighbour(line, word, -1);
  if (word.text !== word.lemma || before?.pos !== 'noun' || before.text !== before.lemma)
    return false;
  const opening = neighbour(line, before, -1);
  return opening?.pos === 'number' || opening?.lemma === 'a';
}

/** "Specifics" is no form of "specific", nor "broken" of "two breaks". */
function isPluralOfOther(plural: Word, other: Word): boolean {
  if (plural.pos !== 'noun' || plural.text === plural.lemma) return false;
  return !NOUNS_AND_VERBS.has(other.pos) || isTense(other);
}

function isInSetPhrase(word: Word, line: Analysis): boolean {
  const next = neighbour(line, word, 1);
  if (!next) return false;
  const pair = `${word.text} ${next.text}`;
  return SET_PHRASES.has(pair) || (pair === 'going to' && neighbour(line, next, 1)?.pos === 'verb');
}

/** With no other word to go by, "called" must not be taken for "a call", nor "meet" for "a meeting". */
function isFormOfLoneWord(word: Word, heard: Word, line: Analysis): boolean {
  if (isAcronymOfOther(word, heard) || isHyphenated(line, heard)) return false;
  if (UNINFLECTED.has(heard.pos) || isInSetPhrase(heard, line)) return false;
  if (isPluralOfOther(word, heard) || (word.pos !== 'verb' && isPluralOfOther(heard, word)))
    return false;
  if (word.lemma === heard.lemma) return !(isTense(word) && isNoun(heard, line));
  const next = neighbour(line, heard, 1);
  const takesObject = next?.pos === 'determiner' || OBJECTS.has(next?.text ?? '');
  return takesObject && word.pos === 'verb' && isRegularForm(heard, word);
}

function isFrozen(words: Word[]): boolean {
  return words.length <= 2 && FROZEN.has(words.map(({ text }) => text).join(' '));
}

const inflection: Inflection = {
  core: (words) => words,
  keys: ({ text, lemma }) => (text === lemma ? [stemOf(text)] : [stemOf(lemma), stemOf(text)]),
  isForm(core, heard, line) {
    if (isFrozen(core) || isFrozen(heard)) return false;
    if (core.length === 1) return isFormOfLoneWord(core[0]!, heard[0]!, line);
    return core.every((word, index) => {
      const other = heard[index]!;
      if (word.lemma === other.lemma || word.text === other.text) return true;
      return isRegularForm(word, other) || isRegularForm(other, word);
    });
  },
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
  const [word, heard] = [phrase.words[0], wordAt(line, range.from)];
  return phrase.words.length === 1 && !!heard && isAcronymOfOther(word!, heard);
}

export const english: LanguageRules = {
  isOtherWord,
  longestFragment: Infinity,
  inflection,
};
