import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Lang } from '@lts/protocol';
import fc from 'fast-check';

import { roughSyllables } from '../../src/engines/lexicon/languages/chinese/roughSyllables';
import { TokenNode } from '../../src/engines/speech/decoding/TokenTree';
import {
  type ChineseWords,
  dictionaryWordsLike,
} from '../../src/engines/speech/soundAlikes/dictionaryWords';
import { HintFinder } from '../../src/engines/speech/soundAlikes/HintFinder';
import { loadSounds } from '../../src/engines/speech/soundAlikes/sounds';
import { Speller } from '../../src/engines/speech/soundAlikes/Speller';
import { decoderOf } from './decoderOf';

const entries = Object.entries({ 氧化物: 0.5, 现象: 0.8, 过度: 0.7, 过渡: 0.75 }).map(
  ([headword, commonness]) => ({
    headword,
    commonness,
    reading: '',
    senses: [{ glosses: [], pos: [], usage: [] }],
  }),
);
const dictionary: ChineseWords = {
  find: (_, spelling) => entries.filter(({ headword }) => headword === spelling),
  hasPrefix: (_, prefix) => entries.some(({ headword }) => headword.startsWith(prefix)),
  soundingLike: (syllables) =>
    entries.filter(({ headword }) => roughSyllables(headword).join() === syllables.join()),
};
const finder = new HintFinder(loadSounds());

/** Each letter is a token. Those of `text` are certain, and any other costs `surprise`. */
function withHints(lang: Lang, text: string, hints: string[], surprise: number) {
  const codesOf = (line: string) => Array.from(line, (letter) => letter.charCodeAt(0));
  const others = Object.fromEntries(
    codesOf(`${hints.join('')}氧现現象渡`).map((code) => [code, -surprise]),
  );
  const own = Object.fromEntries(codesOf(text).map((code) => [code, 0]));
  const tree = decoderOf(0x10000, () => ({ ...others, ...own }));
  const start = new TokenNode(0);
  const nodeOf = (line: string) => start.follow(...codesOf(line));
  const sent = hints.map((hint) => ({ lang, text: hint }));
  return new Speller(finder, dictionary).respell(text, lang, sent, { tree, nodeOf });
}

const HINTED: [Lang, heard: string, hints: string[], surprise: number, expected: string][] = [
  ['ja', '先に値回しをします', ['根回し'], 1, '先に根回しをします'],
  ['ja', 'キムラさんの農機です', ['「木村」', '納期。'], 0.3, '木村さんの納期です'],
  ['zh', '如下途所示', ['下图', '下图所'], 3, '如下图所示'],
  ['en', 'He sat down and whited.', ['waited!'], 2, 'He sat down and waited.'],
  ['en', 'Manner houses are old.', ['manor'], 1, 'Manor houses are old.'],
  // The audio speaks against the hint.
  ['ja', '公園に行きます', ['講演'], 3, '公園に行きます'],
  ['zh', '他是通县人', ['现任'], 2, '他是通县人'],
  // However little the decoder would mind, nothing here sounds like a hint.
  ['ja', '今日は暑い', ['根回し', '納期', '見積もり'], 0, '今日は暑い'],
  ['en', 'It is hot today.', ['deadline', '', '!!!', '🙂'], 0, 'It is hot today.'],
];
for (const [lang, text, hints, surprise, expected] of HINTED) {
  test(`${text} with ${hints.join(', ')} reads ${expected}`, async () => {
    assert.equal(await withHints(lang, text, hints, surprise), expected);
  });
}

test('any hint at all can only replace a part of the line', () => {
  const anyText = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'会議にいく a图下'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    ),
  });
  fc.assert(
    fc.property(
      fc.constantFrom<Lang>('ja', 'en', 'zh'),
      anyText,
      fc.array(anyText),
      (lang, text, hints) =>
        finder
          .soundAlikes(text, lang, hints)
          .every(
            ({ start, end, phrase, allowance }) =>
              start >= 0 &&
              start < end &&
              end <= text.length &&
              phrase !== '' &&
              allowance >= -1e-9,
          ),
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('hanzi that make no word give way to a word of that sound, in the script of the line', async () => {
  assert.equal(await withHints('zh', '𠮷，养化物的先想', [], 1), '𠮷，氧化物的现象');
  assert.equal(await withHints('zh', '這種先想', [], 1), '這種現象');
});

test('a real word stays, and so do hanzi that the audio insists on', async () => {
  assert.equal(await withHints('zh', '不要过度', [], 0), '不要过度');
  assert.equal(await withHints('zh', '你先想一下', [], 12), '你先想一下');
});

test('a dictionary word only ever replaces hanzi of its own sound', () => {
  const line = fc.string({
    unit: fc.constantFrom('先想', '养化物', '過', '度', '𠮷', '🙂', 'a', '，'),
  });
  const keepsSounds = (text: string) =>
    dictionaryWordsLike(text, dictionary).every(
      ({ start, end, phrase }) =>
        roughSyllables(text.slice(start, end)).join() === roughSyllables(phrase).join(),
    );
  fc.assert(fc.property(line, keepsSounds), { seed: 1 });
});
