import type { Clock } from '../../apps/server/src/clock';

/** Runs like a real clock, from wherever it was last put. */
export class SettableClock implements Clock {
  private offsetMs = 0;

  nowMs(): number {
    return Date.now() + this.offsetMs;
  }

  set(time: Date | string | number): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }
}
