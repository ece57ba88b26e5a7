import type { Recogniser, Recognition, RecognitionJob } from '../../engines/speech/recogniser';

/** Beyond this share of its time on finals, a recogniser's lines begin to queue. */
const MAX_BUSY_SHARE = 0.7;
const MEMORY_MS = 20_000;

/** Watches how much of a recogniser's time its streams' finals take. Partials can always be dropped. */
export class Workload implements Recogniser {
  readonly streams = new Set<object>();
  private finalsRunning = 0;
  private busyShare = 0;
  private measuredAtMs: number;

  constructor(
    private readonly recogniser: Recogniser,
    private readonly maxStreams: number,
    private readonly nowMs: () => number = () => performance.now(),
  ) {
    this.measuredAtMs = nowMs();
  }

  /** Supposes that one more stream would be as much work as each of those here. */
  hasRoom(): boolean {
    const count = this.streams.size;
    if (count === 0) return true;
    return count < this.maxStreams && (this.measure() * (count + 1)) / count <= MAX_BUSY_SHARE;
  }

  recognise(job: RecognitionJob, signal: AbortSignal): Recognition {
    const recognition = this.recogniser.recognise(job, signal);
    if (!job.isPartial) {
      this.countFinal(1);
      void recognition.english.then(() => this.countFinal(-1));
    }
    return recognition;
  }

  private countFinal(change: number): void {
    this.measure();
    this.finalsRunning += change;
  }

  private measure(): number {
    const nowMs = this.nowMs();
    const remembered = Math.exp((this.measuredAtMs - nowMs) / MEMORY_MS);
    this.measuredAtMs = nowMs;
    this.busyShare = this.busyShare * remembered + (this.finalsRunning > 0 ? 1 - remembered : 0);
    return this.busyShare;
  }
}
