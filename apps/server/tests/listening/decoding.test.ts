import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Lang } from '@lts/protocol';
import fc from 'fast-check';

import { toSimplified } from '../../src/engines/speech/decoding/chineseScript';
import { evidenceOfChange, likelyLanguages } from '../../src/engines/speech/decoding/languages';
import { findReadings, type Search } from '../../src/engines/speech/decoding/search';
import { TokenNode } from '../../src/engines/speech/decoding/TokenTree';
import type { Vocabulary } from '../../src/engines/speech/decoding/Vocabulary';
import { HintFinder } from '../../src/engines/speech/hints/HintFinder';
import { preferHints } from '../../src/engines/speech/hints/preferHints';
import { loadSounds } from '../../src/engines/speech/hints/sounds';

const [END, TIME] = [5, 6];
const vocabulary = {
  endOfText: END,
  firstTimestamp: TIME,
  tokensFor: () => Int32Array.of(0, 1, 2, 3),
} as unknown as Vocabulary;

/** A decoder that gives the listed log-probabilities after a run of tokens, and -20 to the rest. */
function decoderOf(size: number, next: (tokens: number[]) => Record<number, number>) {
  const decoder = {
    runs: 0,
    async evaluate(leaves: TokenNode[]) {
      const fresh = leaves.flatMap((leaf) => leaf.path()).filter((node) => !node.logProbs);
      if (fresh.length > 0) decoder.runs += 1;
      for (const node of fresh) {
        const tokens = node.path().map(({ token }) => token);
        node.logProbs = Object.assign(new Float32Array(size).fill(-20), next(tokens.slice(1)));
      }
    },
  };
  return decoder;
}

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
    beamWidth: 3,
    ...given,
  };
  const [reading] = await findReadings(decoder, vocabulary, [search]);
  return { tokens: reading!.tokens, runs: decoder.runs };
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
  assert.deepEqual((await read(next, { beamWidth: 1 })).tokens, [0, END]);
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

const finder = new HintFinder(loadSounds());

/** Each letter is a token. Those of `text` are certain, and any other costs `surprise`. */
function withHints(lang: Lang, text: string, hints: string[], surprise: number) {
  const codesOf = (line: string) => Array.from(line, (letter) => letter.charCodeAt(0));
  const others = Object.fromEntries(codesOf(hints.join('')).map((code) => [code, -surprise]));
  const own = Object.fromEntries(codesOf(text).map((code) => [code, 0]));
  const tree = decoderOf(0x10000, () => ({ ...others, ...own }));
  const start = new TokenNode(0);
  const nodeOf = (line: string) => start.follow(...codesOf(line));
  return preferHints(text, finder.soundAlikes(text, lang, hints), { tree, nodeOf });
}

const HINTED: [Lang, heard: string, hints: string[], surprise: number, expected: string][] = [
  ['ja', '先に値回しをします', ['根回し'], 1, '先に根回しをします'],
  ['ja', 'キムラさんの農機です', ['「木村」', '納期。'], 0.3, '木村さんの納期です'],
  ['zh', '如下途所示', ['下图', '下图所'], 3, '如下图所示'],
  ['en', 'He sat down and whited.', ['waited!'], 2, 'He sat down and waited.'],
  ['en', 'Manner houses are old.', ['manor'], 1, 'Manor houses are old.'],
  // The audio speaks against the hint.
  ['ja', '公園に行きます', ['講演'], 3, '公園に行きます'],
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
