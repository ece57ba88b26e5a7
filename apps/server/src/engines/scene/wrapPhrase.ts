import type { Lang } from '@lts/protocol';

import { LETTERING_ROOM } from './layout';

export const LINE_HEIGHT = 1.18;
const LARGEST_SIZE = 54;
/** Smaller than this, the bubble widens over the corners instead. */
const LEAST_USUAL_SIZE = 32;

const CANNOT_START_A_LINE =
  /^[\p{Pe}\p{Pf}\p{Po}\p{Pd}\sーぁぃぅぇぉっゃゅょァィゥェォッャュョ々]/u;
const CANNOT_END_A_LINE = /[\p{Ps}\p{Pi}]$/u;

export interface WrappedPhrase {
  lines: string[];
  /** Of the letters, in pixels. */
  size: number;
  width: number;
  height: number;
}

/** A text's width at size 1. */
export type Measure = (text: string) => number;

/** The runs that should stay on one line. */
function wordsOf(phrase: string, lang: Lang): string[] {
  const words: string[] = [];
  for (const { segment } of new Intl.Segmenter(lang, { granularity: 'word' }).segment(phrase)) {
    const last = words.at(-1);
    if (last && (CANNOT_START_A_LINE.test(segment) || CANNOT_END_A_LINE.test(last))) {
      words[words.length - 1] += segment;
    } else words.push(segment);
  }
  return words;
}

function fillLines(words: string[], room: number, measure: Measure): string[] {
  const lines = [''];
  for (const part of words.flatMap((word) => (measure(word.trim()) > room ? [...word] : [word]))) {
    const last = lines.at(-1)!;
    if (last && measure((last + part).trim()) > room) lines.push(part);
    else lines[lines.length - 1] += part;
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

/** Breaks a phrase into even lines, at the largest size that fits a bubble. */
export function wrapPhrase(phrase: string, lang: Lang, measureText: Measure): WrappedPhrase {
  // Many sizes are tried, so each letter is measured only once.
  const widths = new Map([...` ${phrase}`].map((letter) => [letter, measureText(letter)]));
  const measure: Measure = (text) => [...text].reduce((sum, each) => sum + widths.get(each)!, 0);
  const words = wordsOf(phrase.replace(/\s+/g, ' ').trim(), lang);
  const longestWord = Math.max(0, ...words.map((word) => measure(word.trim())));

  const wrap = (size: number, width: number): WrappedPhrase | undefined => {
    let room = width / size;
    const count = fillLines(words, room, measure).length;
    const height = count * size * LINE_HEIGHT;
    if (height > LETTERING_ROOM.height) return undefined;
    const evens = (to: number): boolean =>
      to >= longestWord && fillLines(words, to, measure).length === count;
    while (count > 1 && evens(room - 0.5)) room -= 0.5;
    const lines = fillLines(words, room, measure);
    return { lines, size, width: size * Math.max(0, ...lines.map(measure)), height };
  };

  const { usualWidth, width } = LETTERING_ROOM;
  for (let size = LARGEST_SIZE; size >= LEAST_USUAL_SIZE; size -= 2) {
    const wrapped = longestWord * size <= usualWidth && wrap(size, usualWidth);
    if (wrapped) return wrapped;
  }
  for (let size = LEAST_USUAL_SIZE + 4; ; size -= 1) {
    const wrapped = wrap(size, width);
    if (wrapped) return wrapped;
  }
}
