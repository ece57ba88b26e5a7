import type { Meaning } from '../engines/engines';
import { similarity } from '../engines/meaning/vectors';
import type { EnglishWording } from '../engines/speech/recogniser';
import { withinTime } from './withinTime';

/** What sameness of meaning, from 0 to 1, is worth in the recogniser's log-probability. */
const MEANING_WORTH = 20;
/** Every word lowers a wording's probability, so each gets a little back. */
const WORD_WORTH = 0.35;
const MAX_COMPARING_MS = 1000;

/**
 * Whisper's likeliest English is often one that leaves a clause out, so its wordings are weighed by
 * how much of the line's meaning they keep. Without the meaning model, the likeliest stands.
 */
export async function truestWording(
  heard: string,
  wordings: EnglishWording[],
  meaning: Meaning,
): Promise<string | null> {
  const texts = [...new Set(wordings.map(({ text }) => text))];
  if (texts.length < 2) return texts[0] ?? null;
  const [source, ...vectors] = await withinTime(MAX_COMPARING_MS, () =>
    meaning.embed([heard, ...texts]),
  ).catch(() => []);
  if (!source) return texts[0]!;
  const merits = wordings.map(
    ({ text, logProb }) =>
      logProb +
      WORD_WORTH * text.split(' ').length +
      MEANING_WORTH * similarity(source, vectors[texts.indexOf(text)]!),
  );
  return wordings[merits.indexOf(Math.max(...merits))]!.text;
}
