import { FRAME_SAMPLES } from '../../engines/speech/speechDetector';

/** A stream's latest audio, in one block of memory that never grows. Positions are in frames. */
export class RecentAudio {
  private readonly samples: Int16Array;
  private firstFrame = 0;
  private length = 0;

  constructor(capacityFrames: number) {
    this.samples = new Int16Array(capacityFrames * FRAME_SAMPLES);
  }

  /** The whole frames received since the stream began. */
  get frameCount(): number {
    return this.firstFrame + Math.floor(this.length / FRAME_SAMPLES);
  }

  /** False, with nothing added, when there is no room. */
  append(samples: Int16Array): boolean {
    if (this.length + samples.length > this.samples.length) return false;
    this.samples.set(samples, this.length);
    this.length += samples.length;
    return true;
  }

  copy(from: number, to: number): Int16Array {
    return this.samples.slice(this.offsetOf(from), this.offsetOf(to));
  }

  /** Overwrites what came before this frame. */
  eraseBefore(frame: number): void {
    const erased = this.offsetOf(frame);
    if (erased === 0) return;
    this.samples.copyWithin(0, erased, this.length).fill(0, this.length - erased, this.length);
    this.length -= erased;
    this.firstFrame += Math.floor(erased / FRAME_SAMPLES);
  }

  private offsetOf(frame: number): number {
    return Math.min(Math.max(0, (frame - this.firstFrame) * FRAME_SAMPLES), this.length);
  }
}
