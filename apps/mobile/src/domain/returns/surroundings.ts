import type { Analysis, Word } from './analysis';

const REACH = 24;

export interface Surroundings {
  before: string;
  after: string;
}

/** The text on each side of a word, as written. For a phrase, it runs on into its source line. */
export function surroundings(text: Analysis, { from, to }: Word): Surroundings {
  const place = text.placeInSource;
  const whole = place < 0 ? text.original : text.sourceSnippet!;
  const start = Math.max(place, 0) + text.starts[from]!;
  const end = Math.max(place, 0) + text.ends[to - 1]!;
  return {
    before: whole.slice(Math.max(0, start - REACH), start),
    after: whole.slice(end, end + REACH),
  };
}
