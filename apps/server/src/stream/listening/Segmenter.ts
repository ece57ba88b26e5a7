import { framesIn } from './frames';

export const G = {
  on: 0.5,
  off: 0.35,
  lead: 320,
  pause: 130,
  min: 96,
  silences: [
    [0, 560],
    [6000, 400],
    [12000, 200],
  ],
  max: 18000,
};
/** A speaker who never pauses is cut at the least speech-like moment of this last stretch. */
const CUT_SEARCH_FRAMES = framesIn(4000);

/** Frames of a stream, ends exclusive. */
export interface Stretch {
  /** With some silence before and after the speech, since soft edges are not detected. */
  from: number;
  to: number;
  speechFrom: number;
  speechTo: number;
}

export interface SegmenterEvent {
  /**
   * `speaking` comes with each frame of speech. `paused` says that the utterance may be over, and
   * unless `speaking` comes again, `ended` follows with the same stretch.
   */
  type: 'speaking' | 'paused' | 'ended';
  stretch: Stretch;
}

interface OpenUtterance extends Omit<Stretch, 'to'> {
  speechFrames: number;
  paused?: Stretch;
}

/** Cuts a stream into utterances, from the probability of speech in each frame. */
export class Segmenter {
  private frameCount = 0;
  private lastEnd = 0;
  private open?: OpenUtterance;
  private readonly recent: number[] = [];

  /** Audio before this frame will not be asked for again. */
  get oldestNeededFrame(): number {
    return this.open?.from ?? Math.max(this.lastEnd, this.frameCount - framesIn(G.lead));
  }

  advance(probability: number): SegmenterEvent | null {
    const frame = this.frameCount;
    const isSpeech = probability >= (this.open && !this.open.paused ? G.off : G.on);
    if (isSpeech) {
      this.open ??= {
        from: this.oldestNeededFrame,
        speechFrom: frame,
        speechTo: frame,
        speechFrames: 0,
      };
      Object.assign(this.open, {
        speechTo: frame + 1,
        speechFrames: this.open.speechFrames + 1,
        paused: undefined,
      });
    }
    this.frameCount += 1;
    if (this.recent.push(probability) > CUT_SEARCH_FRAMES) this.recent.shift();

    const { open } = this;
    if (!open) return null;
    if (!isSpeech) return this.inSilence(open);
    if (this.frameCount - open.from >= framesIn(G.max)) return this.cutMidSpeech(open);
    return this.tell('speaking', open);
  }

  /** Ends the utterance, if there is one. */
  finish(): SegmenterEvent | null {
    const event = this.open ? this.tell('ended', this.open) : null;
    this.lastEnd = event?.stretch.to ?? this.lastEnd;
    this.open = undefined;
    return event;
  }

  private inSilence(open: OpenUtterance): SegmenterEvent | null {
    const silentFrames = this.frameCount - open.speechTo;
    const [, neededMs] = G.silences.findLast(
      ([afterMs]) => open.speechTo - open.speechFrom >= framesIn(afterMs!),
    )!;
    if (silentFrames >= framesIn(neededMs!)) return this.finish();
    if (silentFrames !== framesIn(G.pause)) return null;
    open.paused = this.stretchOf(open);
    return this.tell('paused', open);
  }

  private cutMidSpeech(open: OpenUtterance): SegmenterEvent {
    const cut =
      this.frameCount - this.recent.length + this.recent.lastIndexOf(Math.min(...this.recent));
    this.open = { ...open, from: cut, speechFrom: cut };
    return { type: 'ended', stretch: { ...this.stretchOf(open), to: cut, speechTo: cut } };
  }

  /** A click is too short to be told of. */
  private tell(type: SegmenterEvent['type'], open: OpenUtterance): SegmenterEvent | null {
    return open.speechFrames < framesIn(G.min) ? null : { type, stretch: this.stretchOf(open) };
  }

  private stretchOf({ from, speechFrom, speechTo, paused }: OpenUtterance): Stretch {
    return paused ?? { from, to: this.frameCount, speechFrom, speechTo };
  }
}
