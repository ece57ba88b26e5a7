import type { Span } from '@lts/protocol';

import { drawnSpans } from '../returns/drawnSpans';
import type { Segment } from '../sessions/session';
import { selectableWords } from './words';

/** What is drawn as one unbreakable piece: a word, or the part of one inside or outside gold. */
export interface LinePiece extends Span {
  /** What a tap selects. */
  word: Span;
  gold: { cardId: string; isFirst: boolean; isLast: boolean } | null;
}

const OPENING_MARKS = /[\p{Ps}\p{Pi}]+$/u;

/** Covers the whole line. Punctuation stays with its word, so that no row starts with a full stop. */
export function linePieces(segment: Segment): LinePiece[] {
  const { text } = segment;
  const found = selectableWords(segment);
  const words = found.length > 0 ? found : [{ start: 0, end: text.length }];
  const golds = drawnSpans(segment.gold);
  const goldCuts = golds.flatMap(({ start, end }) => [start, end]);
  const starts = words.map(({ start }, index) => {
    if (index === 0) return 0;
    const opening = OPENING_MARKS.exec(text.slice(words[index - 1]!.end, start));
    return start - (opening?.[0].length ?? 0);
  });

  return words.flatMap((word, index) => {
    const from = starts[index]!;
    const to = starts[index + 1] ?? text.length;
    const inner = goldCuts.filter((cut) => cut > from && cut < to);
    const cuts = [...new Set([from, ...inner, to])].sort((a, b) => a - b);
    return cuts.slice(1).map((end, at) => {
      const start = cuts[at]!;
      const gold = golds.find((span) => span.start <= start && end <= span.end);
      return {
        start,
        end,
        word,
        gold: gold
          ? { cardId: gold.cardId, isFirst: gold.start === start, isLast: gold.end === end }
          : null,
      };
    });
  });
}
