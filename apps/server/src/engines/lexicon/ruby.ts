import type { Lang, Ruby } from '@lts/protocol';

import { hasKanji, toHiragana } from './languages/japanese/kana';
import type { Word } from './languages/word';

const graphemes = new Intl.Segmenter('und', { granularity: 'grapheme' });
/** Digits belong to the run, since 1人 is ひとり as a whole. */
const KANJI_RUN = /([\p{sc=Han}\dヶ]+)/u;

/** Where each of a word's characters starts in the line, and where the last one ends. */
function offsetsOf(word: Word, line: string): number[] {
  const characters = graphemes.segment(line.slice(word.start, word.end));
  return [...Array.from(characters, ({ index }) => word.start + index), word.end];
}

/** The word's own kana show which part of its reading belongs to each run of kanji. */
function furigana(word: Word, offsets: number[]): Ruby[] {
  const stretches = word.text.split(KANJI_RUN);
  const pattern = stretches.map((stretch, at) =>
    at % 2 === 1 ? '(.+?)' : toHiragana(stretch).replace(/[^ぁ-ー]/gu, '.?'),
  );
  const readings = new RegExp(`^${pattern.join('')}$`).exec(word.reading)?.slice(1);
  if (!readings) return [{ start: word.start, end: word.end, reading: word.reading }];
  let character = 0;
  return stretches.flatMap((stretch, at) => {
    const start = offsets[character]!;
    character += [...stretch].length;
    return at % 2 === 1 ? [{ start, end: offsets[character]!, reading: readings.shift()! }] : [];
  });
}

function pinyin(word: Word, offsets: number[]): Ruby[] {
  return word.reading
    .split(' ')
    .slice(0, offsets.length - 1)
    .map((reading, at) => ({ start: offsets[at]!, end: offsets[at + 1]!, reading }))
    .filter(({ reading }) => reading !== '?');
}

/** Hiragana over each word's runs of kanji, or pinyin over each hanzi. */
export function rubyOf(words: Word[], line: string, lang: Lang): Ruby[] {
  return words
    .filter((word) => word.reading && hasKanji(word.text))
    .flatMap((word) => (lang === 'ja' ? furigana : pinyin)(word, offsetsOf(word, line)));
}
