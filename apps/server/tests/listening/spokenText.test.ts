import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import type { Transcript } from '../../src/engines/speech/recogniser';
import { spokenText } from '../../src/stream/listening/spokenText';

const heard = (given: Partial<Transcript>): Transcript => ({
  lang: 'ja',
  text: 'はい',
  tokens: [],
  confidence: -0.2,
  noSpeech: 0.02,
  isRunaway: false,
  ...given,
});

test('a loop is never shown, though the words before it are', () => {
  const loop = '确认一下'.repeat(40);
  assert.equal(spokenText(heard({ lang: 'zh', text: loop }), 3000, 1), null);
  assert.equal(
    spokenText(heard({ lang: 'zh', text: `明天开会，${loop}确` }), 3000, 1),
    '明天开会，',
  );
  assert.equal(
    spokenText(heard({ lang: 'en', text: `Well. ${'Thank you. '.repeat(12)}` }), 1000, 1),
    'Well',
  );
});

test('a loop that was stopped early is dropped as well', () => {
  assert.equal(spokenText(heard({ text: '確認確認確認', isRunaway: true }), 3000, 1), null);
});

test('a real repetition is kept', () => {
  assert.equal(spokenText(heard({ text: 'そうそうそう' }), 450, 1), 'そうそうそう');
  assert.equal(spokenText(heard({ lang: 'zh', text: '对对对对对' }), 600, 1), '对对对对对');
  assert.equal(
    spokenText(heard({ lang: 'en', text: 'No, no, no, no.' }), 800, 1),
    'No, no, no, no.',
  );
});

test('any text that could be said in the time is kept whole', () => {
  const texts = fc.string({ unit: fc.constantFrom('そ', 'う', 'ね', '、'), maxLength: 60 });
  fc.assert(
    fc.property(texts, (rest) => {
      const text = `あ${rest}`;
      return spokenText(heard({ text }), text.length * 100, 1) === text;
    }),
    { seed: 1 },
  );
});

const WITNESSED: [
  what: string,
  certainty: number,
  noSpeech: number,
  confidence: number,
  isKept: boolean,
][] = [
  ['a crying baby', 0.58, 0.18, -0.84, false],
  ['jazz', 0.75, 0.87, -1.55, false],
  ['a stock phrase over music', 0.75, 0.8, -0.4, false],
  ['one clear syllable', 0.99, 0.52, -0.42, true],
  ['a quiet word', 0.75, 0.21, -0.28, true],
  ['hard words in a noisy room', 0.85, 0.11, -1.16, true],
];
for (const [what, certainty, noSpeech, confidence, isKept] of WITNESSED) {
  test(`${what} gives ${isKept ? 'a' : 'no'} line`, () => {
    assert.equal(spokenText(heard({ noSpeech, confidence }), 800, certainty) !== null, isKept);
  });
}

test('punctuation alone is no line', () => {
  assert.equal(spokenText(heard({ text: '…。' }), 800, 1), null);
});
