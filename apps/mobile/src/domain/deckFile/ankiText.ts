import type { Card } from '../cards/card';

/** The byte order mark tells a spreadsheet that this is UTF-8. Anki skips it. */
export const ANKI_HEADER = `\uFEFF${[
  '#separator:tab',
  '#html:true',
  '#columns:Front\tBack\tTags\tGUID',
  '#tags column:3',
  '#guid column:4',
].join('\n')}\n`;

/** HTML, Anki's own `[sound:…]`, `{{c1::…}}` and `\(…\)`, and what would end a field or a row. */
const MARKUP = /[&<>"[{\\\t]/g;
/** What starts a formula or a comment, where a spreadsheet might take a cell to begin. */
const CELL_OPENERS = /(?:^|[,;])[\s=+\-@#]+/g;

const entityOf = (character: string): string => `&#${character.charCodeAt(0)};`;

function html(text: string): string {
  return text.replace(MARKUP, entityOf).replace(/\r\n?|\n/g, '<br>');
}

function inert(field: string): string {
  return field.replace(CELL_OPENERS, (run) => run.replace(/[=+\-@#]/g, entityOf));
}

/** One note. Anki shows its text exactly, and a spreadsheet finds no formula in it. */
export function ankiRow(card: Omit<Card, 'imageUri'>): string {
  const { sourceSnippet: line, sourcePhraseStart: start, sourcePhraseEnd: end } = card;
  const markedLine =
    line &&
    `${html(line.slice(0, start))}<b>${html(line.slice(start, end))}</b>${html(line.slice(end))}`;
  const back = [
    html(card.translation),
    html(card.reading ?? ''),
    markedLine,
    html(card.note ?? ''),
  ];
  const fields = [
    html(card.phrase),
    back.filter(Boolean).join('<hr>'),
    card.lang,
    `lts-${card.id}`,
  ];
  return `${fields.map(inert).join('\t')}\n`;
}
