import { MAX_PHRASE_CODE_POINTS, type PartOfSpeech, type Span } from '@lts/protocol';

import { isIdiom } from './dictionary/entry';
import type { Line } from './parts';
import { partOfSpeechOf, type Term } from './terms';

/** Rarer words are worth more, down to this commonness; past it they seldom come back. */
const BEST_COMMONNESS = 0.55;
const MAX_SET_EXPRESSION_WORDS = 6;

const WORTH: Partial<Record<PartOfSpeech, number>> = {
  verb: 1.1,
  adjective: 1.1,
  other: 1,
  noun: 0.9,
  adverb: 0.8,
  interjection: 0.3,
  conjunction: 0.3,
  preposition: 0.3,
};

/** How much a learner gains from this term, and a reader from its meaning. */
export function worthOf(term: Term): number {
  const { entries, words } = term.part;
  const [entry] = entries;
  if (!entry) return -1;
  if (entry.senses.every(({ pos }) => pos.includes('name'))) return -0.5;
  const [sense] = entry.senses;
  const isEveryday = sense!.equivalents && !sense!.isSetPhrase;
  const isLoanword = /^[ァ-ー]+$/.test(entry.headword);
  const distance = entry.commonness - BEST_COMMONNESS;
  return (
    (WORTH[partOfSpeechOf(term)] ?? -0.5) -
    (sense!.isSetPhrase && entry.headword.length > 1
      ? -0.5
      : distance > 0
        ? distance
        : -0.5 * distance) +
    (isIdiom(entry) ? 0.6 : 0) +
    (words.length > 1 ? 0.2 : 0) -
    (isEveryday ? 0.4 : 0) -
    (isLoanword ? 0.3 : 0) -
    (entry.headword.length > 1 ? 0 : isEveryday ? 0.3 : 1)
  );
}

/** The phrase that one tap saves. It is empty only in a line with no words. */
export function suggestPhrase({ text, words }: Line, terms: Term[]): Span {
  const spoken = words.filter((word) => word.pos !== 'punctuation');
  const fits = ({ start, end }: Span): boolean =>
    [...text.slice(start, end)].length <= MAX_PHRASE_CODE_POINTS;
  const whole = { start: spoken[0]?.start ?? 0, end: spoken.at(-1)?.end ?? 0 };
  // Katakana that runs on into more katakana is part of a longer name or compound.
  const isFragment = ({ part }: Term): boolean =>
    [part.start, part.end].some(
      (edge) => edge > 0 && /^[ァ-ー]{2}$/.test(text.slice(edge - 1, edge + 1)),
    );
  const worth = (term: Term): number => worthOf(term) - Number(isFragment(term));
  const [best] = terms.filter(fits).sort((a, b) => worth(b) - worth(a));
  const isSetExpression =
    terms.length === 1 &&
    spoken.length <= MAX_SET_EXPRESSION_WORDS &&
    ['interjection', 'other'].includes(partOfSpeechOf(terms[0]!));
  const isOwnSpan = best && best.start >= best.part.start;
  const { start, end } =
    (isSetExpression || !best) && fits(whole)
      ? whole
      : ((isOwnSpan ? best : best?.part) ?? spoken.find(fits) ?? { start: 0, end: 0 });
  return { start, end };
}
