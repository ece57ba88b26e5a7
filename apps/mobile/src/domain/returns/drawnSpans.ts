import { overlaps } from '../cards/selection';
import type { GoldSpan } from '../sessions/session';

/** The spans to draw, in reading order. Of two that overlap, the longer wins. */
export function drawnSpans(spans: GoldSpan[]): GoldSpan[] {
  const drawn: GoldSpan[] = [];
  for (const span of [...spans].sort((a, b) => b.end - b.start - (a.end - a.start))) {
    if (!drawn.some((other) => overlaps(other, span))) drawn.push(span);
  }
  return drawn.sort((a, b) => a.start - b.start);
}
