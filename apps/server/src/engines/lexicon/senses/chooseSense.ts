import type { Span } from '@lts/protocol';

import { similarity } from '../../meaning/vectors';
import { withoutAsides } from '../dictionary/glossKey';
import type { Line } from '../parts';
import type { Term } from '../terms';
import type { Embedder } from './Embedder';
import { likelySenses, type Reading } from './likelySenses';

const MAX_RIVALS = 6;
/** A sense that starts further behind than this cannot catch up. */
const MAX_HANDICAP = 3.5;
const CONTEXT_WORDS = 10;
/** Fitted on model-labelled phrases. */
const LIKE_LINE_WORTH = 10;
const LIKE_WORD_WORTH = 3;
const CUE_WORTH = { met: 5, missing: -4 };
const CUE_REACH = 40;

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

/** The dictionary's "(not) easily" is meant only before a negative. */
const BEFORE_NEGATIVE = /_[^。、]*(?:な[いくかけ]|ません|ず)/;

/** Some senses show in the words around them, more surely than the meaning model can tell. */
function withCues(readings: Reading[], { text }: Line, { start, end }: Span): Reading[] {
  const before = text.slice(Math.max(0, start - CUE_REACH), start);
  const around = `${before}_${text.slice(end, end + CUE_REACH)}`;
  return readings
    .map((reading) => {
      const { cue, glosses } = reading.sense;
      const fits = (cue ?? (glosses[0]?.startsWith('(not)') ? BEFORE_NEGATIVE : null))?.test(
        around,
      );
      if (fits === undefined) return reading;
      return { ...reading, score: reading.score + (fits ? CUE_WORTH.met : CUE_WORTH.missing) };
    })
    .sort((a, b) => b.score - a.score);
}

/** A term's senses, with the one meant in its line first. */
export async function rankSenses(term: Term, line: Line, embedder: Embedder): Promise<Reading[]> {
  const likely = withCues(likelySenses(term, line.lang), line, term.part);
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
