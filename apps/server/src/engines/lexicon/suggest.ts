import { type Lang, MAX_PHRASE_CODE_POINTS, type PartOfSpeech, type Span } from '@lts/protocol';

import { isFromPhrasebook, isIdiom } from './dictionary/entry';
import type { Line } from './parts';
import { partOfSpeechOf, type Term } from './terms';

/** Rarer words are worth more, down to this commonness; past it they seldom come back. */
const BEST_COMMONNESS = 0.55;
const MAX_SET_EXPRESSION_WORDS = 6;
/** Each dictionary has its own scale. */
const BASIC_COMMONNESS: Record<Lang, number> = { ja: 0.65, en: 0.8, zh: 0.8 };
const CURRENT_WORTH = 0.5;
const CONTENT: PartOfSpeech[] = ['noun', 'verb', 'adjective', 'adverb', 'other'];
const LONGEST_TITLE = 30;
const TITLE_COST = 2;
const FEW_SENSES = 3;
const VAGUENESS_COST = 0.2;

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
  const isEveryday = sense!.equivalents && (!sense!.isSetPhrase || sense!.cue);
  const isLoanword = /^[ァ-ー]+$/.test(entry.headword);
  const distance = entry.commonness - BEST_COMMONNESS;
  return (
    (WORTH[partOfSpeechOf(term)] ?? -0.5) -
    (sense!.isSetPhrase && !sense!.cue && entry.headword.length > 1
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

/** A word that runs on into more katakana, a name or a stray character is part of something longer. */
function isFragment({ part }: Term, neighbours: (Term | undefined)[], text: string): boolean {
  const isInKatakana = [part.start, part.end].some(
    (edge) => edge > 0 && /^[ァ-ー]{2}$/.test(text.slice(edge - 1, edge + 1)),
  );
  const isStray = ({ part: { entries, words, start, end } }: Term): boolean =>
    (start === part.end || end === part.start) &&
    !entries.some(isFromPhrasebook) &&
    (words[0]!.pos === 'name' || entries.length === 0 || end - start === 1);
  const isNominal = ['noun', 'adjective'].includes(part.words[0]!.pos);
  return isInKatakana || (isNominal && neighbours.some((term) => term && isStray(term)));
}

function isInTitle({ start }: Term, text: string): boolean {
  return /[《『][^》』]*$/.test(text.slice(Math.max(0, start - LONGEST_TITLE), start));
}

/** An unusual word in a few plain letters is more often a name, a slip or a word broken off. */
function isMisread({ part: { entries, start, end } }: Term, text: string): boolean {
  return (
    !entries.some(isFromPhrasebook) && /^(?:[ぁ-ん]{1,4}|[a-z]{1,3})$/i.test(text.slice(start, end))
  );
}

/** A word of many senses, such as "get" or つける, says little on a card without its neighbours. */
function vagueness({ part: { entries } }: Term): number {
  const senses = entries.reduce((sum, entry) => sum + entry.senses.length, 0);
  return VAGUENESS_COST * Math.log(Math.max(1, senses / FEW_SENSES));
}

/** A card turns gold when it is heard again, so words of everyday talk beat rare ones, basics aside. */
function currency(term: Term, lang: Lang): number {
  const [entry] = term.part.entries;
  const sense = entry?.senses[0];
  if (!entry || !sense || isIdiom(entry)) return 0;
  const isSetPhrase = sense.isSetPhrase && !sense.cue;
  if (!CONTENT.includes(partOfSpeechOf(term))) return -CURRENT_WORTH / (isSetPhrase ? 2 : 1);
  if (isSetPhrase) return 0;
  if (!sense.equivalents) return Math.min(0, entry.commonness - BEST_COMMONNESS) / 2;
  return entry.commonness < BASIC_COMMONNESS[lang] ? CURRENT_WORTH : 0;
}

/** The phrase that one tap saves. It is empty only in a line with no words. */
export function suggestPhrase({ text, lang, words }: Line, terms: Term[]): Span {
  const spoken = words.filter((word) => word.pos !== 'punctuation');
  const fits = ({ start, end }: Span): boolean =>
    [...text.slice(start, end)].length <= MAX_PHRASE_CODE_POINTS;
  const whole = { start: spoken[0]?.start ?? 0, end: spoken.at(-1)?.end ?? 0 };
  const worths = new Map(
    terms.map((term, at) => [
      term,
      worthOf(term) +
        currency(term, lang) -
        Number(isFragment(term, [terms[at - 1], terms[at + 1]], text)) -
        TITLE_COST * Number(isInTitle(term, text)) -
        Number(isMisread(term, text)) -
        vagueness(term),
    ]),
  );
  const [best] = terms.filter(fits).sort((a, b) => worths.get(b)! - worths.get(a)!);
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
