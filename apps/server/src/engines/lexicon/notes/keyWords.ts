import type { Lang } from '@lts/protocol';

import type { Passage } from '../Reader';
import { rankSenses } from '../senses/chooseSense';
import type { Embedder } from '../senses/Embedder';
import { worthOf } from '../suggest';
import { isNegative, partOfSpeechOf, type Term } from '../terms';
import { QUESTION } from './labels';
import type { Wording } from './Wording';

const MAX_KEY_WORDS = 10;
/** Bounds the work for a text that is all numbers and negatives. */
const MAX_ESSENTIAL_WORDS = 30;
const ASKS_OR_DENIES =
  /^(?:what|who|where|when|which|why|how|no|not|never|nothing|nobody|none|without)\b/;
const MINOR = ['particle', 'determiner', 'preposition', 'prefix', 'suffix'];

export interface Tools {
  embedder: Embedder;
  wording: Wording;
}

/** Leaving one of these out would change what was said. */
function isEssential(term: Term): boolean {
  const sense = term.part.entries[0]?.senses[0];
  return (
    term.effects.some(isNegative) ||
    partOfSpeechOf(term) === 'number' ||
    (sense?.equivalents !== undefined && ASKS_OR_DENIES.test(sense.glosses[0]!))
  );
}

function chooseTerms(terms: Term[]): Term[] {
  const essential = terms.filter(isEssential).slice(0, MAX_ESSENTIAL_WORDS);
  const isTelling = (term: Term): boolean => {
    const pos = partOfSpeechOf(term);
    const sense = term.part.entries[0]?.senses[0];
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

async function keyWord(
  term: Term,
  { line }: Passage,
  readerLang: Lang,
  { embedder, wording }: Tools,
): Promise<string> {
  const said = line.text.slice(term.start, term.end);
  const { entries, grammar } = term.part;
  if (entries.length === 0 && grammar) return `${said}: ${grammar.name[readerLang]}`;
  const pos = partOfSpeechOf(term);
  if (pos === 'number' && /^\d/.test(term.part.words[0]!.text)) return said;
  const [reading] = await rankSenses(term, line, embedder);
  const [word] = reading
    ? await wording.wordsFor(reading, term, { lang: line.lang, readerLang })
    : [];
  if (word) return `${said}: ${wording.inflected(word, term, readerLang).replace(/^to /, '')}`;
  if (term.effects.some(isNegative)) return `${said}: ${wording.inflected('…', term, readerLang)}`;
  return pos === 'name' || pos === 'number' ? said : '';
}

/** A passage's main words with their meanings, in the order spoken. */
export async function keyWords(passage: Passage, readerLang: Lang, tools: Tools): Promise<string> {
  const items: string[] = [];
  for (const term of chooseTerms(passage.terms)) {
    items.push(await keyWord(term, passage, readerLang, tools));
  }
  const distinct = [...new Set(items.filter(Boolean))];
  if (distinct.length > 0 && isQuestion(passage)) distinct.push(QUESTION[readerLang]);
  return distinct.join(' · ');
}
