import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chrF } from '../../../../bench/speech/chrf';
import { errorPercent } from '../../../../bench/speech/errorRate';

test('script, numerals, case and punctuation are no errors', () => {
  assert.equal(errorPercent([{ lang: 'zh', said: '他買了三十本書。', heard: '他买了30本书' }]), 0);
  assert.equal(errorPercent([{ lang: 'en', said: 'I’ve two cats.', heard: "i've 2 cats" }]), 0);
});

test('errors count words in English and characters elsewhere', () => {
  assert.equal(errorPercent([{ lang: 'en', said: 'a b c d', heard: 'a xyz c d e' }]), 50);
  assert.equal(errorPercent([{ lang: 'ja', said: '今日は暑い', heard: '今日は熱い' }]), 20);
});

test('chrF runs from 0 to 100, and weighs what is missing above what is extra', () => {
  const score = (output: string, reference: string) => chrF([{ output, reference }]);
  assert.deepEqual(
    [score('', 'Good morning'), Math.round(score('Good morning', 'Good morning'))],
    [0, 100],
  );
  assert.ok(
    score('Good morning to you', 'Good morning') > score('Good morning', 'Good morning to you'),
  );
});
