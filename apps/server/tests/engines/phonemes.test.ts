import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Lang, PartOfSpeech } from '@lts/protocol';
import fc from 'fast-check';

import { chinesePhonemes } from '../../src/engines/voice/phonemes/chinese';
import { englishPhonemes } from '../../src/engines/voice/phonemes/english';
import { japanesePhonemes } from '../../src/engines/voice/phonemes/japanese';
import { withNumbersInWords } from '../../src/engines/voice/phonemes/numbers';
import { phonemesOf } from '../../src/engines/voice/phonemes/phonemesOf';

test('Japanese is spoken as it sounds, not as it is spelled', () => {
  const rows: [reading: string, pos: PartOfSpeech, sounds: string, lemma?: string][] = [
    ['とうきょう', 'name', 'toːkʲoː'],
    ['せんせい', 'noun', 'seɴseː'],
    ['おもう', 'verb', 'omoɯ', '思う'],
    ['は', 'particle', 'βa'],
    ['は', 'noun', 'ha'],
    ['へ', 'particle', 'e'],
    ['こんにちは', 'interjection', 'koɲɲiʨiβa'],
    ['しゅっちょう', 'noun', 'ɕɨʔʨoː'],
    ['さんぽ', 'noun', 'sampo'],
    ['ぱーてぃー', 'noun', 'paːtʲiː'],
    ['うぇぶ', 'noun', 'βebɯ'],
    ['つづく', 'verb', 'ʦɨzɨkɯ'],
  ];
  for (const [reading, pos, sounds, lemma = reading] of rows) {
    assert.equal(japanesePhonemes({ start: 0, end: 1, lemma, reading, pos }), sounds);
  }
});

test('pinyin keeps its tones and loses its spelling conventions', () => {
  const rows = {
    'nǐ hǎo': 'ni↓xau↓',
    'zhōng guó': 'ꭧʊ→ŋkwo↗',
    'xué sheng': 'ɕɥe↗ʂəŋ',
    'lǜ sè': 'ly↘sɤ↘',
    'yī yuàn': 'i→ɥɛ↘n',
    'wèi zhi': 'wei↘ꭧɨ',
    'yǒu wǔ': 'jou↓u↓',
    'qù nǎ r': 'ʨʰy↘na↓ɚ',
  };
  for (const [pinyin, sounds] of Object.entries(rows))
    assert.equal(chinesePhonemes(pinyin), sounds);
});

test('English follows the part of speech, and reads words that the dictionary lacks', () => {
  assert.equal(englishPhonemes('record', 'noun'), 'ɹˈɛkəɹd');
  assert.equal(englishPhonemes('record', 'verb'), 'ɹəkˈɔɹd');
  assert.equal(englishPhonemes('live', 'verb'), 'lˈɪv');
  assert.equal(englishPhonemes('water'), 'wˈɔɾəɹ');
  assert.equal(englishPhonemes('KPI'), 'kˈApˈiˈI');
  assert.equal(englishPhonemes('upskilling'), 'ˈʌpskˌɪlɪŋ');
  assert.equal(englishPhonemes('constructor'), 'kənstɹˈʌktəɹ');
});

test('any English word gets sounds that the model knows', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Za-z]{1,20}('[a-z]{1,2})?$/), (word) => {
      assert.match(englishPhonemes(word), /^[AIOWYbdfhijklmnpstuvwzðŋɑɔəɛɜɡɪɹʃʊʌʒʤʧˈˌθæɾ]+$/u);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('numerals become words', () => {
  const rows: [Lang, string, string][] = [
    ['ja', '3人で12,100円', '三人で一万二千百円'],
    ['ja', '2.5%', '二点五パーセント'],
    ['zh', '2027年', '二零二七年'],
    ['zh', '2015块和110块', '两千零一十五块和一百一十块'],
    ['zh', '15%', '百分之十五'],
    ['zh', '010', '零一零'],
    ['en', 'the 21st of 1999', 'the twenty-first of nineteen ninety-nine'],
    ['en', '$1,000', 'one thousand dollars'],
  ];
  for (const [lang, text, words] of rows) {
    assert.equal(withNumbersInWords(text, lang).replace(/ +/g, ' ').trim(), words);
  }
});

test('no numeral is left, however long', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[\d.,%$]{1,80}$/),
      fc.constantFrom<Lang>('ja', 'en', 'zh'),
      (text, lang) => assert.doesNotMatch(withNumbersInWords(text, lang), /\d|undefined/),
    ),
    { seed: 1 },
  );
});

test('a phrase ends in a closing mark, and one in another script has no sounds', () => {
  assert.equal(phonemesOf({ text: 'café, please', lang: 'en', tokens: [] }), 'kəfˈA, plˈiz.');
  assert.equal(phonemesOf({ text: 'Привет!', lang: 'en', tokens: [] }), '');
});
