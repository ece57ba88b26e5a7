import type { Analysis, Word } from '../analysis';
import { surroundings } from '../surroundings';

const SET_PHRASE_WORDS = new Set(
  'supposed used got have has had going mean know do does did done sort kind left'.split(' '),
);
/** In these, the word after the bar is no form of its verb or noun. */
const SET_PHRASE = new RegExp(
  [
    /\|(?:supposed|used|got|have|has|had) to\b/,
    /\|going to (?!the\b|an?\b|my\b|[A-Z])/,
    /(?:^|[^a-z])(?:I \|mean|[Yy]ou \|know)\b(?! (?:the|that|what|how|it)\b)/,
    /\|[Dd](?:o|oes|id)(?:n['’]t| not| (?:I|you|we|they|he|she))\b/,
    /(?:\b(?:am|are|all|[Ww]ell|almost)|['’](?:m|re)) \|done\b/,
    /\|[Hh]a(?:ve|s|d)(?:n['’]t)? (?:been|got|[a-z]{2,}ed)\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
);
const HEDGE = /^(?:sort|kind)$/;
const BEFORE_KIND = /\b(?:an?|the|this|that|what|which|some|any|same|other|every) $/i;
/** "Left" is mostly a side, or what remains. */
const BEFORE_LEAVING = /\b(?:I|you|we|they|he|she|ha(?:ve|s|d)|just|already) $/i;
/** Taggers take the last word of "a coffee break" for a verb. */
const BEFORE_NOUN = /\b(?:an?|the|my|your|our|their) (?:(?!people)[a-z]*[a-rt-z] )?$/i;
const BEFORE_VERB = /(?:\b(?:I|we|they|he|she|just|keep|who)|n['’]t|['’]ll) $/i;
const CLASSES = new Map(
  Object.entries({ name: 'noun', number: 'noun', auxiliary: 'verb', adverb: 'adjective' }),
);

/** Whether a word only helps another, or is part of an expression such as "sort of". */
export function isInSetPhrase(text: Analysis, word: Word): boolean {
  if (!SET_PHRASE_WORDS.has(word.text)) return false;
  const { before, after } = surroundings(text, word);
  if (word.text === 'left') return !BEFORE_LEAVING.test(before);
  if (HEDGE.test(word.text)) return after.startsWith(' of') && !BEFORE_KIND.test(before);
  return SET_PHRASE.test(`${before}|${word.written}${after}`);
}

/** The tagger's word class, unless the word before says otherwise. */
function classOf(text: Analysis, word: Word): string {
  const tagged = CLASSES.get(word.pos) ?? word.pos;
  const mayBeNoun = tagged === 'verb' && word.text === word.lemma;
  if (tagged !== 'noun' && !mayBeNoun) return tagged;
  const { before } = surroundings(text, word);
  if (tagged === 'noun') return BEFORE_VERB.test(before) ? 'verb' : 'noun';
  return BEFORE_NOUN.test(before) ? 'noun' : 'verb';
}

/**
 * "Grouped" is no form of the "group" in "her main group". A typed "schedule" may be either noun or
 * verb, so only a phrase that was saved from a line is held to its class.
 */
export function isOtherClass(phrase: Analysis, word: Word, line: Analysis, heard: Word): boolean {
  if (phrase.placeInSource < 0 || phrase.sourceSnippet === phrase.original) return false;
  return classOf(phrase, word) !== classOf(line, heard);
}
