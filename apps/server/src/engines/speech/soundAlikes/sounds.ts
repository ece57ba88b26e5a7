import type { Lang, Span } from '@lts/protocol';

import { roughSyllables } from '../../lexicon/languages/chinese/roughSyllables';
import { loadMorphemeSplitter } from '../../lexicon/languages/japanese/morphemes';

/** A stretch of text with a rough spelling of its sound, in which like sounds look alike. */
export interface Sounded extends Span {
  sound: string;
}

/** The smallest pieces of a text that a hint may replace. Punctuation has none. */
export type SoundsOf = (text: string, lang: Lang) => Sounded[];

type Respelling = [pattern: RegExp, replacement: string];

const ENGLISH: Respelling[] = [
  [/gh|(?<=w)h|(?<=..)e$|['’]/g, ''],
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/[aeiouy]+/g, 'a'],
  [/(.)\1+/g, '$1'],
];

const respelt = (word: string): string =>
  ENGLISH.reduce((spelling, rule) => spelling.replace(...rule), word.toLowerCase());

function soundsOfMatches(
  text: string,
  pattern: RegExp,
  soundOf: (piece: string, at: number) => string,
): Sounded[] {
  return Array.from(text.matchAll(pattern), ({ 0: piece, index }) => ({
    start: index,
    end: index + piece.length,
    sound: soundOf(piece, index),
  }));
}

function english(text: string): Sounded[] {
  return soundsOfMatches(text, /[\p{L}\p{N}]+(?:['’]\p{L}+)*/gu, respelt);
}

function chinese(text: string): Sounded[] {
  const syllables = roughSyllables(text);
  return soundsOfMatches(
    text,
    /[\p{L}\p{N}]/gu,
    (letter, at) => syllables[[...text.slice(0, at)].length] ?? letter,
  );
}

export function loadSounds(): SoundsOf {
  const splitMorphemes = loadMorphemeSplitter();
  const japanese = (text: string): Sounded[] => {
    let searchFrom = 0;
    return splitMorphemes(text).flatMap(({ text: surface, reading, pos }) => {
      const start = text.indexOf(surface, searchFrom);
      searchFrom = start + surface.length;
      if (pos === 'punctuation') return [];
      // A misheard word is often split wrongly, so kana may be replaced one by one.
      const isKana = reading.length === surface.length && !/\p{Script=Han}/u.test(surface);
      const pieces = isKana
        ? [...reading].map((sound, at) => ({ start: start + at, end: start + at + 1, sound }))
        : [{ start, end: searchFrom, sound: reading || surface.toLowerCase() }];
      return pieces.map((piece) => ({ ...piece, sound: piece.sound.normalize('NFD') }));
    });
  };
  return (text, lang) => ({ en: english, ja: japanese, zh: chinese })[lang](text);
}
