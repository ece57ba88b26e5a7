import type { Lang, PartOfSpeech, Span } from '@lts/protocol';
import fc from 'fast-check';

import { capturedCard } from '@/domain/cards/capture';
import { linePieces } from '@/domain/cards/linePieces';
import { faultOfPhrase } from '@/domain/cards/phrase';
import { afterTap, moveEdge } from '@/domain/cards/selection';
import { selectableWords } from '@/domain/cards/words';
import { aSegment, aSession } from '@/tests/support/samples';

/** From `word/pos` items parted by `|`; a leading space is left out of its token. */
function lineOf(lang: Lang, marked: string) {
  let text = '';
  const tokens = marked.split('|').map((item) => {
    const [surface, pos = 'noun'] = item.split('/');
    text += surface;
    const start = text.length - surface.trimStart().length;
    return { start, end: text.length, lemma: surface, reading: '', pos: pos as PartOfSpeech };
  });
  return aSegment({ sessionId: 's', lang, text, tokens });
}

const textsOf = (text: string, spans: Span[]) =>
  spans.map(({ start, end }) => text.slice(start, end));

test.each([
  ['ja', '間に合い/verb|まし/auxiliary|た/auxiliary|。/punctuation', ['間に合いました']],
  ['ja', '食べ/verb|て/particle|いる/auxiliary|か/particle', ['食べている', 'か']],
  ['ja', '必要|です/auxiliary', ['必要', 'です']],
  ['ja', '駅|で/particle', ['駅', 'で']],
  ['zh', '吃/verb|了/auxiliary', ['吃', '了']],
  [
    'en',
    "We|'ll| do|n't|,/punctuation| follow|-/punctuation|up",
    ["We'll", "don't", 'follow', 'up'],
  ],
] as const)('the words of %s %s', (lang, marked, words) => {
  const line = lineOf(lang, marked);
  expect(textsOf(line.text, selectableWords(line))).toEqual(words);
});

test('a line without tokens can still be selected from', () => {
  const line = aSegment({ sessionId: 's', text: "サーバーのAPI、it's 𠮷" });
  expect(textsOf(line.text, selectableWords(line))).toEqual([
    'サーバー',
    'の',
    'API',
    "it's",
    '𠮷',
  ]);
});

test('taps stretch a selection, drop its end words, and at last clear it', () => {
  const line = lineOf('en', 'look| forward| to| it');
  const words = selectableWords(line);
  let span: Span | null = words[1];
  const seen = [3, 0, 3, 1, 1].map((tapped) => {
    span = afterTap(words, span!, words[tapped]);
    return span && line.text.slice(span.start, span.end);
  });
  expect(seen).toEqual(['forward to it', 'look forward to it', 'look forward to', 'forward', null]);
});

const anyLine = fc
  .array(
    fc.constantFrom(
      '会議',
      ' word',
      '「/punctuation',
      '。/punctuation',
      '𠮷',
      '見/verb',
      'た/auxiliary',
    ),
    {
      minLength: 1,
      maxLength: 12,
    },
  )
  .map((items) => lineOf('ja', items.join('|')));

test('the drawn pieces spell the line, wherever gold falls', () => {
  fc.assert(
    fc.property(anyLine, fc.nat(20), fc.nat(6), (line, start, length) => {
      const end = Math.min(line.text.length, start + length + 1);
      const gold = start < end ? [{ start, end, cardId: 'c' }] : [];
      const pieces = linePieces({ ...line, gold });
      const golden = pieces.filter((piece) => piece.gold);
      expect(textsOf(line.text, pieces).join('')).toBe(line.text);
      expect(textsOf(line.text, golden).join('')).toBe(line.text.slice(start, end));
    }),
    { seed: 11 },
  );
});

test('after any moves the selection is whole words, and its card marks them in the line', () => {
  const move = fc.tuple(fc.constantFrom('start', 'end'), fc.constantFrom('widen', 'narrow'));
  fc.assert(
    fc.property(anyLine, fc.nat(), fc.array(move), (segment, first, moves) => {
      const words = selectableWords(segment);
      fc.pre(words.length > 0);
      const span = moves.reduce(
        (from, [edge, direction]) => moveEdge(words, from, edge, direction) ?? from,
        words[first % words.length],
      );
      expect(words.map(({ start }) => start)).toContain(span.start);
      expect(words.map(({ end }) => end)).toContain(span.end);
      const card = capturedCard({
        id: 'c',
        now: 0,
        nativeLang: 'en',
        session: aSession(),
        segment,
        span,
      });
      expect(card.sourceSnippet.slice(card.sourcePhraseStart, card.sourcePhraseEnd)).toBe(
        card.phrase,
      );
      expect(textsOf(card.phrase, card.tokens).join('')).toBe(card.phrase.replaceAll(' ', ''));
    }),
    { seed: 12 },
  );
});

test.each([
  [' \u3000', 'blank'],
  ['。、！…', 'noWords'],
  ['😀', 'noWords'],
  ['あ'.repeat(81), 'tooLong'],
  [` ${'𠮷'.repeat(80)} `, null],
  ['<b>', null],
])('the fault of %j is %s', (phrase, fault) => {
  expect(faultOfPhrase(phrase)).toBe(fault);
});
