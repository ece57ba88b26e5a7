import type { Span } from '@lts/protocol';

import { similarity } from '../../meaning/vectors';
import { withoutAsides } from '../dictionary/glossKey';
import type { Line } from '../parts';
import type { Term } from '../terms';
import type { Embedder } from './Embedder';
import { likelySenses, type Reading } from './likelySenses';

const MAX_RIVALS = 6;
/** A sense that starts further behind than this cannot catch up. */
const MAX_HANDICAP = 3;
const CONTEXT_WORDS = 7;
export const WEIGHTS = { line: 3, added: 4 };

/** The words around a span, as the text before it and the text after. */
export function contextOf({ text, words }: Line, { start, end }: Span): [string, string] {
  const before = words.filter((word) => word.end <= start).slice(-CONTEXT_WORDS);
  const after = words.filter((word) => word.start >= end).slice(0, CONTEXT_WORDS);
  return [text.slice(before[0]?.start ?? start, start), text.slice(end, after.at(-1)?.end ?? end)];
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

/** A term's senses, with the one meant in its line first. */
export async function rankSenses(term: Term, line: Line, embedder: Embedder): Promise<Reading[]> {
  const likely = likelySenses(term, line.lang);
  const rivals = likely
    .slice(0, MAX_RIVALS)
    .filter((r) => r.score > likely[0]!.score - MAX_HANDICAP);
  if (rivals.length < 2) return likely;
  const [before, after] = contextOf(line, term.part);
  const said = line.text.slice(term.part.start, term.part.end);
  const [whole, without] = await embedder.speech([before + said + after, `${before} ${after}`]);
  const senses = await embedder.dictionaryWords(rivals.map(senseText));
  const added = whole!.map((value, at) => value - without![at]!);
  const length = Math.sqrt(similarity(added, added)) || 1;
  const ranked = rivals.map((reading, at) => ({
    ...reading,
    score:
      reading.score +
      WEIGHTS.line * similarity(whole!, senses[at]!) +
      (WEIGHTS.added * similarity(added, senses[at]!)) / length,
  }));
  return [...ranked.sort((a, b) => b.score - a.score), ...likely.slice(rivals.length)];
}
