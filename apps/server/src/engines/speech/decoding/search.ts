import type { Lang } from '@lts/protocol';

import type { TokenNode, TokenTree } from './TokenTree';
import type { Vocabulary } from './Vocabulary';

/** A reading this far behind the best, in log-probability, is given up. */
const BEAM_MARGIN = 2;
/** A timestamp within half a second of the end of the speech ends the line. */
const END_SLACK_FRAMES = 25;
const MAX_GUESSED_TOKENS = 12;

export interface Search {
  /** The prompt's last token. */
  start: TokenNode;
  script: Lang;
  /** Where the speech ends. */
  lastFrame: number;
  maxTokens: number;
  beamWidth: number;
  /** An earlier reading of much the same audio. It saves runs, and has no say in the result. */
  draft?: number[];
}

export interface Reading {
  node: TokenNode;
  /** All that follows the prompt. */
  tokens: number[];
  logProb: number;
  /** Of the latest timestamp. */
  frame: number;
  isEnded: boolean;
}

/** Whisper spreads a timestamp over neighbouring frames, so they count as one choice. */
function nextTimestamp(
  logProbs: Float32Array,
  earliest: number,
): { token: number; logProb: number } {
  let [token, total] = [earliest, 0];
  for (let at = earliest; at < logProbs.length; at++) {
    total += Math.exp(logProbs[at]!);
    if (logProbs[at]! > logProbs[token]!) token = at;
  }
  return { token, logProb: Math.log(total) };
}

function likelyTokens(logProbs: Float32Array, allowed: Int32Array, most: number): number[] {
  let best = -Infinity;
  let likely: number[] = [];
  for (let at = 0; at < allowed.length; at++) {
    const logProb = logProbs[allowed[at]!]!;
    if (logProb < best - BEAM_MARGIN) continue;
    best = Math.max(best, logProb);
    likely.push(allowed[at]!);
  }
  likely = likely.filter((token) => logProbs[token]! >= best - BEAM_MARGIN);
  return likely.sort((a, b) => logProbs[b]! - logProbs[a]!).slice(0, most);
}

/** A line is one or more segments, each of text between two timestamps. */
function continuations(reading: Reading, search: Search, vocabulary: Vocabulary): Reading[] {
  const { firstTimestamp, endOfText } = vocabulary;
  const logProbs = reading.node.logProbs!;
  const follow = (token: number, logProb = logProbs[token]!): Reading => {
    const frame = Math.max(reading.frame, token - firstTimestamp);
    const isAtEnd = token >= firstTimestamp && frame >= search.lastFrame - END_SLACK_FRAMES;
    return {
      node: reading.node.follow(token),
      tokens: [...reading.tokens, token],
      logProb: reading.logProb + logProb,
      frame,
      // In a trimmed window Whisper would go on, and say the line again.
      isEnded: token === endOfText || isAtEnd,
    };
  };
  const words = (): Reading[] =>
    likelyTokens(logProbs, vocabulary.tokensFor(search.script), search.beamWidth).map((token) =>
      follow(token),
    );
  const [isAfterTimestamp, isAfterTwo] = [-1, -2].map(
    (at) => (reading.tokens.at(at) ?? 0) >= firstTimestamp,
  );
  if (reading.tokens.length === 0 || (isAfterTimestamp && isAfterTwo)) return words();

  const { token, logProb } = nextTimestamp(logProbs, firstTimestamp + reading.frame);
  return [follow(endOfText), follow(token, logProb), ...(isAfterTimestamp ? [] : words())];
}

/** Where the draft holds a reading's last two tokens, what follows there probably follows again. */
function guessAhead({ node, tokens }: Reading, draft: number[] = []): TokenNode {
  const at = draft.findIndex(
    (token, index) => token === tokens.at(-1) && draft[index - 1] === tokens.at(-2),
  );
  if (at < 0 && tokens.length > 0) return node;
  return node.follow(...draft.slice(at + 1, at + 1 + MAX_GUESSED_TOKENS));
}

function advance(beam: Reading[], search: Search, vocabulary: Vocabulary): Reading[] {
  const ranked = beam
    .flatMap((reading) => (reading.isEnded ? reading : continuations(reading, search, vocabulary)))
    .sort((a, b) => b.logProb - a.logProb);
  return ranked
    .slice(0, search.beamWidth)
    .filter(({ logProb }) => logProb >= ranked[0]!.logProb - BEAM_MARGIN);
}

/**
 * Finds the likeliest reading for each search, all in the same runs. A beam holds only readings
 * close to its best, so clear speech costs no more than a greedy search.
 */
export async function findReadings(
  tree: Pick<TokenTree, 'evaluate'>,
  vocabulary: Vocabulary,
  searches: Search[],
): Promise<Reading[]> {
  const states = searches.map((search) => ({
    search,
    beam: [{ node: search.start, tokens: [], logProb: 0, frame: 0, isEnded: false }] as Reading[],
  }));
  for (;;) {
    const open = states.filter(
      ({ search, beam: [best] }) => !best!.isEnded && best!.tokens.length < search.maxTokens,
    );
    if (open.length === 0) return states.map(({ beam }) => beam[0]!);
    const wanted = open.flatMap(({ search, beam }) =>
      beam
        .filter(({ isEnded, node }) => !isEnded && !node.logProbs)
        .map((reading) => (reading === beam[0] ? guessAhead(reading, search.draft) : reading.node)),
    );
    await tree.evaluate(wanted);
    for (const state of open) state.beam = advance(state.beam, state.search, vocabulary);
  }
}
