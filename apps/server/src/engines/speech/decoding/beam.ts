import type { Lang } from '@lts/protocol';

import type { TokenNode } from './TokenTree';
import type { Vocabulary } from './Vocabulary';

/** A timestamp within half a second of the end of the speech ends the line. */
const END_SLACK_FRAMES = 25;

export interface Beam {
  width: number;
  /** A reading this far behind the best, in log-probability, is given up. */
  margin: number;
  /** Whether the runners-up are wanted too, and so are kept and read to their ends. */
  wantsAll?: boolean;
}

export interface Search {
  /** The prompt's last token. */
  start: TokenNode;
  script: Lang;
  /** Where the speech ends. */
  lastFrame: number;
  maxTokens: number;
  beam: Beam;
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
  /** Without its last token. */
  previous?: Reading;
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

function likelyTokens(
  logProbs: Float32Array,
  allowed: Int32Array,
  { width, margin }: Beam,
): number[] {
  let best = -Infinity;
  let likely: number[] = [];
  for (let at = 0; at < allowed.length; at++) {
    const logProb = logProbs[allowed[at]!]!;
    if (logProb < best - margin) continue;
    best = Math.max(best, logProb);
    likely.push(allowed[at]!);
  }
  likely = likely.filter((token) => logProbs[token]! >= best - margin);
  return likely.sort((a, b) => logProbs[b]! - logProbs[a]!).slice(0, width);
}

/** A reading that stops mid-sentence would outscore all that go on, so it ends only where that is likeliest. */
function withoutEarlyEnds(choices: Reading[]): Reading[] {
  const likeliest = choices.reduce((best, other) => (other.logProb > best.logProb ? other : best));
  return likeliest.isEnded ? [likeliest] : choices.filter(({ isEnded }) => !isEnded);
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
      previous: reading,
      // In a trimmed window Whisper would go on, and say the line again.
      isEnded: token === endOfText || isAtEnd,
    };
  };
  const words = (): Reading[] =>
    likelyTokens(logProbs, vocabulary.tokensFor(search.script), search.beam).map((token) =>
      follow(token),
    );
  const [isAfterTimestamp, isAfterTwo] = [-1, -2].map(
    (at) => (reading.tokens.at(at) ?? 0) >= firstTimestamp,
  );
  if (reading.tokens.length === 0 || (isAfterTimestamp && isAfterTwo)) return words();

  const { token, logProb } = nextTimestamp(logProbs, firstTimestamp + reading.frame);
  const all = [follow(endOfText), follow(token, logProb), ...(isAfterTimestamp ? [] : words())];
  return search.beam.wantsAll ? withoutEarlyEnds(all) : all;
}

function lastSteps(reading: Reading): Reading[] {
  return [reading, reading.previous, reading.previous?.previous].flatMap((step) => step ?? []);
}

/** Of readings that have come to the same words, be it a comma sooner, the one behind will not catch up. */
function isOutrun(reading: Reading, ahead: Reading[]): boolean {
  return lastSteps(reading).some((own) =>
    ahead.flatMap(lastSteps).some(
      (rival) =>
        rival.logProb > own.logProb &&
        [-1, -2].every((at) => rival.tokens.at(at) === own.tokens.at(at)) &&
        // Words that are said twice are no rival to themselves.
        !own.node.path().includes(rival.node),
    ),
  );
}

/** The readings worth keeping after one more token, the likeliest first. */
export function advance(readings: Reading[], search: Search, vocabulary: Vocabulary): Reading[] {
  const ranked = readings
    .flatMap((reading) => (reading.isEnded ? reading : continuations(reading, search, vocabulary)))
    .sort((a, b) => b.logProb - a.logProb);
  return ranked
    .filter((reading, at) => search.beam.wantsAll || !isOutrun(reading, ranked.slice(0, at)))
    .slice(0, search.beam.width)
    .filter(({ logProb }) => logProb >= ranked[0]!.logProb - search.beam.margin);
}
