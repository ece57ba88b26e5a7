import { type Entry, isIdiom } from '../dictionary/entry';

const OBSCURE = 0.2;
/** Below this, the glosses themselves must be compared by meaning. */
export const WEAK_OVERLAP = 0.65;

/** The meaning model's cosines with a candidate: of the word, its sense, and their two glosses. */
export interface Likeness {
  word: number;
  sense: number;
  gloss: number;
}

/**
 * A wrong word is worse than none, so the less that two entries' glosses agree, the more the
 * meaning model must. A sense that is only listed beside the one meant is held to more.
 */
export function isFairMatch(
  { entry, overlap }: { entry: Entry; overlap: number },
  { word, sense, gloss }: Likeness,
  isMeant: boolean,
): boolean {
  if (!isMeant) return overlap >= 0.9 && sense >= 0.55 && entry.commonness > OBSCURE;
  if (overlap >= 0.95) return Math.max(word, sense) >= 0.35;
  // An idiom's own words say little of its meaning, so its gloss alone must do.
  if (gloss >= (isIdiom(entry) ? 0.75 : 0.85)) return true;
  if (overlap < WEAK_OVERLAP) return gloss >= 0.62 && gloss + word >= 1.55;
  return word + sense >= (entry.commonness > OBSCURE ? 1 : 1.2);
}
