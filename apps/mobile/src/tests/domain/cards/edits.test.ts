import fc from 'fast-check';

import { editedCard } from '@/domain/cards/edits';
import { readingOf, rubyFromTokens, rubyFromTyped, rubyPieces } from '@/domain/cards/reading';
import { aCard } from '@/tests/support/samples';

test.each([
  ['ja', '間に合う', 'まにあう', '間(ま)に合(あ)う'],
  ['ja', '二人', 'フタリ', '二人(ふたり)'],
  ['ja', '六本', 'ﾛｯﾎﾟﾝ', '六本(ろっぽん)'],
  ['ja', 'お疲れ様でした', 'おつかれさま でした。', 'お疲(つか)れ様(さま)でした'],
  ['ja', '可愛い', 'かわいい', '可愛(かわい)い'],
  ['ja', '間に合う', 'maniau', '間に合う(maniau)'],
  ['zh', '我还没还钱', 'wǒ hái méi huán qián', '我(wǒ)还(hái)没(méi)还(huán)钱(qián)'],
  ['zh', '还钱', 'huánqián', '还钱(huánqián)'],
] as const)('a typed reading is placed over %s %s: %s', (lang, phrase, typed, drawn) => {
  const pieces = rubyPieces(phrase, rubyFromTyped(phrase, lang, typed));
  expect(pieces.map(({ text, reading }) => text + (reading && `(${reading})`)).join('')).toBe(
    drawn,
  );
});

test('ruby never changes the phrase, and a kana reading is kept whole', () => {
  const textOf = (...units: string[]) =>
    fc.string({ unit: fc.constantFrom(...units), minLength: 1 });
  fc.assert(
    fc.property(textOf('間', '合', 'に', 'う'), textOf('ま', 'に', 'あ', 'う'), (phrase, typed) => {
      const ruby = rubyFromTyped(phrase, 'ja', typed);
      expect(
        rubyPieces(phrase, ruby)
          .map(({ text }) => text)
          .join(''),
      ).toBe(phrase);
      expect(readingOf(phrase, 'ja', ruby)).toBe(typed);
    }),
    { seed: 13, numRuns: 500 },
  );
});

test('a line’s tokens give ruby for the words that they can read', () => {
  const token = (start: number, end: number, reading: string) =>
    ({ start, end, reading, lemma: '', pos: 'noun' }) as const;
  const tokens = [token(0, 1, ''), token(1, 2, 'に'), token(2, 5, 'ねまわし')];
  expect(rubyFromTokens('彁に根回し', 'ja', tokens)).toEqual([
    { start: 2, end: 4, reading: 'ねまわ' },
  ]);
  expect(rubyFromTokens('彁钱', 'zh', [token(0, 1, '?'), token(1, 2, 'qián')])).toEqual([
    { start: 1, end: 2, reading: 'qián' },
  ]);
});

const misheard = aCard({
  phrase: '寝回しが',
  reading: 'ねまわしが',
  imageUri: 'old.webp',
  sourceSnippet: '前に寝回しが必要',
  sourcePhraseStart: 2,
  sourcePhraseEnd: 6,
});

test('a corrected phrase replaces the misheard one in its line, and drops what was made for it', () => {
  expect(editedCard(misheard, { phrase: '根回し' }, 5)).toMatchObject({
    normPhrase: '根回し',
    sourceSnippet: '前に根回し必要',
    sourcePhraseEnd: 5,
    reading: null,
    translation: '',
    imageUri: null,
    typedAt: { phrase: 5 },
  });
});

test.each([
  ['回し', 3, 5],
  ['に寝回しが必要', 1, 8],
])('a phrase edited to %s, which the line holds, only moves the mark', (phrase, start, end) => {
  expect(editedCard(misheard, { phrase }, 5)).toMatchObject({
    sourceSnippet: misheard.sourceSnippet,
    sourcePhraseStart: start,
    sourcePhraseEnd: end,
  });
});

test('a studied card keeps its phrase, and takes a reading', () => {
  const edits = { phrase: '根回し', reading: 'しんまわしが' };
  expect(editedCard({ ...misheard, state: 'review' }, edits, 5)).toMatchObject({
    phrase: '寝回しが',
    reading: 'しんまわしが',
  });
});

test('an edit is stamped later than the one before, though the clock is behind', () => {
  expect(editedCard(aCard({ typedAt: { note: 900 } }), { note: 'x' }, 5).typedAt.note).toBe(901);
});
