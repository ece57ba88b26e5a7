import type { Pcm } from '@lts/protocol';

import { trackPitch } from './trackPitch';

/** Semitones from the speaker's own median, frame by frame from first voice to last; null in a gap. */
export type Contour = (number | null)[];

const OCTAVE = 12;
/** No voice moves further in one frame, so a larger step starts a new run. */
const LARGEST_STEP = 4;
const SHORTEST_RUN_FRAMES = 3;
const LEAST_VOICED_FRAMES = 5;
/** The tracker has slipped an octave if a run leaps further over a short gap... */
const LARGEST_LEAP = 8;
const SHORT_GAP_FRAMES = 2;
/** ...or, after a longer gap, lies further from the usual pitch. */
const LARGEST_OFFSET = 10;

interface Run {
  start: number;
  pitches: number[];
}

function medianOf(values: number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1]!;
}

function runsOf(hertz: (number | null)[]): Run[] {
  const runs: Run[] = [];
  hertz.forEach((value, frame) => {
    if (value === null) return;
    const pitch = OCTAVE * Math.log2(value);
    const last = runs.at(-1);
    const goesOn =
      last &&
      last.start + last.pitches.length === frame &&
      Math.abs(pitch - last.pitches.at(-1)!) <= LARGEST_STEP;
    if (goesOn) last.pitches.push(pitch);
    else runs.push({ start: frame, pitches: [pitch] });
  });
  return runs.filter(({ pitches }) => pitches.length >= SHORTEST_RUN_FRAMES);
}

/** Works outwards from the longest run, which is the likeliest to be tracked right. */
function inOneOctave(runs: Run[]): Run[] {
  const lengths = runs.map(({ pitches }) => pitches.length);
  const longest = lengths.indexOf(Math.max(...lengths));
  const usual = medianOf(runs.flatMap(({ pitches }) => pitches));
  const mended = [...runs];
  const mend = (at: number, neighbour: number): void => {
    const [early, late] =
      at < neighbour ? [mended[at]!, mended[neighbour]!] : [mended[neighbour]!, mended[at]!];
    const gapFrames = late.start - early.start - early.pitches.length;
    const leap = (late.pitches[0]! - early.pitches.at(-1)!) * Math.sign(at - neighbour);
    const [error, limit] =
      gapFrames <= SHORT_GAP_FRAMES
        ? [leap, LARGEST_LEAP]
        : [medianOf(runs[at]!.pitches) - usual, LARGEST_OFFSET];
    const shift = Math.abs(error) > limit ? OCTAVE * Math.round(error / OCTAVE) : 0;
    mended[at] = { ...runs[at]!, pitches: runs[at]!.pitches.map((pitch) => pitch - shift) };
  };
  for (let at = longest + 1; at < runs.length; at++) mend(at, at - 1);
  for (let at = longest - 1; at >= 0; at--) mend(at, at + 1);
  return mended;
}

/** Null where there is too little voice to have a melody. */
export function contourOf(audio: Pcm): Contour | null {
  const runs = inOneOctave(runsOf(trackPitch(audio)));
  const voiced = runs.flatMap(({ pitches }) => pitches);
  if (voiced.length < LEAST_VOICED_FRAMES) return null;
  const median = medianOf(voiced);
  const contour: Contour = [];
  for (const { start, pitches } of runs) {
    while (contour.length < start - runs[0]!.start) contour.push(null);
    for (let at = 0; at < pitches.length; at++) {
      const [before = pitches[at]!, after = pitches[at]!] = [pitches[at - 1], pitches[at + 1]];
      contour.push((before + 2 * pitches[at]! + after) / 4 - median);
    }
  }
  return contour;
}
