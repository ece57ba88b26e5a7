import type { Piece, Word } from './word';

const graphemes = new Intl.Segmenter('und', { granularity: 'grapheme' });
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;

/** One code point for each character that a person sees, in its standard width. */
function fold(grapheme: string): string {
  const [first = ' ', ...rest] = grapheme.normalize('NFKC');
  if (/^\s+$/.test(grapheme)) return ' ';
  const isExpanded = rest.length >= [...grapheme].length;
  const [character = ''] = isExpanded ? grapheme : first;
  return character.replace(/[’ʼ]/, "'").replace(/\s/, '\ufffd').replace(UNPRINTABLE, '\ufffd');
}

/**
 * Splits a text into words with their offsets. The splitter sees a folded copy with one code point
 * for each character, so odd widths do not trouble it and no word can end inside a character.
 */
export function placeWords(text: string, split: (folded: string) => Piece[]): Word[] {
  const characters = Array.from(graphemes.segment(text), ({ segment, index }) => ({
    folded: fold(segment),
    start: index,
    end: index + segment.length,
  }));
  const visible = characters.filter(({ folded }) => folded !== ' ');
  let at = 0;
  return split(characters.map(({ folded }) => folded).join('')).map((piece) => {
    const { start } = visible[at]!;
    at += [...piece.text].length;
    return { ...piece, start, end: visible[at - 1]!.end };
  });
}
