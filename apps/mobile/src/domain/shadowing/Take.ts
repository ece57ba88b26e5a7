import { SAMPLE_RATE_HZ } from '@lts/protocol';

import { durationMsOf, loudnessOf } from '../audio/pcm';
import { type Contour, contourOf } from './contour';

/** On `loudnessOf`'s scale, where 0.25 is 11 dB. */
const SPEECH_OVER_ROOM = 0.25;
const CLOSING_SILENCE_MS = 1000;
const LEAST_SPEECH_MS = 150;
const TIME_TO_BEGIN_MS = 4000;

/** How long a learner may take over a phrase that the reference says in `referenceMs`. */
export const longestTakeMs = (referenceMs: number): number => TIME_TO_BEGIN_MS + 2 * referenceMs;

/** One attempt's audio. It exists here alone, until it has been turned into a contour. */
export class Take {
  private readonly samples: Int16Array;
  private length = 0;
  private roomLoudness = 1;
  private speechMs = 0;
  private silenceMs = 0;

  constructor(private readonly referenceMs: number) {
    this.samples = new Int16Array((longestTakeMs(referenceMs) * SAMPLE_RATE_HZ) / 1000);
  }

  /** True once the learner has spoken and fallen silent, or their time is up. */
  get isOver(): boolean {
    // A pause early in a long phrase is a breath, not the end.
    const hasSpoken = this.speechMs >= Math.max(LEAST_SPEECH_MS, this.referenceMs / 3);
    return (
      this.length === this.samples.length || (hasSpoken && this.silenceMs >= CLOSING_SILENCE_MS)
    );
  }

  push(chunk: Int16Array): void {
    const kept = chunk.subarray(0, this.samples.length - this.length);
    this.samples.set(kept, this.length);
    this.length += kept.length;

    const loudness = loudnessOf(chunk);
    // A microphone that is starting gives exact zeros, which say nothing of the room.
    if (chunk.some(Boolean)) this.roomLoudness = Math.min(this.roomLoudness, loudness);
    if (loudness > this.roomLoudness + SPEECH_OVER_ROOM) {
      this.speechMs += durationMsOf(chunk);
      this.silenceMs = 0;
    } else this.silenceMs += durationMsOf(chunk);
  }

  contour(): Contour | null {
    return contourOf({
      samples: this.samples.subarray(0, this.length),
      sampleRate: SAMPLE_RATE_HZ,
    });
  }

  erase(): void {
    this.samples.fill(0);
    this.length = 0;
  }
}
