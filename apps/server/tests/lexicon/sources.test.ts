import assert from 'node:assert/strict';
import { test } from 'node:test';

import { glossKey } from '../../src/engines/lexicon/dictionary/glossKey';
import { parseCedict } from '../../src/engines/lexicon/dictionary/sources/cedict';
import { parseEdict } from '../../src/engines/lexicon/dictionary/sources/edict';

const edict = (...lines: string[]) => parseEdict(['header', ...lines].join('\n'), () => 0);
const cedict = (rows: unknown[], counts = '') =>
  parseCedict(`export default ${JSON.stringify({ all: rows })}`, counts, () => undefined);

test('an EDICT line gives its senses, each with its own class and labels', () => {
  const [entry] = edict(
    '甲 [こう] /(n,vs) (1) first/(the) shell/(adv) (2) (col) very (lit: hard)/(P)/',
  );
  assert.deepEqual(entry!.senses, [
    { glosses: ['first', '(the) shell'], pos: ['noun', 'verb'], usage: [] },
    { glosses: ['very'], pos: ['adverb'], usage: ['casual'] },
  ]);
  assert.equal(entry!.literal, 'hard');
  assert.equal(entry!.wordClass, 'vs');
});

test('spellings of one word are one entry, and words that only sound alike are not', () => {
  const entries = edict(
    '打合せ [うちあわせ] /(n) meeting/',
    '打ち合わせ [うちあわせ] /(n) meeting/(P)/',
    '箸 [はし] /(n) chopsticks/',
    '橋 [はし] /(n) bridge/',
    '珈琲 [コーヒー] /(ateji) (n) (uk) coffee (eng: coffee)/',
  );
  assert.deepEqual(
    entries.map(({ headword }) => headword),
    ['打ち合わせ', '箸', '橋', 'コーヒー'],
  );
  assert.ok(entries[0]!.spellings.includes('打合せ'));
  assert.deepEqual(entries[3]!.senses[0]!.glosses, ['coffee']);
});

test('a CC-CEDICT idiom has its literal sense set apart from its meanings', () => {
  const meanings = ['lit. to feed a stone (idiom); fig. to waste effort', 'to fuss'];
  const [entry] = cedict([['餵石', '喂石', 'wei4 shi2', meanings]]);
  assert.equal(entry!.literal, 'to feed a stone');
  assert.deepEqual(
    entry!.senses.map(({ glosses, usage }) => [glosses, usage]),
    [
      [['to waste effort'], ['idiom']],
      [['to fuss'], ['idiom']],
    ],
  );
});

test('CC-CEDICT pointers take the senses of their target, and are never senses themselves', () => {
  const entries = cedict(
    [
      ['女', '女', 'nu:3', ['woman', 'CL:個|个[ge4]']],
      ['一點', '一点', 'yi1 dian3', 'a bit'],
      ['一點兒', '一点儿', 'yi1 dian3 r5', 'erhua variant of 一點|一点[yi1 dian3]'],
      ['嘚', '嘚', 'de1', 'used in 嘚瑟[de4 se5]'],
    ],
    '张三丰 40 nr\n很漂亮 9 a',
  );
  assert.deepEqual(
    entries.map(({ headword, reading, senses }) => [
      headword,
      reading,
      senses.map((s) => s.glosses),
    ]),
    [
      ['女', 'nǚ', [['woman']]],
      ['一点', 'yī diǎn', [['a bit']]],
      ['一点儿', 'yī diǎn r', [['a bit']]],
      ['张三丰', '', []],
    ],
  );
});

test('glosses that say the same have one key, and others do not', () => {
  const rows: [string, string, boolean][] = [
    ['to stand sb up', 'stand up', true],
    ["to make up one's mind", 'make up my mind', true],
    ['(of a horse) to be fast', 'fast', true],
    ['a follow-up', 'Follow up', true],
    ['something', 'someone', false],
    ['not good', 'good', false],
    ['tomato', 'mato', false],
  ];
  for (const [a, b, isSame] of rows)
    assert.equal(glossKey(a) === glossKey(b), isSame, `${a}, ${b}`);
});
