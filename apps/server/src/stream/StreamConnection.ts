import { setTimeout } from 'node:timers';

import type { StartMessage } from '@lts/protocol';
import type { WebSocket } from 'ws';

import type { ServerContext } from '../context';
import { admit } from './admit';
import { AudioClock } from './AudioClock';
import { type Incoming, readIncoming } from './clientMessages';
import { LiveStream } from './LiveStream';
import { Outbox } from './Outbox';
import { StreamRefusal, toStreamRefusal } from './StreamRefusal';

const MAX_IDLE_MS = 5000;
const MAX_GOODBYE_MS = 5000;

/** One socket's conversation: `start`, audio, and an end with its reason. */
export class StreamConnection {
  private readonly outbox: Outbox;
  private readonly idleTimer: NodeJS.Timeout;
  private stream?: LiveStream;
  /** What a client sends between `start` and `ready` waits here, within the usual pace. */
  private early?: { messages: Incoming[]; pace: AudioClock };
  private ending?: Promise<void>;

  constructor(
    private readonly socket: WebSocket,
    private readonly context: ServerContext,
    private readonly onEnded: () => void,
  ) {
    this.outbox = new Outbox(socket);
    this.idleTimer = setTimeout(
      () => void this.end(new StreamRefusal('idle', 'No audio came for five seconds.')),
      MAX_IDLE_MS,
    );
    socket.on('message', (data: Buffer, isBinary) =>
      this.unlessEnding(() => this.receive(readIncoming(data, isBinary))),
    );
    socket.on('close', () => {
      this.stream?.abandon();
      void this.end();
    });
  }

  /** The first reason stands. Resolves once the last line is sent and the last second charged. */
  end(refusal?: StreamRefusal): Promise<void> {
    return (this.ending ??= this.finish(refusal).finally(this.onEnded));
  }

  private unlessEnding(step: () => void): void {
    if (this.ending) return;
    try {
      step();
    } catch (error) {
      void this.end(toStreamRefusal(error));
    }
  }

  private receive(message: Incoming): void {
    if (message.type === 'start') {
      if (this.stream ?? this.early) throw new StreamRefusal('bad_request', 'Send start once.');
      void this.start(message);
    } else if (this.early) {
      this.early.pace.addFrame(
        message.type === 'audio' ? message.samples.length : 0,
        performance.now(),
      );
      this.early.messages.push(message);
    } else if (!this.stream) {
      throw new StreamRefusal('bad_request', 'The first message must be start.');
    } else if (message.type === 'stop') {
      void this.end();
    } else {
      if (message.samples.length > 0) this.idleTimer.refresh();
      this.stream.push(message.samples);
    }
  }

  private async start(message: StartMessage): Promise<void> {
    const { messages } = (this.early = { messages: [], pace: new AudioClock(performance.now()) });
    const admission = await admit(message.token, this.context).catch(
      (error: unknown) => void this.end(toStreamRefusal(error)),
    );
    this.early = undefined;
    if (!admission) return;
    this.unlessEnding(() => {
      this.idleTimer.refresh();
      this.stream = new LiveStream(message, admission, this.context, {
        send: (outgoing) => this.outbox.send(outgoing),
        end: (refusal) => void this.end(refusal),
      });
    });
    for (const early of messages) this.unlessEnding(() => this.receive(early));
  }

  private async finish(refusal?: StreamRefusal): Promise<void> {
    clearTimeout(this.idleTimer);
    // Lets `ending` be set first, since finishing can report a further reason to end.
    await Promise.resolve();
    await this.stream?.finish();
    this.outbox.send({
      type: 'closed',
      reason: refusal?.reason ?? 'stopped',
      message: refusal?.message,
    });
    this.socket.close(1000);
    setTimeout(() => this.socket.terminate(), MAX_GOODBYE_MS).unref();
  }
}
