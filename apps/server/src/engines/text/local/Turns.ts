const MAX_WAITING = 32;

interface Waiter {
  sinceMs: number;
  begin(): void;
}

/** Runs one piece of work at a time, in order of arrival. */
export class Turns {
  private isBusy = false;
  private waiting: Waiter[] = [];

  /**
   * Work that has waited `staleAfterMs` gives way to newer work. Under a backlog, strict order
   * would start every line too late for its deadline, and finish none.
   */
  constructor(private readonly staleAfterMs = Infinity) {}

  get isAwaited(): boolean {
    return this.waiting.length > 0;
  }

  async take<Result>(signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
    signal.throwIfAborted();
    if (this.isBusy) await this.wait(signal);
    this.isBusy = true;
    try {
      return await work();
    } finally {
      this.passOn();
    }
  }

  private wait(signal: AbortSignal): Promise<void> {
    return new Promise((begin, reject) => {
      if (this.waiting.length >= MAX_WAITING) throw new RangeError('Too much work is waiting.');
      const waiter = { sinceMs: Date.now(), begin };
      this.waiting.push(waiter);
      signal.addEventListener('abort', () => {
        this.waiting = this.waiting.filter((other) => other !== waiter);
        reject(signal.reason as Error);
      });
    });
  }

  private passOn(): void {
    const fresh = this.waiting.findIndex(({ sinceMs }) => Date.now() - sinceMs < this.staleAfterMs);
    // With none fresh, the index is -1, which takes the newest.
    const [next] = this.waiting.splice(fresh, 1);
    this.isBusy = next !== undefined;
    next?.begin();
  }
}
