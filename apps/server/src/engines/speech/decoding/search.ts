import { advance, type Reading, type Search } from './beam';
import type { TokenNode, TokenTree } from './TokenTree';
import type { Vocabulary } from './Vocabulary';

const MAX_GUESSED_TOKENS = 12;
const LOOKAHEAD_TOKENS = 5;

/** Where the draft holds a reading's last two tokens, what follows there probably follows again. */
function guessAhead({ node, tokens }: Reading, draft: number[] = []): TokenNode {
  const at = draft.findIndex(
    (token, index) => token === tokens.at(-1) && draft[index - 1] === tokens.at(-2),
  );
  if (at < 0 && tokens.length > 0) return node;
  return node.follow(...draft.slice(at + 1, at + 1 + MAX_GUESSED_TOKENS));
}

function isUnfinished(readings: Reading[], { beam, maxTokens }: Search): boolean {
  return readings
    .slice(0, beam.wantsAll ? undefined : 1)
    .some(({ isEnded, tokens }) => !isEnded && tokens.length < maxTokens);
}

function isUnjudged({ isEnded, node }: Reading): boolean {
  return !isEnded && !node.logProbs;
}

/**
 * Follows the best reading's likeliest tokens a little way. It leads clearly if it is then still
 * ahead of where the runner-up stands now. Gives the reading to judge next if that is not yet known.
 */
function leadsClearly(
  readings: Reading[],
  search: Search,
  vocabulary: Vocabulary,
): boolean | Reading {
  const [best, runnerUp] = readings as [Reading, Reading?];
  if (!runnerUp || search.beam.wantsAll) return false;
  let ahead = best;
  for (let step = 0; step < LOOKAHEAD_TOKENS && !ahead.isEnded; step++) {
    if (isUnjudged(ahead)) return ahead;
    ahead = advance([ahead], search, vocabulary)[0]!;
    if (ahead.logProb <= runnerUp.logProb) return false;
  }
  return true;
}

/** Takes a search as far as it goes without another run, and gives the nodes that it waits for. */
function proceed(
  state: { search: Search; readings: Reading[] },
  vocabulary: Vocabulary,
): TokenNode[] {
  const { search } = state;
  while (isUnfinished(state.readings, search)) {
    const lead = leadsClearly(state.readings, search, vocabulary);
    if (typeof lead !== 'boolean') return [guessAhead(lead, search.draft)];
    const kept = state.readings.slice(0, lead ? 1 : undefined);
    const wanted = kept
      .filter(isUnjudged)
      .map((reading) => (reading === kept[0] ? guessAhead(reading, search.draft) : reading.node));
    if (wanted.length > 0) return wanted;
    state.readings = advance(kept, search, vocabulary);
  }
  return [];
}

/**
 * Finds each search's readings, the likeliest first, all in the same runs. A beam holds only those
 * close to its best, so clear speech costs no more than a greedy search.
 */
export async function findReadings(
  tree: Pick<TokenTree, 'evaluate'>,
  vocabulary: Vocabulary,
  searches: Search[],
): Promise<Reading[][]> {
  const states = searches.map((search) => ({
    search,
    readings: [
      { node: search.start, tokens: [], logProb: 0, frame: 0, isEnded: false },
    ] as Reading[],
  }));
  for (;;) {
    const wanted = states.flatMap((state) => proceed(state, vocabulary));
    if (wanted.length === 0) return states.map(({ readings }) => readings);
    await tree.evaluate(wanted);
  }
}
