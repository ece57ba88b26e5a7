import assert from 'node:assert/strict';
import { test } from 'node:test';

import { type Lang, LANGS, partOfSpeechSchema } from '@lts/protocol';
import fc from 'fast-check';

import {
  countedReading,
  numberReading,
} from '../../src/engines/lexicon/languages/japanese/counters';
import { placeWords } from '../../src/engines/lexicon/languages/placeWords';
import type { Piece } from '../../src/engines/lexicon/languages/word';
import { TONES } from '../../src/engines/lexicon/notes/labels';
import { quantityAt } from '../../src/engines/lexicon/quantities';
import { rubyOf } from '../../src/engines/lexicon/ruby';
import { readTable } from '../../src/engines/lexicon/tsv';

const piece = (text: string, more: Partial<Piece> = {}): Piece => ({
  ...{ text, base: text, lemma: text, reading: '', pos: 'noun', detail: '' },
  ...more,
});
const table = (path: string) =>
  readTable<string>(new URL(`../../src/engines/lexicon/${path}.tsv`, import.meta.url));

test('a number and its counter change sound together', () => {
  const rows: [number, string, string][] = [
    [6, 'ほん', 'ろっぽん'],
    [3, 'ほん', 'さんぼん'],
    [4, 'ほん', 'よんほん'],
    [1, 'かい', 'いっかい'],
    [1, 'がつ', 'いちがつ'],
    [6, 'さつ', 'ろくさつ'],
    [4, 'じ', 'よじ'],
    [9, 'じ', 'くじ'],
    [3, 'ふん', 'さんぷん'],
    [20, 'さい', 'にじゅっさい'],
    [3800, 'えん', 'さんぜんはっぴゃくえん'],
    [10600, '', 'いちまんろっぴゃく'],
  ];
  for (const [value, counter, reading] of rows) {
    assert.equal(countedReading(numberReading(value), counter), reading);
  }
});

test('numbers are put in digits with their unit, and doubtful ones are left alone', () => {
  const rows: [Lang, string, Lang, string | undefined][] = [
    ['zh', '四十七 岁', 'en', '47 years old'],
    ['zh', '两 个 小时', 'ja', '2時間'],
    ['zh', '一百零五', 'en', '105'],
    ['zh', '二〇二七 年', 'en', 'year 2027'],
    ['zh', '18.4 亿', 'en', '1.84 billion'],
    ['ja', '3年', 'en', '3 years'],
    ['ja', '9月', 'en', 'September'],
    ['ja', '1人', 'en', '1 person'],
    ['en', 'twenty five thousand', 'zh', '2.5万'],
    ['en', 'twelfth', 'zh', '第12'],
    ['en', 'month', 'zh', undefined],
    ['zh', '三四', 'en', undefined],
    ['zh', '两千五', 'en', undefined],
  ];
  for (const [lang, text, reader, expected] of rows) {
    const words = placeWords(text, (folded) =>
      folded
        .split(' ')
        .map((word) => piece(word, { pos: /[岁个时]|^年/.test(word) ? 'noun' : 'number' })),
    );
    const found = quantityAt(words, 0, words.length, lang);
    assert.equal(found?.entry.senses[0]!.equivalents![reader][0], expected, text);
  }
});

test('furigana covers the kanji and leaves the kana', () => {
  const rows: [string, string, string][] = [
    ['間に合い', 'まにあい', '間=ま 合=あ'],
    ['お疲れ様', 'おつかれさま', '疲=つか 様=さま'],
    ['消しｺﾞﾑ', 'けしごむ', '消=け'],
    ['𠮷野', 'よしの', '𠮷野=よしの'],
    ['1人', 'ひとり', '1人=ひとり'],
    ['ビール', 'びーる', ''],
  ];
  for (const [text, reading, expected] of rows) {
    const words = placeWords(text, (folded) => [piece(folded, { reading })]);
    const ruby = rubyOf(words, text, 'ja').map((r) => `${text.slice(r.start, r.end)}=${r.reading}`);
    assert.equal(ruby.join(' '), expected);
  }
});

test('whatever a splitter does with the folded text, no word ends inside a character', () => {
  const graphemes = new Intl.Segmenter('und', { granularity: 'grapheme' });
  const odd = fc.constantFrom(
    'ｶﾞ',
    'か\u3099',
    '㈱',
    '…',
    '👨‍👩‍👧',
    '\ud83d',
    ' ',
    '\r\n',
    '´',
    '\u0301',
  );
  const texts = fc.string({ unit: fc.oneof(odd, fc.string({ unit: 'binary', maxLength: 1 })) });
  fc.assert(
    fc.property(texts, (text) => {
      const words = placeWords(text, (folded) =>
        [...folded.replaceAll(' ', '')].map((c) => piece(c)),
      );
      const characters = [...graphemes.segment(text)].filter(({ segment }) => /\S/.test(segment));
      assert.deepEqual(
        words.map(({ start, end }) => text.slice(start, end)),
        characters.map(({ segment }) => segment),
      );
    }),
    { seed: 11, numRuns: 500 },
  );
});

test('every row of the phrasebook and the grammar tables is whole, in each language', () => {
  const phrasebook = ['everydayWords', ...LANGS.map((lang) => `${lang}Phrases`)].flatMap((name) =>
    table(`phrasebook/${name}`),
  );
  const grammar = ['japanese', 'english', 'chinese'].flatMap((name) =>
    table(`languages/${name}/grammar`),
  );
  for (const row of phrasebook) partOfSpeechSchema.parse(row.pos);
  for (const row of [...phrasebook, ...grammar]) {
    const name = Object.values(row).join(' ');
    assert.match(row.en!, /[a-z]/i, name);
    assert.match(row.ja!, /[\p{sc=Han}ぁ-ー]/u, name);
    assert.match(row.zh!, /\p{sc=Han}/u, name);
    for (const label of `${row.usage ?? ''} ${row.tone ?? ''}`.split(' ').filter(Boolean)) {
      assert.ok(label in TONES, name);
    }
  }
});
