import fc from 'fast-check';

import { normalise, normaliseWithOffsets } from '@/domain/text/normalise';

test.each([
  ['No worries!', 'noworries'],
  ['follow-up', 'followup'],
  ['I’m ＯＫ', 'imok'],
  ['ｽｹｼﾞｭｰﾙ', 'すけじゅーる'],
  ['おかけ\u3099さまて\u3099', 'おかげさまで'],
  ['～かも、〜かも', 'かもかも'],
  ['ケース・バイ・ケース', 'けーすばいけーす'],
  ['㈱時々', '株時々'],
  ['葛\u{E0100}飾\u200B区', '葛飾区'],
  ['C++', 'c++'],
  ['?! …', ''],
])('%s is %s', (text, expected) => {
  expect(normalise(text)).toBe(expected);
});

test('each unit of the result points back at the character that gave it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (original) => {
      const { text, starts, ends } = normaliseWithOffsets(original);
      expect(text).toBe(normalise(original));
      expect(starts).toHaveLength(text.length);
      starts.forEach((start, at) =>
        expect(normalise(original.slice(start, ends[at]))).toContain(text[at]),
      );
    }),
    { seed: 12 },
  );
});
