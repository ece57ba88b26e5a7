import { setTimeout as sleep } from 'node:timers/promises';

import type { Engine } from '../engines';

const MAX_ATTEMPTS = 3;
const MAX_WAIT_MS = 30_000;
const POLL_MS = 50;

/** Repeats a call that an engine's crash cut short, once the engine is back. */
export async function outlastRestarts<Result>(
  engine: Pick<Engine, 'state'>,
  call: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    for (
      let waitedMs = 0;
      engine.state() === 'down' && waitedMs < MAX_WAIT_MS;
      waitedMs += POLL_MS
    ) {
      await sleep(POLL_MS, undefined, { signal });
    }
    const wasReady = engine.state() === 'ready';
    try {
      return await call();
    } catch (error) {
      // The audio itself may be what brings the engine down.
      if (signal.aborted || !wasReady || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
