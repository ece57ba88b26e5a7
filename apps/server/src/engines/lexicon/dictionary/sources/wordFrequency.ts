const RAREST_LOG_PROBABILITY = -16;
const COMMONEST_LOG_PROBABILITY = -9;
const INFLECTED_ENDING = /(?<=\p{sc=Han}.*)[うくぐすつぬぶむるい]$/u;

/**
 * EDICT only says whether a word is common. The meaning model's vocabulary also says how common,
 * since it lists each frequent word with its log probability. Gives 0 to 1.
 */
export function readWordFrequency(tokenizerJson: string): (word: string) => number {
  const { model } = JSON.parse(tokenizerJson) as { model: { vocab: [string, number][] } };
  const logProbabilities = new Map(model.vocab);
  const of = (piece: string): number => logProbabilities.get(piece) ?? RAREST_LOG_PROBABILITY;
  return (word) => {
    const stem = word.replace(INFLECTED_ENDING, '');
    const best = Math.max(of(word), of(stem) - (stem.length > 1 ? 0.5 : 3));
    const range = COMMONEST_LOG_PROBABILITY - RAREST_LOG_PROBABILITY;
    return Math.min(1, Math.max(0, (best - RAREST_LOG_PROBABILITY) / range));
  };
}
