import { MAX_AUDIO_AHEAD_MS, SAMPLE_RATE_HZ } from '@lts/protocol';

import { StreamRefusal } from './StreamRefusal';

/** A microphone's clock runs a little fast or slow, which adds up over hours. */
const MAX_CLOCK_DRIFT = 0.01;
const TIMING_SLACK_MS = 250;
const MAX_FRAMES_PER_MS = 1;

/** Holds a stream to the pace of speech, and says how much of it is to be paid for. */
export class AudioClock {
  private samples = 0;
  private frames = 0;
  private lastAudioAtMs: number;

  constructor(private readonly readyAtMs: number) {
    this.lastAudioAtMs = readyAtMs;
  }

  get receivedMs(): number {
    return (this.samples * 1000) / SAMPLE_RATE_HZ;
  }

  /** From `ready` to the last audio, and never less than the audio's length. */
  get billableMs(): number {
    return Math.max(this.lastAudioAtMs - this.readyAtMs, this.receivedMs);
  }

  /** A frame that is refused is not counted. */
  addFrame(sampleCount: number, nowMs: number): void {
    const allowedMs =
      (nowMs - this.readyAtMs) * (1 + MAX_CLOCK_DRIFT) + MAX_AUDIO_AHEAD_MS + TIMING_SLACK_MS;
    if (((this.samples + sampleCount) * 1000) / SAMPLE_RATE_HZ > allowedMs) {
      throw new StreamRefusal('bad_request', 'Audio came faster than it can be spoken.');
    }
    if (++this.frames > allowedMs * MAX_FRAMES_PER_MS) {
      throw new StreamRefusal('bad_request', 'Send at most 1,000 frames a second.');
    }
    this.samples += sampleCount;
    if (sampleCount > 0) this.lastAudioAtMs = nowMs;
  }
}
