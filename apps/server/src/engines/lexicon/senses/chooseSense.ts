import type { Span } from '@lts/protocol';

import { similarity } from '../../meaning/vectors';
import { withoutAsides } from '../dictionary/glossKey';
import type { Line } from '../parts';
import type { Term } from '../terms';
import { cueOf, surroundingsOf } from './cues';
import type { Embedder } from './Embedder';
import { likelySenses, type Reading } from './likelySenses';
import { shareAWord } from './overlap';

const MAX_RIVALS = 6;
/** A sense that starts further behind than this cannot catch up. */
const MAX_HANDICAP = 3.5;
const CONTEXT_WORDS = 10;
/** Fitted on model-labelled phrases. */
const LIKE_LINE_WORTH = 10;
const LIKE_WORD_WORTH = 3;
const CUE_WORTH = 12;
const ECHO_WORTH = 4;

/** The words around a span. Neighbours get the same stretch, so one embedding serves them all. */
export function contextOf({ text, words, inside }: Line, { start }: Span): string {
  if (inside && start >= inside.start && start < inside.end) return inside.about;
  const stretch = Math.floor(words.findIndex((word) => word.end > start) / CONTEXT_WORDS);
  const isShort = words.length <= 3 * CONTEXT_WORDS;
  const around = isShort
    ? words
    : words.slice(Math.max(0, stretch - 1) * CONTEXT_WORDS, (stretch + 2) * CONTEXT_WORDS);
  return text.slice(around[0]?.start, around.at(-1)?.end);
}

/** A sense in a few words, for the meaning model. */
export function senseText({ sense }: Pick<Reading, 'sense'>): string {
  if (sense.equivalents) {
    const { en, ja, zh } = sense.equivalents;
    return `${en.slice(0, 2).join(', ')} ${ja[0]} ${zh[0]}`;
  }
  if (sense.definition)
    return [...sense.glosses.slice(0, 2), withoutAsides(sense.definition)].join(', ');
  return sense.glosses.slice(0, 3).join(', ');
}

function withCues(readings: Reading[], { words }: Line, span: Span): Reading[] {
  const around = surroundingsOf(words, span);
  return readings
    .map((reading) =>
      cueOf(reading.sense)?.test(around)
        ? { ...reading, score: reading.score + CUE_WORTH }
        : reading,
    )
    .sort((a, b) => b.score - a.score);
}

/** In 电影节, "film festival", the piece 节 has the sense that the whole's gloss repeats. */
function withEchoes(readings: Reading[], { inside, lang }: Line, { start }: Span): Reading[] {
  if (!inside || lang === 'en' || start < inside.start || start >= inside.end) return readings;
  return readings.map((reading) =>
    shareAWord(reading.sense.glosses, inside.glosses)
      ? { ...reading, score: reading.score + ECHO_WORTH }
      : reading,
  );
}

/** A term's senses, with the one meant in its line first. */
export async function rankSenses(term: Term, line: Line, embedder: Embedder): Promise<Reading[]> {
  const likely = withCues(
    withEchoes(likelySenses(term, line.lang), line, term.part),
    line,
    term.part,
  );
  const rivals = likely
    .slice(0, MAX_RIVALS)
    .filter((r) => r.score > likely[0]!.score - MAX_HANDICAP);
  if (rivals.length < 2) return likely;
  const context = await embedder.speech(contextOf(line, term.part), line);
  const [word, ...senses] = await embedder.dictionaryWords([
    rivals[0]!.entry.headword,
    ...rivals.map(senseText),
  ]);
  const ranked = rivals.map((reading, at) => ({
    ...reading,
    score:
      reading.score +
      LIKE_LINE_WORTH * similarity(context, senses[at]!) +
      LIKE_WORD_WORTH * similarity(word!, senses[at]!),
  }));
  return [...ranked.sort((a, b) => b.score - a.score), ...likely.slice(rivals.length)];
}
