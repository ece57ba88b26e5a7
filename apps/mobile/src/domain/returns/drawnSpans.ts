import type { GoldSpan } from '../sessions/session';

/** The spans to draw, in reading order. Of two that overlap, the longer wins. */
export function drawnSpans(spans: GoldSpan[]): GoldSpan[] {
  const drawn: GoldSpan[] = [];
  for (const span of [...spans].sort((a, b) => b.end - b.start - (a.end - a.start))) {
    if (drawn.every(({ start, end }) => end <= span.start || start >= span.end)) drawn.push(span);
  }
  return drawn.sort((a, b) => a.start - b.start);
}
