import type { Dictionary } from '../../dictionary/Dictionary';

/** A word costs the logarithm of its rarity: this much when unheard of, and less as it is common. */
const RAREST_COST = 17.9;
const COMMONNESS_WORTH = 11.5;
const UNDEFINED_WORD_COST = 2;

/** Splits a run of hanzi into the likeliest row of dictionary words, other than `barred`. */
export function segment(hanzi: string, dictionary: Dictionary, barred = ''): string[] {
  const characters = [...hanzi];
  const best = Array.from({ length: characters.length + 1 }, () => ({ cost: 0, word: '' }));
  for (let start = characters.length - 1; start >= 0; start -= 1) {
    let word = characters[start]!;
    best[start] = { cost: RAREST_COST + best[start + 1]!.cost, word };
    for (let end = start + 1; dictionary.hasPrefix('zh', word); end += 1) {
      const [entry] = dictionary.find('zh', word);
      if (entry && word !== barred && (!barred || entry.senses.length > 0)) {
        const doubt = entry.senses.length > 0 ? 0 : UNDEFINED_WORD_COST;
        const cost = RAREST_COST - COMMONNESS_WORTH * entry.commonness + doubt + best[end]!.cost;
        if (cost <= best[start]!.cost) best[start] = { cost, word };
      }
      if (end === characters.length) break;
      word += characters[end];
    }
  }
  const words: string[] = [];
  for (let at = 0; at < characters.length; at += [...words.at(-1)!].length) {
    words.push(best[at]!.word);
  }
  return words;
}
