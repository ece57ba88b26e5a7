import type { Lang, Span } from '@lts/protocol';

import { type Entry, isFromPhrasebook } from './dictionary/entry';
import type { GrammarPoint } from './languages/grammar';
import type { Language } from './languages/language';
import type { Word } from './languages/word';
import { quantityAt } from './quantities';
import { surroundingsOf } from './senses/cues';

const MAX_PHRASE_WORDS = 8;
const INSIDE_PHRASES = /^[-,・]$/;

/** A line, split into words. */
export interface Line {
  text: string;
  lang: Lang;
  words: Word[];
  /** A phrase that is being taken apart. Its words are read by what it says, not by the line. */
  inside?: Span & { about: string; glosses: string[] };
}

/** A stretch of a line that is one dictionary entry, or one point of grammar. */
export interface Part extends Span {
  words: Word[];
  entries: Entry[];
  /** All that a part with no entries is; in any other, its inflection. */
  grammar?: GrammarPoint;
}

export function isTerm(part: Part): boolean {
  return part.entries.length > 0 || (!part.grammar && part.words[0]!.pos !== 'punctuation');
}

function partOf(words: Word[], entries: Entry[], grammar?: GrammarPoint): Part {
  return { words, entries, grammar, start: words[0]!.start, end: words.at(-1)!.end };
}

function longestPhrase(
  language: Language,
  words: Word[],
  start: number,
  end: number,
): Part | undefined {
  for (let stop = Math.min(end, start + MAX_PHRASE_WORDS); stop > start + 1; stop -= 1) {
    const run = words.slice(start, stop);
    const isUnbroken = run.every(
      (word, at) =>
        word.pos !== 'punctuation' ||
        (at > 0 && at < run.length - 1 && INSIDE_PHRASES.test(word.text)),
    );
    const spoken = run.filter((word) => word.text === '-' || word.pos !== 'punctuation');
    const entries = isUnbroken ? language.entriesOf(spoken, words[stop]) : [];
    // Only a saying runs on through a comma.
    const crossesComma = run.some((word) => word.text === ',');
    const fitting = entries.filter(
      (entry) => (!crossesComma || isSaying(entry)) && !lacksItsCue(entry, run, words),
    );
    if (fitting.length > 0) return partOf(run, fitting);
  }
  return undefined;
}

/** "Make it" is one phrase in "I can't make it", and not in "make it bigger". */
function lacksItsCue({ senses }: Entry, run: Word[], words: Word[]): boolean {
  const own = senses.filter((sense) => sense.equivalents);
  if (own.length === 0 || own.some(({ cue }) => !cue)) return false;
  const around = surroundingsOf(words, { start: run[0]!.start, end: run.at(-1)!.end });
  return !own.some(({ cue }) => cue!.test(around));
}

function isSaying({ senses, headword }: Entry): boolean {
  return senses[0]!.usage.includes('proverb') || /[,，]/.test(headword);
}

function partAt(language: Language, words: Word[], at: number, end: number, limit: number): Part {
  const word = words[at]!;
  if (word.pos === 'punctuation') return partOf([word], []);
  const phrase = longestPhrase(language, words, at, Math.min(end, at + limit));
  const match = language.grammar(words, at, end);
  const quantity = quantityAt(words, at, Math.min(end, at + limit), language.lang);
  if (quantity && quantity.run.length >= (phrase?.words.length ?? 0))
    return partOf(quantity.run, [quantity.entry]);
  if (phrase && phrase.words.length > (match?.length ?? 0)) return phrase;
  if (match) return partOf(words.slice(at, at + match.length), [], match.point);
  const entries = language.entriesOf([word], words[at + 1]);
  const isOwnEntry = entries.some(
    (entry) => isFromPhrasebook(entry) && entry.headword === word.text.toLowerCase(),
  );
  const inflection = entries.length > 0 && !isOwnEntry ? language.inflectionOf(word) : undefined;
  return partOf([word], entries, inflection);
}

/**
 * Groups the words within a span into the longest phrases that the dictionaries know, of at most
 * `limit` words. The words around the span are context.
 */
export function partsOf(language: Language, words: Word[], span: Span, limit = Infinity): Part[] {
  const parts: Part[] = [];
  const end = words.findLastIndex((word) => word.end <= span.end) + 1;
  let at = words.findIndex((word) => word.start >= span.start);
  while (at >= 0 && at < end) {
    parts.push(partAt(language, words, at, end, limit));
    at += parts.at(-1)!.words.length;
  }
  return parts;
}
