import type { Span } from '@lts/protocol';

export type Edge = 'start' | 'end';
export type Direction = 'widen' | 'narrow';

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** Moves one edge by one word. Null where it cannot go further. */
export function moveEdge(words: Span[], span: Span, edge: Edge, direction: Direction): Span | null {
  if (direction === 'widen') {
    const word =
      edge === 'start'
        ? words.filter(({ start }) => start < span.start).at(-1)
        : words.find(({ end }) => end > span.end);
    return word ? { ...span, [edge]: word[edge] } : null;
  }
  const inside = words.filter((word) => overlaps(word, span));
  const word = inside.at(edge === 'start' ? 1 : -2);
  return word ? { ...span, [edge]: word[edge] } : null;
}

/**
 * A word outside the span stretches it that far. A word at either end is dropped, and one in the
 * middle becomes the whole selection. Null when nothing is left.
 */
export function afterTap(words: Span[], span: Span, word: Span): Span | null {
  if (!overlaps(word, span))
    return { start: Math.min(span.start, word.start), end: Math.max(span.end, word.end) };
  if (word.start <= span.start) return moveEdge(words, span, 'start', 'narrow');
  if (word.end >= span.end) return moveEdge(words, span, 'end', 'narrow');
  return word;
}
