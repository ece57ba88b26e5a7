import type { Lang } from '@lts/protocol';

/** The log-probability that Whisper gives each language, out of the hundred that it knows. */
export type LanguageOdds = (lang: Lang) => number;

/** An accent or a short reply can put the right language this far behind. */
const CLOSE_CALL = 3;
const CLEAR_LEAD = 2;

const ranked = (langs: Lang[], odds: LanguageOdds): Lang[] =>
  [...langs].sort((a, b) => odds(b) - odds(a));

/** The likeliest of the user's languages, and the runner-up if that is worth reading as well. */
export function likelyLanguages(langs: Lang[], odds: LanguageOdds): Lang[] {
  const [first, second] = ranked(langs, odds) as [Lang, Lang?];
  return second && odds(first) - odds(second) < CLOSE_CALL ? [first, second] : [first];
}

/** Above zero when the two sides of a pause are clearly in different languages. */
export function evidenceOfChange(langs: Lang[], before: LanguageOdds, after: LanguageOdds): number {
  const [first, second] = [ranked(langs, before)[0]!, ranked(langs, after)[0]!];
  return Math.min(before(first) - before(second), after(second) - after(first)) - CLEAR_LEAD;
}
