import { framesIn } from './frames';

const STARTS_AT_PROBABILITY = 0.5;
const GOES_ON_AT_PROBABILITY = 0.35;
/** Soft beginnings are not detected, so an utterance takes in what came just before. */
const LEAD_FRAMES = framesIn(320);
/** Anything shorter is a click. */
const MIN_SPEECH_FRAMES = framesIn(128);
const PAUSE_FRAMES = framesIn(96);
export const MAX_UTTERANCE_FRAMES = framesIn(18_000);
/** A speaker who never pauses is cut at the least speech-like moment of this last stretch. */
const CUT_SEARCH_FRAMES = framesIn(4000);

/** The longer someone has talked, the shorter the silence that ends the line. */
function endingSilenceFrames(spokenFrames: number): number {
  if (spokenFrames < framesIn(6000)) return framesIn(544);
  return spokenFrames < framesIn(12_000) ? framesIn(416) : framesIn(192);
}

/** A span of frames, end exclusive. */
export interface Frames {
  from: number;
  to: number;
}

/** An utterance, or as much of it as there is so far, with a little silence at each end. */
export interface Stretch extends Frames {
  /** The runs of speech in it, between which the speaker paused. Never empty. */
  speech: Frames[];
  /** The mean probability of speech in those runs. */
  certainty: number;
}

export interface SegmenterEvent {
  /**
   * `speaking` comes with each frame of speech. `paused` says that the utterance may be over, and
   * unless `speaking` comes again, `ended` follows with the same stretch.
   */
  type: 'speaking' | 'paused' | 'ended';
  stretch: Stretch;
}

export function speechSpanOf({ speech }: Stretch): Frames {
  return { from: speech[0]!.from, to: speech.at(-1)!.to };
}

export function spokenFramesOf(speech: Frames[]): number {
  return speech.reduce((sum, { from, to }) => sum + to - from, 0);
}

/** The parts of a stretch before and from a frame that has speech on both sides. */
export function splitAt(
  { from, to, speech, certainty }: Stretch,
  frame: number,
): [Stretch, Stretch] {
  const part = (start: number, end: number): Stretch => ({
    from: start,
    to: end,
    certainty,
    speech: speech
      .map((run) => ({ from: Math.max(run.from, start), to: Math.min(run.to, end) }))
      .filter((run) => run.from < run.to),
  });
  return [part(from, frame), part(frame, to)];
}

/** Cuts a stream into utterances, from the probability of speech in each frame. */
export class Segmenter {
  private frameCount = 0;
  private lastEnd = 0;
  /** It stops growing at a pause, and catches up if the speaker goes on. */
  private open?: Stretch;
  private isPaused = false;
  private isTold = false;
  private readonly recent: number[] = [];

  /** Audio before this frame will not be asked for again. */
  get oldestNeededFrame(): number {
    return this.open?.from ?? Math.max(this.lastEnd, this.frameCount - LEAD_FRAMES);
  }

  advance(probability: number): SegmenterEvent | null {
    const from = this.oldestNeededFrame;
    const to = ++this.frameCount;
    if (this.recent.push(probability) > CUT_SEARCH_FRAMES) this.recent.shift();

    const goesOn = this.open !== undefined && !this.isPaused;
    if (probability < (goesOn ? GOES_ON_AT_PROBABILITY : STARTS_AT_PROBABILITY)) {
      return this.open ? this.inSilence(this.open) : null;
    }
    const speech = [...(this.open?.speech ?? [])];
    speech.push({ from: goesOn ? speech.pop()!.from : to - 1, to });
    const before = this.open?.certainty ?? 0;
    const certainty = before + (probability - before) / spokenFramesOf(speech);
    this.open = { from, to, speech, certainty };
    this.isPaused = false;
    return to - from >= MAX_UTTERANCE_FRAMES ? this.cutMidSpeech(this.open) : this.tell('speaking');
  }

  /** Ends the utterance, if there is one. */
  finish(): SegmenterEvent | null {
    const event = this.tell('ended');
    this.lastEnd = event?.stretch.to ?? this.lastEnd;
    this.open = undefined;
    this.isTold = false;
    return event;
  }

  private inSilence(open: Stretch): SegmenterEvent | null {
    const { from, to } = speechSpanOf(open);
    const silentFrames = this.frameCount - to;
    if (silentFrames >= endingSilenceFrames(to - from)) return this.finish();
    if (this.isPaused) return null;
    this.open = { ...open, to: this.frameCount };
    this.isPaused = silentFrames === PAUSE_FRAMES;
    return this.isPaused ? this.tell('paused') : null;
  }

  private cutMidSpeech(open: Stretch): SegmenterEvent {
    const quietest = this.recent.lastIndexOf(Math.min(...this.recent));
    const [stretch, rest] = splitAt(open, this.frameCount - this.recent.length + quietest);
    this.open = rest;
    return { type: 'ended', stretch };
  }

  private tell(type: SegmenterEvent['type']): SegmenterEvent | null {
    if (!this.open) return null;
    this.isTold ||= spokenFramesOf(this.open.speech) >= MIN_SPEECH_FRAMES;
    return this.isTold ? { type, stretch: this.open } : null;
  }
}
