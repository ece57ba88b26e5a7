import type { Dictionary } from '../../lexicon/dictionary/Dictionary';
import { roughSyllables } from '../../lexicon/languages/chinese/roughSyllables';
import { cheapestWays, costOf, stepsThrough } from '../../lexicon/languages/chinese/segment';
import { inScriptOf, toSimplified } from '../decoding/chineseScript';
import type { SoundAlike } from './preferSoundAlikes';

const WORD_LENGTHS = [2, 3, 4, 5];
/** In log-probability. A smaller gain says more of the word counts' source than of the line. */
const MIN_GAIN = 2;
/** Whisper has weighed the words' commonness once already, so the dictionary gets only a share. */
const ALLOWANCE_PER_GAIN = 0.45;

export type ChineseWords = Pick<Dictionary, 'find' | 'hasPrefix' | 'soundingLike'>;

/** Places count characters. */
function likelierWords(hanzi: string, dictionary: ChineseWords): SoundAlike[] {
  const characters = [...hanzi];
  const syllables = roughSyllables(hanzi);
  const steps = stepsThrough(characters, dictionary);
  const waysOn = cheapestWays(steps, characters.length);
  const costUpTo = [0];
  for (const { start, end, cost } of steps) {
    costUpTo[end] = Math.min(costUpTo[end] ?? Infinity, costUpTo[start]! + cost);
  }
  const spans = characters
    .flatMap((_, start) => WORD_LENGTHS.map((length) => ({ start, end: start + length })))
    .filter(({ end }) => end <= characters.length);
  return spans.flatMap(({ start, end }) =>
    dictionary.soundingLike(syllables.slice(start, end)).flatMap((entry) => {
      const gain = waysOn[0]!.cost - (costUpTo[start]! + costOf(entry) + waysOn[end]!.cost);
      if (gain < MIN_GAIN) return [];
      return { start, end, phrase: entry.headword, allowance: ALLOWANCE_PER_GAIN * gain };
    }),
  );
}

/**
 * Whisper often writes the right sounds with hanzi that make no word, as in 养化物 for 氧化物. Gives
 * the words of the same sound that would make a Chinese line likelier, the best first.
 */
export function dictionaryWordsLike(line: string, dictionary: ChineseWords): SoundAlike[] {
  return [...line.matchAll(/\p{Script=Han}+/gu)]
    .flatMap(({ 0: run, index }) => {
      const offsetOf = (place: number): number => index + [...run].slice(0, place).join('').length;
      return likelierWords(toSimplified(run), dictionary).map((word) => ({
        start: offsetOf(word.start),
        end: offsetOf(word.end),
        phrase: inScriptOf(line, [word.phrase])[0]!,
        allowance: word.allowance,
      }));
    })
    .sort((a, b) => b.allowance - a.allowance);
}
