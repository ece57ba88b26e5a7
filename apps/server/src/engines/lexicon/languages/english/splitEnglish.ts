import type { PartOfSpeech } from '@lts/protocol';

import type { Dictionary } from '../../dictionary/Dictionary';
import { hasLetterOrDigit, type Piece } from '../word';
import { loadTagger, type Tagged } from './tagger';

const WORD =
  /\d+(?:[.:,]\d+)*(?:%|\p{L}+)?|o'clock|can(?=not\b)|\p{L}+?(?=n't\b)|n't\b|(?<=\p{L})'(?:s|m|d|ll|re|ve)\b|\p{L}[\p{L}\p{N}]*|[^ ]/giu;
const FILLER = /^(?:u+[hm]+|e+r+m*|h*m+|mhm|hmm+|a+h+|o+h+|huh|yeah|yep|yes|okay|ok|kay)$/;
const TAKES_IS = /^(?:it|that|there|here|what|who|where|how|he|she|everything|everyone)$/;
const BEFORE_ING_VERB = /\b(?:(?:am|are|were) (?:all|both|just|still|not)|am|are|worth|by)$/;
const BEFORE_BARE_VERB =
  /\b(?:could|should|would|must|might|please|let us|(?:i|we|you|they) (?:will|can))$/;
const BEFORE_NOT = new Map(Object.entries({ ca: 'can', wo: 'will', sha: 'shall', ai: 'is' }));
const CONTRACTIONS = new Map(
  Object.entries({
    "n't": 'not',
    "'m": 'am',
    "'re": 'are',
    "'ve": 'have',
    "'ll": 'will',
    "'d": 'would',
    gonna: 'will',
    wanna: 'want',
    gotta: 'must',
    cause: 'because',
    em: 'them',
  }),
);

/** Endings, and what they replace, for words that the tagger leaves inflected. */
const ENDINGS: [RegExp, string][] = [
  [/ie[sd]$/, 'y'],
  [/(?<!s)s$/, ''],
  [/(?:ed|ing)$/, 'e'],
  [/(?:es|ed|ing)$/, ''],
  [/(.)\1(?:ed|ing)$/, '$1'],
];

function inFull(words: string[], at: number): string {
  const [previous = '', word = '', next] = [at - 1, at, at + 1].map((i) => words[i]?.toLowerCase());
  if (word === "'s") return previous === 'let' ? 'us' : TAKES_IS.test(previous) ? 'is' : 'of';
  if (word === 'cause' && previous !== "'") return words[at]!;
  return (next === "n't" ? BEFORE_NOT : CONTRACTIONS).get(word) ?? words[at]!;
}

function isVerb(word: string, dictionary: Dictionary): boolean {
  return dictionary.find('en', word)[0]?.senses.some(({ pos }) => pos.includes('verb')) ?? false;
}

function lemmaOf(word: string, { pos, lemma }: Tagged, dictionary: Dictionary): string {
  const isListed = (spelling: string): boolean => dictionary.find('en', spelling).length > 0;
  if (!['noun', 'verb', 'adjective', 'name', 'auxiliary'].includes(pos)) return word;
  // The tagger turns "could" into "can" and "best" into "good", which are other words to a learner.
  if (pos === 'auxiliary') return lemma && /^(?:be|have|do)$/.test(lemma) ? lemma : word;
  if (/^(?:better|best|worse|worst|more|most|less|least)$/.test(word)) return word;
  if (/^(?:analy|cri|the|hypothe|diagno)ses$/.test(word)) return word.replace(/es$/, 'is');
  const isBare = pos !== 'verb' || lemma !== word || !/(?:ing|ed)$/.test(word);
  if (lemma && isBare && isListed(lemma)) return lemma;
  const stem = ENDINGS.map(([ending, base]) => word.replace(ending, base)).find(
    (other) => other !== word && other.length > 2 && isListed(other) && !/eed$/.test(word),
  );
  return (isBare && isListed(word) ? word : stem) ?? word;
}

/** "Well", "right" and "so" at the head of a sentence steer the talk, whatever the tagger says. */
function openerAt(words: string[], at: number): PartOfSpeech | undefined {
  const [previous = '.', word = '', next = '.'] = [at - 1, at, at + 1].map((i) =>
    words[i]?.toLowerCase(),
  );
  // A capital shows that the speaker began again.
  if (hasLetterOrDigit(previous) && words[at] !== 'Well' && !FILLER.test(previous))
    return undefined;
  if (word === 'so' && !/^(?:far|much|many|long)$/.test(next)) return 'conjunction';
  if (word === 'no' && /^(?:i|it|we|you|they|that|no|but|not)$/.test(next)) return 'interjection';
  const isPause = !hasLetterOrDigit(next) || FILLER.test(next);
  return (word === 'well' && next !== 'done') || (/^(?:right|like|no)$/.test(word) && isPause)
    ? 'interjection'
    : undefined;
}

function partOfSpeech(word: string, full: string, tagged: Tagged): PartOfSpeech {
  if (!hasLetterOrDigit(word)) return 'punctuation';
  if (word === "'s" && full === 'of') return 'particle';
  return FILLER.test(word) ? 'interjection' : tagged.pos;
}

export function loadEnglishSplitter(dictionary: Dictionary): (text: string) => Piece[] {
  const tag = loadTagger();
  return (text) => {
    const words = text.match(WORD) ?? [];
    const fullForms = words.map((_, at) => inFull(words, at));
    return tag(fullForms).map((tagged, at) => {
      const word = words[at]!.toLowerCase();
      const full = fullForms[at]!.toLowerCase();
      const before = fullForms
        .slice(Math.max(0, at - 2), at)
        .join(' ')
        .toLowerCase();
      const isOngoing =
        tagged.pos === 'noun' &&
        /...ing$/.test(word) &&
        !word.endsWith('thing') &&
        BEFORE_ING_VERB.test(before);
      const isAfterModal =
        tagged.pos === 'noun' && BEFORE_BARE_VERB.test(before) && isVerb(word, dictionary);
      const pos =
        isOngoing || isAfterModal
          ? 'verb'
          : (openerAt(words, at) ?? partOfSpeech(word, full, tagged));
      const isOwnLemma = /^(?:gonna|gotta)$/.test(word) || (word === "'s" && pos === 'particle');
      const lemma = isOwnLemma ? word : lemmaOf(full, { ...tagged, pos }, dictionary);
      return { text: words[at]!, base: lemma, lemma, reading: '', pos, detail: full };
    });
  };
}
