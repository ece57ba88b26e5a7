import type { Token } from '@lts/protocol';

/** A token, with what only the server needs to know of it. */
export interface Word extends Token {
  /** As it stands, but in standard widths, and simplified in Chinese. */
  text: string;
  /** The dictionary form in this word's own spelling. */
  base: string;
  /** The tokenizer's finer classes, which only the language's own rules read. */
  detail: string;
}

/** A word before it has a place. A text's pieces, joined, are the text without its white space. */
export type Piece = Omit<Word, 'start' | 'end'>;

export function joined(words: Piece[], field: 'text' | 'reading' = 'text'): string {
  return words.map((word) => word[field]).join('');
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** Those that pass the test, or all of them where none does. */
export function preferring<Item>(items: Item[], test: (item: Item) => boolean): Item[] {
  const passing = items.filter(test);
  return passing.length > 0 ? passing : items;
}

/** Maps pieces, telling each where it starts in their joined text. */
export function mapInText(
  pieces: Piece[],
  change: (piece: Piece, text: string, start: number) => Piece,
): Piece[] {
  const text = joined(pieces);
  let end = 0;
  return pieces.map((piece) => {
    end += piece.text.length;
    return change(piece, text, end - piece.text.length);
  });
}
