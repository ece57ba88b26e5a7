import fc from 'fast-check';

import { ankiRow } from '@/domain/deckFile/ankiText';
import { aCard } from '@/tests/support/samples';

const asShown = (html: string) =>
  html.replaceAll('<br>', '\n').replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

function expectInertAndExact(text: string) {
  const row = ankiRow(aCard({ phrase: text, translation: text, sourceSnippet: '' }));
  const fields = row.slice(0, -1).split('\t');
  expect(fields).toHaveLength(4);
  expect(fields.slice(0, 2).map(asShown)).toEqual([text, text]);
  expect(row.slice(0, -1).replaceAll('<br>', '')).not.toMatch(/["<>\n[{\\]/);
  for (const cell of row.split(/[\t,;]/)) expect(cell).not.toMatch(/^\s*[=+\-@#]/);
}

test.each([
  'a comma, a "quote", a\ttab and a\nnewline',
  '=HYPERLINK("x")',
  ' +1, -2;@A1',
  '# not a comment',
  '<img src=x> &amp; [sound:a.mp3] {{c1::x}} \\(x\\)',
])('%j is one record of plain text', expectInertAndExact);

test('any text is', () => {
  const unit = fc.constantFrom(...'=+-@#,; \t\n"<>&a語');
  fc.assert(fc.property(fc.string({ unit, minLength: 1 }), expectInertAndExact), {
    seed: 14,
    numRuns: 500,
  });
});
