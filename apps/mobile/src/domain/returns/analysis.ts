import type { Lang, PartOfSpeech, Token } from '@lts/protocol';

import { selectableWords } from '../cards/words';
import { normalise, type NormalisedText, normaliseWithOffsets } from '../text/normalise';
import type { Wording } from './wording';

/** A stretch of normalised text. A `Span` is one of the original. */
export interface Range {
  from: number;
  to: number;
}

/** `text`, `lemma` and `reading` are normalised. */
export interface Word extends Range {
  text: string;
  /** As it stands in the original. */
  written: string;
  lemma: string;
  reading: string;
  pos: PartOfSpeech;
}

/** A line or a phrase, ready for matching. */
export interface Analysis extends NormalisedText {
  lang: Lang;
  original: string;
  /** For a phrase, the line that it was saved from. */
  sourceSnippet: string | undefined;
  /** Where the phrase stands in that line; -1 for a line, and a phrase that was typed or corrected. */
  placeInSource: number;
  /** False where the words are only a guess from the script. */
  hasTokens: boolean;
  words: Word[];
  /** For each unit of `text`, the index of its word, or -1. */
  wordIndexes: number[];
}

/** One wording of one card. */
export interface Entry {
  cardId: string;
  phrase: Analysis;
  /** A card's earlier wording stays in its index, and is passed over. */
  isReplaced: boolean;
}

export type Report = (entry: Entry, range: Range) => void;

type Source = Omit<Wording, 'cardId'>;

function roughTokens(source: Source): Token[] {
  return selectableWords(source).map((span) => ({ ...span, lemma: '', reading: '', pos: 'other' }));
}

function isInsideLatinWord(text: string, position: number): boolean {
  return position > 0 && /[a-z]{2}/i.test(text.slice(position - 1, position + 1));
}

function findInSource({ text, sourceSnippet: line }: Source): number {
  if (!line || !text) return -1;
  let at = line.indexOf(text);
  while (at >= 0 && (isInsideLatinWord(line, at) || isInsideLatinWord(line, at + text.length))) {
    at = line.indexOf(text, at + 1);
  }
  return at;
}

export function analyse(source: Source): Analysis {
  const { text, starts, ends } = normaliseWithOffsets(source.text);
  const hasTokens = source.tokens.length > 0;
  const words: Word[] = [];
  const wordIndexes = new Array<number>(text.length).fill(-1);
  let to = 0;
  for (const token of hasTokens ? source.tokens : roughTokens(source)) {
    while (to < text.length && starts[to]! < token.start) to++;
    const from = to;
    while (to < text.length && starts[to]! < token.end) wordIndexes[to++] = words.length;
    if (to === from) continue;
    const written = source.text.slice(token.start, token.end);
    const wordText = text.slice(from, to);
    const folded = (value: string): string =>
      value === written || value === wordText ? wordText : value && normalise(value);
    words.push({
      from,
      to,
      text: wordText,
      written,
      lemma: folded(token.lemma) || wordText,
      reading: folded(token.reading),
      pos: token.pos,
    });
  }
  const { lang, text: original, sourceSnippet } = source;
  return {
    lang,
    original,
    sourceSnippet,
    placeInSource: findInSource(source),
    text,
    starts,
    ends,
    hasTokens,
    words,
    wordIndexes,
  };
}

export function wordAt({ words, wordIndexes }: Analysis, position: number): Word | undefined {
  return words[wordIndexes[position] ?? -1];
}

/** The word just before or after another, unless punctuation parts them. */
export function neighbour(line: Analysis, word: Word, side: -1 | 1): Word | undefined {
  const edge = side < 0 ? word.from : word.to;
  return gapBefore(line, edge).trim() ? undefined : wordAt(line, side < 0 ? edge - 1 : edge);
}

/** The words that a range touches. */
export function wordsIn({ words, wordIndexes }: Analysis, { from, to }: Range): Word[] {
  const [first, last] = [wordIndexes[from]!, wordIndexes[to - 1]!];
  return first < 0 || last < 0 ? [] : words.slice(first, last + 1);
}

/** The spaces and punctuation that were dropped just before a position. */
export function gapBefore({ original, starts, ends }: Analysis, position: number): string {
  return original.slice(ends[position - 1] ?? 0, starts[position]);
}
