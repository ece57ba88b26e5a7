import type { Dictionary } from '../../dictionary/Dictionary';
import type { Entry } from '../../dictionary/entry';

/** A word costs the logarithm of its rarity: this much when unheard of, and less as it is common. */
const RAREST_COST = 17.9;
const COMMONNESS_WORTH = 11.5;
const UNDEFINED_WORD_COST = 2;

type Spellings = Pick<Dictionary, 'find' | 'hasPrefix'>;

/** A possible word, by its place among the characters. */
export interface Step {
  start: number;
  end: number;
  cost: number;
}

export function costOf({ commonness, senses }: Entry): number {
  const doubt = senses.length > 0 ? 0 : UNDEFINED_WORD_COST;
  return RAREST_COST - COMMONNESS_WORTH * commonness + doubt;
}

/** Each character alone and each dictionary word other than `barred`, in the order of their starts. */
export function stepsThrough(characters: string[], dictionary: Spellings, barred = ''): Step[] {
  return characters.flatMap((first, start) => {
    const steps = [{ start, end: start + 1, cost: RAREST_COST }];
    let word = first;
    for (let end = start + 1; dictionary.hasPrefix('zh', word); end += 1) {
      const [entry] = dictionary.find('zh', word);
      if (entry && word !== barred && (!barred || entry.senses.length > 0)) {
        steps.push({ start, end, cost: costOf(entry) });
      }
      if (end === characters.length) break;
      word += characters[end];
    }
    return steps;
  });
}

/** For each place, the first step of the cheapest way from there to the end, and that way's cost. */
export function cheapestWays(steps: Step[], length: number): Step[] {
  const ways: Step[] = [];
  ways[length] = { start: length, end: length, cost: 0 };
  for (const step of steps.toReversed()) {
    const cost = step.cost + ways[step.end]!.cost;
    if (cost < (ways[step.start]?.cost ?? Infinity)) ways[step.start] = { ...step, cost };
  }
  return ways;
}

/** Splits a run of hanzi into the likeliest row of dictionary words, other than `barred`. */
export function segment(hanzi: string, dictionary: Spellings, barred = ''): string[] {
  const characters = [...hanzi];
  const ways = cheapestWays(stepsThrough(characters, dictionary, barred), characters.length);
  const words: string[] = [];
  for (let at = 0; at < characters.length; at = ways[at]!.end) {
    words.push(characters.slice(at, ways[at]!.end).join(''));
  }
  return words;
}
