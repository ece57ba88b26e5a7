import assert from 'node:assert/strict';
import { test } from 'node:test';

import { truestWording } from '../../src/stream/truestWording';

const HEARD = 'わかりました。明日送ります。';
const [SHORT, WHOLE] = ['I see.', 'I see. I will send it tomorrow.'];
const meaning = {
  embed: async (texts: string[]) =>
    texts.map((text) => (text === SHORT ? Float32Array.of(0.8, 0.6) : Float32Array.of(1, 0))),
};
const wordings = (logProb: number) => [
  { text: SHORT, logProb: -1 },
  { text: SHORT, logProb: -1.5 },
  { text: WHOLE, logProb },
];

test('a wording that keeps more of the meaning wins, unless it is far less likely', async () => {
  assert.equal(await truestWording(HEARD, wordings(-3), meaning), WHOLE);
  assert.equal(await truestWording(HEARD, wordings(-9), meaning), SHORT);
});

test('with the meaning model down or stuck, the likeliest wording stands', async () => {
  for (const embed of [
    () => Promise.reject(new Error('Down.')),
    () => new Promise<never>(() => {}),
  ])
    assert.equal(await truestWording(HEARD, wordings(-3), { embed }), SHORT);
});
