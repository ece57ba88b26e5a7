import type { Lang } from '@lts/protocol';

import { isIdiom } from '../dictionary/entry';
import { openUp } from '../openUp';
import type { Passage } from '../Reader';
import { worthOf } from '../suggest';
import { isNegative, partOfSpeechOf, type Term } from '../terms';
import { BARE_NEGATIVE, QUESTION } from './labels';
import { marked, type Wording } from './Wording';

const MAX_KEY_WORDS = 10;
/** Bounds the work for a text that is all numbers and negatives. */
const MAX_ESSENTIAL_WORDS = 30;
const ASKS_OR_DENIES =
  /^(?:what|who|where|when|which|why|how|no|not|never|nothing|nobody|none|without)\b/;
const FILLER = /^(?:it|and|so|1|a pause before speaking|a filler.*)$/;
const MINOR = ['particle', 'determiner', 'preposition', 'prefix', 'suffix'];

/** Leaving one of these out would change what was said. */
function isEssential(term: Term): boolean {
  const sense = term.part.entries[0]?.senses[0];
  return (
    term.effects.some(isNegative) ||
    (partOfSpeechOf(term) === 'number' &&
      !/^(?:一|one)$/.test(term.part.entries[0]?.headword ?? '')) ||
    (sense?.equivalents !== undefined && ASKS_OR_DENIES.test(sense.glosses[0]!))
  );
}

function chooseTerms(terms: Term[]): Term[] {
  const essential = terms.filter(isEssential).slice(0, MAX_ESSENTIAL_WORDS);
  const isTelling = (term: Term): boolean => {
    const pos = partOfSpeechOf(term);
    const sense = term.part.entries[0]?.senses[0];
    if (sense?.equivalents && FILLER.test(sense.glosses[0]!)) return false;
    if (/^(?:my|your|his|its|our|their)$/.test(term.part.words[0]!.lemma)) return false;
    if (pos === 'interjection')
      return sense?.equivalents !== undefined || term.part.words.length > 1;
    return !MINOR.includes(pos) || term.part.words.length > 1;
  };
  const weight = (term: Term): number => (partOfSpeechOf(term) === 'name' ? 0.7 : worthOf(term));
  const others = terms
    .filter((term) => !isEssential(term) && isTelling(term))
    .sort((a, b) => weight(b) - weight(a))
    .slice(0, Math.max(MAX_KEY_WORDS - essential.length, MAX_KEY_WORDS / 2));
  return [...essential, ...others].sort((a, b) => a.part.start - b.part.start);
}

export function isQuestion({ line, language, parts }: Passage): boolean {
  return (
    parts.some(({ grammar, words }) => grammar?.effect === 'question' || words[0]!.text === '?') ||
    (parts[0]?.words[0] === line.words[0] && language.opensQuestion(line.words))
  );
}

async function itemsFor(
  term: Term,
  passage: Passage,
  readerLang: Lang,
  wording: Wording,
): Promise<string[]> {
  const said = passage.line.text.slice(term.start, term.end);
  const { entries, grammar } = term.part;
  if (entries.length === 0 && grammar) return [`${said}: ${BARE_NEGATIVE[readerLang]}`];
  const [meant] = await wording.sensesOf(term, passage.line, readerLang);
  const word = meant?.sense.pos[0] === 'name' ? meant.words[0]?.split(',')[0] : meant?.words[0];
  if (word) {
    const meaning = wording.inflected(word, term, readerLang).replace(/^to /, '');
    return [meaning === said ? said : `${said}: ${marked(meaning, meant)}`];
  }
  const opened = openUp(passage, term);
  if (opened !== passage && !entries.some(isIdiom)) {
    const inner = opened.terms.filter(
      ({ part }) => part.start >= term.part.start && part.end <= term.part.end,
    );
    return itemsOf(chooseTerms(inner), opened, readerLang, wording);
  }
  if (term.effects.some(isNegative)) return [`${said}: ${BARE_NEGATIVE[readerLang]}`];
  // Japanese and Chinese readers can make something of each other's characters.
  const isLegible = readerLang !== 'en' && /^\p{sc=Han}{2,}$/u.test(said);
  return isLegible || ['name', 'number'].includes(partOfSpeechOf(term)) ? [said] : [];
}

async function itemsOf(
  terms: Term[],
  passage: Passage,
  readerLang: Lang,
  wording: Wording,
): Promise<string[]> {
  const items: string[] = [];
  for (const term of terms) items.push(...(await itemsFor(term, passage, readerLang, wording)));
  return items;
}

/** A passage's main words with their meanings, in the order spoken. */
export async function keyWords(
  passage: Passage,
  readerLang: Lang,
  wording: Wording,
): Promise<string> {
  const items = new Set(await itemsOf(chooseTerms(passage.terms), passage, readerLang, wording));
  if (items.size > 0 && isQuestion(passage)) items.add(QUESTION[readerLang]);
  return [...items].join(' · ');
}
