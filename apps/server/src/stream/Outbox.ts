import type { ServerMessage } from '@lts/protocol';
import type { WebSocket } from 'ws';

const DRAFTS_DROPPED_AT_BYTES = 64 * 1024;
const READER_LOST_AT_BYTES = 1024 * 1024;

/** Sends a stream's messages, holding only so much for a client that reads slowly. */
export class Outbox {
  constructor(private readonly socket: Pick<WebSocket, 'bufferedAmount' | 'send' | 'terminate'>) {}

  send(message: ServerMessage): void {
    const unreadBytes = this.socket.bufferedAmount;
    if (unreadBytes > READER_LOST_AT_BYTES) return this.socket.terminate();
    const isDraft = 'isFinal' in message && !message.isFinal;
    if (isDraft && unreadBytes > DRAFTS_DROPPED_AT_BYTES) return;
    this.socket.send(JSON.stringify(message));
  }
}
