const CHECKS = 4;

/**
 * Calls back when nothing has come for a while. It counts checks and not time, so that a stall of
 * the app's own thread, with news queued behind it, is not taken for silence.
 */
export class Watchdog {
  private missedChecks = 0;
  private readonly timer: ReturnType<typeof setInterval>;

  constructor(limitMs: number, onSilence: () => void) {
    this.timer = setInterval(() => {
      if (this.missedChecks++ < CHECKS) return;
      this.end();
      onSilence();
    }, limitMs / CHECKS);
  }

  feed(): void {
    this.missedChecks = 0;
  }

  end(): void {
    clearInterval(this.timer);
  }
}
