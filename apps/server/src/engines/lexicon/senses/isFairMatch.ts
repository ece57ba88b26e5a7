import { type Entry, isIdiom } from '../dictionary/entry';

const OBSCURE = 0.2;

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
  if (overlap >= 0.95) return true;
  // An idiom's own words say little of its meaning, so its gloss alone must do.
  if (gloss >= (isIdiom(entry) ? 0.75 : 0.85)) return true;
  if (overlap === 0) return gloss >= 0.62 && gloss + word >= 1.62;
  const doubt = (overlap < 0.6 ? 0.12 : 0) + (entry.commonness <= OBSCURE ? 0.1 : 0);
  return word >= 0.6 + doubt && sense >= 0.35 + doubt;
}
