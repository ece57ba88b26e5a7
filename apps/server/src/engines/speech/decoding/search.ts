import type { Lang } from '@lts/protocol';

import { type HintMatcher, type HintProgress, NO_PROGRESS } from './HintMatcher';
import type { TokenNode, TokenTree } from './TokenTree';
import type { Vocabulary } from './Vocabulary';

export const S = { width: 3, margin: 2, endSlack: 25, perToken: 0 };

export interface Search {
  /** The prompt's last token. */
  start: TokenNode;
  script: Lang;
  /** Where the speech ends. */
  lastFrame: number;
  maxTokens: number;
  width: number;
  hints?: HintMatcher;
  /** An earlier reading of much the same audio. It saves time, and never changes the result. */
  draft?: number[];
}

export interface Reading {
  node: TokenNode;
  logProb: number;
  hints: HintProgress;
  /** The last timestamp's frame. */
  frame: number;
  isEnded: boolean;
}

const DRAFT_CHUNK = 12;

const scoreOf = (reading: Reading, start: TokenNode): number =>
  reading.logProb +
  (reading.isEnded ? reading.hints.kept : reading.hints.hoped) +
  S.perToken * (reading.node.position - start.position);

export function tokensOf({ node }: Reading, { start }: Search): number[] {
  return node
    .path()
    .slice(start.position + 1)
    .map(({ token }) => token);
}

/** Whisper spreads a timestamp over neighbouring frames, so they count as one choice. */
function nextTimestamp(
  logProbs: Float32Array,
  firstToken: number,
): { token: number; logProb: number } {
  let [token, total] = [firstToken, 0];
  for (let at = firstToken; at < logProbs.length; at++) {
    total += Math.exp(logProbs[at]!);
    if (logProbs[at]! > logProbs[token]!) token = at;
  }
  return { token, logProb: Math.log(total) };
}

function continuations(reading: Reading, search: Search, vocabulary: Vocabulary): Reading[] {
  const { node, hints } = reading;
  const { firstTimestamp, endOfText } = vocabulary;
  const logProbs = node.logProbs!;
  const follow = (token: number, logProb: number, changes: Partial<Reading>): Reading => ({
    ...reading,
    node: node.follow(token),
    logProb: reading.logProb + logProb,
    ...changes,
  });
  const ending = follow(endOfText, logProbs[endOfText]!, { isEnded: true });
  const opensSegment =
    node.token >= firstTimestamp && (node === search.start || node.parent!.token >= firstTimestamp);
  const found = opensSegment ? [] : [ending];

  if (!opensSegment) {
    const { token, logProb } = nextTimestamp(logProbs, firstTimestamp + reading.frame);
    const frame = token - firstTimestamp;
    // In a trimmed window Whisper would go on, and say the line again.
    const isEnded = frame >= search.lastFrame - S.endSlack;
    found.push(follow(token, logProb, { frame, isEnded }));
    if (node.token >= firstTimestamp) return found;
  }

  const tokens = vocabulary.tokensFor(search.script);
  let best = -Infinity;
  for (let at = 0; at < tokens.length; at++) best = Math.max(best, logProbs[tokens[at]!]!);
  const least = best - S.margin - (search.hints?.maxBonus ?? 0);
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at]!;
    if (logProbs[token]! < least) continue;
    const progress = search.hints?.advance(hints, vocabulary.bytesOf(token)) ?? hints;
    if (logProbs[token]! + progress.hoped - hints.kept < best - S.margin) continue;
    found.push(follow(token, logProbs[token]!, { hints: progress }));
  }
  return found;
}

/** Where the draft holds a reading's last two tokens, what follows there probably follows again. */
function guessAhead(node: TokenNode, { draft = [], start }: Search): TokenNode {
  const at = draft.findIndex(
    (token, index) =>
      token === node.token && (draft[index - 1] ?? start.token) === node.parent!.token,
  );
  if (at < 0 && node !== start) return node;
  const from = node === start ? 0 : at + 1;
  return node.follow(...draft.slice(from, from + DRAFT_CHUNK));
}

/**
 * Finds the likeliest reading for each search. The beam holds only readings close to the best, so
 * clear speech costs no more than a greedy search.
 */
export async function findReadings(
  tree: TokenTree,
  vocabulary: Vocabulary,
  searches: Search[],
): Promise<Reading[]> {
  let beams = searches.map(({ start }): Reading[] => [
    { node: start, logProb: 0, hints: NO_PROGRESS, frame: 0, isEnded: false },
  ]);
  const isSettled = ([best]: Reading[], { start, maxTokens }: Search): boolean =>
    best!.isEnded || best!.node.position - start.position >= maxTokens;

  while (!beams.every((beam, at) => isSettled(beam, searches[at]!))) {
    await tree.evaluate(
      beams.flatMap((beam, at) =>
        isSettled(beam, searches[at]!)
          ? []
          : beam
              .filter(({ isEnded, node }) => !isEnded && !node.logProbs)
              .map(({ node }) => (node === beam[0]!.node ? guessAhead(node, searches[at]!) : node)),
      ),
    );
    beams = beams.map((beam, at) => {
      const search = searches[at]!;
      if (isSettled(beam, search)) return beam;
      const ranked = beam
        .flatMap((reading) =>
          reading.isEnded ? reading : continuations(reading, search, vocabulary),
        )
        .sort((a, b) => scoreOf(b, search.start) - scoreOf(a, search.start));
      const least = scoreOf(ranked[0]!, search.start) - S.margin;
      return ranked
        .slice(0, search.width)
        .filter((reading) => scoreOf(reading, search.start) >= least);
    });
  }
  return beams.map(([best]) => best!);
}
