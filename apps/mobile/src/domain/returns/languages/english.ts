import { type Analysis, gapBefore, neighbour, type Range, type Word, wordAt } from '../analysis';
import { isInSetPhrase, isOtherClass } from './englishUses';
import type { Inflection, LanguageRules } from './languageRules';

const REGULAR_ENDING = /(?:ing|ed|es|s)$/;
const VOWEL = /[aeiouy]/;
/** These mean something that their other forms do not. */
const FROZEN = new Set(
  'going to,used to,supposed to,got to,heads up,thanks to,goods,regards,cheers'.split(','),
);
const NOUNS_AND_VERBS = new Set(['noun', 'name', 'verb']);
const LONGEST_AFFIX = 3;
/** After a hyphen these are only an ending: "user-friendly", "sugar-free". */
const ENDINGS = new Set('friendly free like proof wise minded looking based'.split(' '));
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

/** With no other word to go by, "called" must not be taken for "a call", nor "meet" for "a meeting". */
function isFormOfLoneWord(word: Word, heard: Word, line: Analysis): boolean {
  if (isAcronymOfOther(word, heard) || isHyphenated(line, heard)) return false;
  if (UNINFLECTED.has(heard.pos)) return false;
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
  isFixed: (text, words) =>
    isFrozen(words) || (words.length === 1 && isInSetPhrase(text, words[0]!)),
  keys: ({ text, lemma }) => (text === lemma ? [stemOf(text)] : [stemOf(lemma), stemOf(text)]),
  isForm(core, heard, line) {
    if (core.length === 1) return isFormOfLoneWord(core[0]!, heard[0]!, line);
    return core.every((word, index) => {
      const other = heard[index]!;
      if (word.lemma === other.lemma || word.text === other.text) return true;
      return isRegularForm(word, other) || isRegularForm(other, word);
    });
  },
  isOtherUse: (phrase, heard, line) =>
    phrase.words.some((word, index) => {
      const other = heard[index]!;
      if (word.text === other.text) return false;
      if (isOtherClass(phrase, word, line, other)) return true;
      // "Kinds of" is not the "kind of" in "kind of late", but "had to" is "have to".
      return heard.length === 2 && isInSetPhrase(phrase, word) !== isInSetPhrase(line, other);
    }),
  lastOfEnding: (_line, index) => index,
};

/** Everyday words that are something else in capitals. */
const ALSO_ACRONYMS = new Set(['it', 'us', 'who', 'am', 'led', 'sad', 'aids']);

/** Capitals that also spell a short word, such as MAP. */
const PRONOUNCEABLE = /^[^aeiou\d][aeiou][a-z]$/;

function isCapitals(text: string): boolean {
  return text === text.toUpperCase();
}

function isAcronymOfOther(a: Word, b: Word): boolean {
  if (!ALSO_ACRONYMS.has(a.text) && !ALSO_ACRONYMS.has(b.text)) return false;
  return isCapitals(a.written) !== isCapitals(b.written);
}

function isOtherWord(phrase: Analysis, line: Analysis, range: Range): boolean {
  const [word, heard] = [phrase.words[0], wordAt(line, range.from)];
  if (phrase.words.length !== 1 || !word || !heard) return false;
  if (isAcronymOfOther(word, heard)) return true;
  // Capitals say nothing where they were typed, or where a whole line has them.
  return (
    isCapitals(word.written) !== isCapitals(heard.written) &&
    PRONOUNCEABLE.test(word.text) &&
    phrase.placeInSource >= 0 &&
    !isCapitals(phrase.sourceSnippet!) &&
    !isCapitals(line.original)
  );
}

/** "Set-up", "e-mail" and "twenty-five" are one word each. "Well-known" still holds "well". */
function cutsUnlistedWord(line: Analysis, { from, to }: Range): boolean {
  const { original, starts, ends } = line;
  const bindsAt = (edge: number, outside: number): boolean => {
    const [other, own] = [wordAt(line, outside), wordAt(line, outside < edge ? edge : edge - 1)];
    if (!other || gapBefore(line, edge) !== '-') return false;
    if (outside < edge && ENDINGS.has(own?.text ?? '')) return true;
    return other.text.length <= LONGEST_AFFIX || (other.pos === 'number' && own?.pos === 'number');
  };
  if (original[starts[from]! - 1] === '-' && bindsAt(from, from - 1)) return true;
  return original[ends[to - 1]!] === '-' && bindsAt(to, to);
}

export const english: LanguageRules = {
  cutsUnlistedWord,
  isOtherWord,
  longestFragment: Infinity,
  inflection,
};
