import type { Contour } from './contour';

/** Bounds the work for a long phrase. */
const MOST_POINTS = 160;
/** How far the attempt may run ahead or behind, as a share of the phrase. */
const LEEWAY = 0.2;
/** In semitones, for each step in which one voice waits for the other. */
const WAIT_COST = 0.4;
const LONGEST_BRIDGE_FRAMES = 8;
const MOST_RANGE_RATIO = 1.4;
/** The mean distance, in semitones, that scores 50. */
const HALF_MARK_DISTANCE = 1.5;
/** An attempt with more than this many times the reference's voice, or as much less, is another phrase. */
const MOST_LENGTH_RATIO = 2;

export interface Comparison {
  /** From 0 to 100. */
  score: number;
  /** The attempt, on the reference's time line. */
  aligned: Contour;
}

/** Draws the melody on through consonants and creak, and shortens pauses to their length. */
function unbroken(contour: Contour): { pitches: number[]; places: (number | null)[] } {
  const pitches: number[] = [];
  let gap = 0;
  const places = contour.map((pitch) => {
    if (pitch === null) {
      gap = Math.min(gap + 1, LONGEST_BRIDGE_FRAMES);
      return null;
    }
    if (gap > 0) pitches.push(...stretched([pitches.at(-1)!, pitch], gap + 2).slice(1, -1));
    gap = 0;
    return pitches.push(pitch) - 1;
  });
  return { pitches, places };
}

const meanOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length;

function spreadOf(pitches: number[]): number {
  const mean = meanOf(pitches);
  return Math.sqrt(meanOf(pitches.map((pitch) => (pitch - mean) ** 2)));
}

/** Some people use more of their range than others, and are no less right for it. */
function inRangeOf(reference: number[], attempt: number[]): number[] {
  const ratio = spreadOf(reference) / spreadOf(attempt) || 1;
  const gain = Math.min(MOST_RANGE_RATIO, Math.max(1 / MOST_RANGE_RATIO, ratio));
  const [from, to] = [meanOf(attempt), meanOf(reference)];
  return attempt.map((pitch) => to + (pitch - from) * gain);
}

function stretched(pitches: number[], length: number): number[] {
  return Array.from({ length }, (_, at) => {
    const place = (at * (pitches.length - 1)) / (length - 1);
    const [before, after] = [pitches[Math.floor(place)]!, pitches[Math.ceil(place)]!];
    return before + (after - before) * (place % 1);
  });
}

/** Dynamic time warping of two lines of one length. Gives the attempt's point for each of the reference's. */
function warp(reference: number[], attempt: number[]): { distance: number; partners: number[] } {
  const { length } = reference;
  const reach = Math.ceil(length * LEEWAY);
  const width = length + 1;
  const costs = new Float32Array(width * width).fill(Infinity);
  costs[0] = 0;
  for (let row = 1; row <= length; row++) {
    for (let column = Math.max(1, row - reach); column <= Math.min(length, row + reach); column++) {
      const at = row * width + column;
      const waiting = Math.min(costs[at - 1]!, costs[at - width]!) + WAIT_COST;
      costs[at] =
        Math.abs(reference[row - 1]! - attempt[column - 1]!) +
        Math.min(costs[at - width - 1]!, waiting);
    }
  }
  const partners = new Array<number>(length);
  for (let at = costs.length - 1; at > 0;) {
    partners[Math.floor(at / width) - 1] = (at % width) - 1;
    const waited = costs[at - 1]! < costs[at - width]! ? at - 1 : at - width;
    at = costs[at - width - 1]! <= costs[waited]! + WAIT_COST ? at - width - 1 : waited;
  }
  return { distance: costs.at(-1)! / length, partners };
}

/** Scores how closely an attempt follows the reference's melody, whatever its pace and pauses. */
export function compareContours(reference: Contour, attempt: Contour): Comparison {
  const [model, copy] = [unbroken(reference), unbroken(attempt)];
  const lengths = [model.pitches.length, copy.pitches.length];
  const points = Math.min(model.pitches.length, MOST_POINTS);
  const [wanted, given] = [stretched(model.pitches, points), stretched(copy.pitches, points)];
  const { distance, partners } = warp(wanted, inRangeOf(wanted, given));
  const closeness = 1 / (1 + (distance / HALF_MARK_DISTANCE) ** 3);
  const wholeness = Math.min(1, (MOST_LENGTH_RATIO * Math.min(...lengths)) / Math.max(...lengths));
  const warped = stretched(
    partners.map((partner) => given[partner]!),
    model.pitches.length,
  );
  return {
    score: Math.round(100 * closeness * wholeness),
    aligned: model.places.map((place) => (place === null ? null : warped[place]!)),
  };
}
