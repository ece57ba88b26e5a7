import type { CloseReason } from '@lts/protocol';

import { logFailure } from '../logFailure';

/** Ends a stream with a named reason. The message never quotes what the client sent. */
export class StreamRefusal extends Error {
  override name = 'StreamRefusal';

  constructor(
    readonly reason: CloseReason,
    message: string,
  ) {
    super(message);
  }
}

/** A failure of the server's own, such as a lost database, invites the client to reconnect. */
export function toStreamRefusal(error: unknown): StreamRefusal {
  if (error instanceof StreamRefusal) return error;
  logFailure('A stream', error);
  return new StreamRefusal('restarting', 'The server failed. Connect again.');
}
