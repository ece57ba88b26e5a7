import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Lang } from '@lts/protocol';
import fc from 'fast-check';

import type { Search } from '../../src/engines/speech/decoding/beam';
import { toSimplified } from '../../src/engines/speech/decoding/chineseScript';
import { evidenceOfChange, likelyLanguages } from '../../src/engines/speech/decoding/languages';
import { findReadings } from '../../src/engines/speech/decoding/search';
import { TokenNode } from '../../src/engines/speech/decoding/TokenTree';
import type { Vocabulary } from '../../src/engines/speech/decoding/Vocabulary';
import { decoderOf } from './decoderOf';

const [END, TIME] = [5, 6];
const vocabulary = {
  endOfText: END,
  firstTimestamp: TIME,
  tokensFor: () => Int32Array.of(0, 1, 2, 3),
} as unknown as Vocabulary;

async function read(
  next: (tokens: number[]) => Record<number, number>,
  given: Partial<Search> = {},
) {
  const decoder = decoderOf(TIME + 200, next);
  const search: Search = {
    start: new TokenNode(TIME),
    script: 'ja',
    lastFrame: 150,
    maxTokens: 30,
    beam: { width: 3, margin: 2 },
    ...given,
  };
  const [readings] = await findReadings(decoder, vocabulary, [search]);
  const all = readings!.map(({ tokens }) => tokens);
  return { tokens: all[0], all, runs: decoder.runs };
}

const saying = (line: number[]) => (tokens: number[]) => ({ [line[tokens.length] ?? END]: -0.1 });

test('a line ends at the timestamp near the end of the speech, not at an earlier one', async () => {
  const line = [1, TIME + 50, TIME + 60, 2, TIME + 140];
  assert.deepEqual((await read(saying([...line, TIME + 140, 1, 2]))).tokens, line);
});

test('a loop ends at the limit, and a token outside the script is never written', async () => {
  assert.deepEqual((await read(() => ({ 4: -0.1, 2: -3 }))).tokens, Array(30).fill(2));
});

test('the beam recovers from a first token that leads nowhere', async () => {
  const next = ([first]: number[]): Record<number, number> =>
    first === undefined ? { 0: -0.5, 1: -1 } : { [END]: first === 0 ? -3 : -0.1 };
  assert.deepEqual((await read(next)).tokens, [1, END]);
  assert.deepEqual((await read(next, { beam: { width: 1, margin: 0 } })).tokens, [0, END]);
});

test('runners-up within the margin are read to their ends when all are wanted', async () => {
  const next = (tokens: number[]): Record<number, number> =>
    tokens.length === 0
      ? { 0: -0.5, 1: -1, 3: -6 }
      : saying(tokens[0] === 1 ? [1, 2, 2] : [])(tokens);
  const { all } = await read(next, { beam: { width: 3, margin: 4, wantsAll: true } });
  assert.deepEqual(all, [
    [0, END],
    [1, 2, 2, END],
  ]);
});

test('readings that differ only in their past do not crowd out a later choice', async () => {
  const steps: Record<number, number>[] = [
    { 0: -0.6, 1: -0.7 },
    { 2: 0 },
    { 3: 0 },
    { 0: -0.5, 1: -1 },
  ];
  const next = (tokens: number[]) => steps[tokens.length] ?? { [END]: tokens.at(-1) ? -0.1 : -3 };
  const { tokens } = await read(next, { beam: { width: 2, margin: 3 } });
  assert.deepEqual(tokens, [0, 2, 3, 1, END]);
});

test('a word said four times is kept, though stopping looked likelier on the way', async () => {
  const steps: Record<number, number>[] = [{ 1: 0 }, { 1: 0 }, { 1: -1, 2: -0.5 }, { 1: 0 }];
  const next = (tokens: number[]) =>
    tokens.includes(2) ? { [END]: -4 } : (steps[tokens.length] ?? { [END]: 0 });
  assert.deepEqual((await read(next)).tokens, [1, 1, 1, 1, END]);
});

test('a translation is not cut short because its later words are unsure', async () => {
  const next = (tokens: number[]) => (tokens.length < 8 ? { 1: -1, [END]: -2 } : { [END]: 0 });
  const { all } = await read(next, { beam: { width: 4, margin: 5, wantsAll: true } });
  assert.deepEqual(all, [[...Array(8).fill(1), END]]);
});

test('a draft never changes the reading, and a right one saves runs', async () => {
  const words = fc.array(fc.nat(3), { minLength: 1, maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(words, words, async (line, draft) => {
      assert.deepEqual((await read(saying(line), { draft })).tokens, [...line, END]);
      assert.equal((await read(saying(line), { draft: line })).runs, 1);
    }),
    { seed: 1 },
  );
});

const odds = (ja: number, en: number, zh: number) => (lang: Lang) => ({ ja, en, zh })[lang];

test('a close call reads two languages, and only ever chosen ones', () => {
  assert.deepEqual(likelyLanguages(['ja', 'en', 'zh'], odds(-0.1, -6, -7)), ['ja']);
  assert.deepEqual(likelyLanguages(['zh', 'en'], odds(-0.1, -2.4, -2.5)), ['en', 'zh']);
  assert.deepEqual(likelyLanguages(['zh'], odds(-0.1, -2, -9)), ['zh']);
});

test('a line is split at a clear change of language, but not at an accent', () => {
  const changes = (after: ReturnType<typeof odds>) =>
    evidenceOfChange(['ja', 'en'], odds(-0.3, -7, -5), after) > 0;
  assert.ok(changes(odds(-5.8, -0.4, -8)));
  assert.ok(!changes(odds(-1.9, -0.4, -8)));
  assert.ok(!changes(odds(-0.2, -9, -7)));
});

test('Chinese comes out simplified, and simplified text is left alone', () => {
  assert.equal(toSimplified('他看著我說這裡沒什麼'), '他看着我说这里没什么');
  assert.equal(toSimplified('为什么这么著名'), '为什么这么著名');
});
