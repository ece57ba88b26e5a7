import { setImmediate as afterPendingEvents } from 'node:timers/promises';

import type { Gate } from './Whisper';

/** The most urgent first. */
const URGENCIES = ['final', 'translation', 'partial'] as const;
export type Urgency = (typeof URGENCIES)[number];

interface Waiting {
  rank: number;
  jobNumber: number;
  take(): Promise<void>;
}

/** Lets jobs use the model one short run at a time: the most urgent, and among equals the oldest. */
export class Turns {
  private readonly waiting: Waiting[] = [];
  private jobCount = 0;
  private isServing = false;

  /** A gate for one job. Once `signal` is aborted, it rejects instead of running. */
  gateFor(urgency: () => Urgency, signal: AbortSignal): Gate {
    const jobNumber = this.jobCount++;
    return (run) =>
      new Promise((resolve, reject) => {
        const take = async (): Promise<void> =>
          signal.aborted ? reject(signal.reason as Error) : run().then(resolve, reject);
        this.waiting.push({ rank: URGENCIES.indexOf(urgency()), jobNumber, take });
        if (!this.isServing) void this.serve();
      });
  }

  private async serve(): Promise<void> {
    this.isServing = true;
    for (;;) {
      // New jobs and aborts get to arrive, and the job that just ran to ask for its next turn.
      await afterPendingEvents();
      const next = this.waiting
        .sort((a, b) => a.rank - b.rank || a.jobNumber - b.jobNumber)
        .shift();
      if (!next) break;
      await next.take();
    }
    this.isServing = false;
  }
}
