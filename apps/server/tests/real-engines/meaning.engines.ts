import assert from 'node:assert/strict';
import { test } from 'node:test';

import { loadMeaning } from '../../src/engines/meaning/loadMeaning';
import { prepareMeaning } from '../../src/engines/meaning/prepareMeaning';
import { similarity } from '../../src/engines/meaning/vectors';
import { readSettings } from '../../src/settings';

const meaning = await loadMeaning(await prepareMeaning(readSettings(process.env)));

test('a sentence lies nearer to its translations than to another sentence', async () => {
  const [english, japanese, chinese, other] = await meaning.embed([
    'The train is late.',
    '電車が遅れています。',
    '火车晚点了。',
    'This cake is delicious.',
  ]);
  assert.ok(similarity(english!, japanese!) > 0.8);
  assert.ok(similarity(english!, chinese!) > 0.8);
  assert.ok(similarity(english!, other!) < 0.3);
});

test('a text gets nearly the same unit vector alone as in a batch', async () => {
  const texts = [
    '',
    '<mask> Привет 🙂',
    'bank',
    '納期に間に合いません',
    'the bank of the river',
    '长'.repeat(5000),
  ];
  const together = await meaning.embed(texts);
  for (const [index, text] of texts.entries()) {
    const [alone] = await meaning.embed([text]);
    assert.ok(Math.abs(similarity(alone!, together[index]!) - 1) < 0.03, text.slice(0, 20));
  }
});

test('no texts give no vectors', async () => {
  assert.deepEqual(await meaning.embed([]), []);
});
