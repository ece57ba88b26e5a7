import type { CloseReason, ServerMessage, StartMessage } from '@lts/protocol';

import { durationMsOf } from '../audio/pcm';
import type { StreamSocket, StreamSocketEvents } from '../ports/streamSocket';
import { Watchdog } from './Watchdog';

/** On a link too slow for speech, audio would pile up and lines would come ever later. */
const MAX_AUDIO_IN_TRANSIT_MS = 10_000;

export type Outcome = CloseReason | 'dropped';

/** One socket, from `start` to its end. Going offline stalls a socket without closing it. */
export class Connection {
  isReady = false;
  /** The server sent more than `ready`, so this connection really worked. */
  hasWorked = false;
  private isStopping = false;
  private sentMs = 0;
  private settle!: (outcome: Outcome) => void;
  readonly outcome = new Promise<Outcome>((resolve) => (this.settle = resolve));
  private readonly socket: StreamSocket;
  private readonly silence: Watchdog;
  private isOver = false;

  constructor(
    openSocket: (events: StreamSocketEvents) => StreamSocket,
    start: StartMessage,
    stallMs: number,
    onMessage: (message: ServerMessage) => void,
  ) {
    this.socket = openSocket({
      onOpen: () => this.socket.send(start),
      onClose: () => this.end('dropped'),
      onMessage: (message) => {
        this.silence.feed();
        if (message.type === 'closed') return this.end(message.reason);
        this.hasWorked = this.isReady;
        this.isReady = true;
        onMessage(message);
        if (message.type === 'tick') this.checkPace(message.receivedMs);
      },
    });
    this.silence = new Watchdog(stallMs, () => this.end('dropped'));
  }

  get takesAudio(): boolean {
    return this.isReady && !this.isStopping && !this.isOver;
  }

  sendAudio(samples: Int16Array): void {
    this.sentMs += durationMsOf(samples);
    this.socket.sendAudio(samples);
  }

  /** Ends billing. The socket stays open for the last line and its translation. */
  stop(): void {
    if (this.takesAudio) this.socket.send({ type: 'stop' });
    else if (!this.isReady) this.end('stopped');
    this.isStopping = true;
  }

  /** By the server's count, since a phone's WebSocket never tells how much it still holds. */
  private checkPace(receivedMs: number): void {
    if (this.takesAudio && this.sentMs - receivedMs > MAX_AUDIO_IN_TRANSIT_MS) this.end('dropped');
  }

  private end(outcome: Outcome): void {
    this.isOver = true;
    this.silence.end();
    this.socket.close();
    this.settle(outcome);
  }
}
