import type { EngineState, Hint, ServerMessage } from '@lts/protocol';

import { durationMsOf, loudnessOf } from '@/domain/audio/pcm';
import { Connection, type Outcome } from '@/domain/live/Connection';
import { Ear } from '@/domain/live/Ear';
import type { Halt } from '@/domain/live/liveState';
import { type LivePlan, targetLangsOf } from '@/domain/live/plan';
import type { Services } from '@/domain/ports/services';

import { readHints } from './hints';

export interface StreamTiming {
  /** The server ticks at least every 1.5 s. */
  stallMs: number;
  /** One wait for each reconnect in an outage. */
  backoffMs: number[];
}

const TIMING: StreamTiming = { stallMs: 5000, backoffMs: [500, 2000, 5000] };

/** Speech from just before `ready` is sent too, so that a first word is not clipped. */
const MAX_HELD_AUDIO_MS = 800;

const MAX_PREPARING_MS = 8000;

const REFUSALS: Partial<Record<Outcome, Halt | 'noBalance'>> = {
  no_balance: 'noBalance',
  busy: 'busy',
  engine_down: 'engineDown',
  unauthorized: 'refused',
  bad_request: 'refused',
};

/** What a stream's first message needs. */
interface Opening {
  backend: ReturnType<Services['backend']>;
  token: string;
  hints: Hint[];
}

export interface StretchEvents {
  onLoudness(loudness: number): void;
  onTranslator(state: EngineState): void;
  /** The connection's first sample was heard this long ago. */
  onConnected(heldMs: number): void;
  onMessage(message: ServerMessage): void;
  onDisconnected(): void;
  onOutage(): void;
  /** The stretch cannot go on, and should be ended. */
  onHalt(halt: Halt | 'noBalance'): void;
}

/** From a start or Resume to the next pause: one open microphone, over as many sockets as it takes. */
export class Stretch {
  private readonly ear: Ear;
  private readonly held: Int16Array[] = [];
  private heldMs = 0;
  private connection?: Connection;
  private stopWatchingForeground?: () => void;
  private isTranslatorKnown = false;
  private isEnded = false;
  private markEnded!: () => void;
  private readonly ended = new Promise<void>((resolve) => (this.markEnded = resolve));

  constructor(
    private readonly services: Services,
    private readonly plan: LivePlan,
    private readonly events: StretchEvents,
    private readonly timing = TIMING,
  ) {
    this.ear = new Ear((samples) => this.forward(samples), events.onHalt);
  }

  /** Connects once `earlier` has delivered its last line, and resolves once this one has. */
  async run(earlier: Promise<void>): Promise<void> {
    const microphone = this.ear.open(this.services.microphone);
    // Only the socket waits for the microphone, since billing starts with it.
    let opening = this.prepare();
    await Promise.race([microphone, this.ended]);
    if (!this.isEnded) {
      this.stopWatchingForeground = this.services.onLeftForeground(() =>
        this.events.onHalt('away'),
      );
    }
    await earlier;
    let reconnects = 0;
    while (!this.isEnded) {
      const outcome = await this.connect(opening).catch((): Outcome => 'dropped');
      if (this.isEnded) return;
      if (this.connection?.hasWorked) reconnects = 0;
      const waitMs = this.timing.backoffMs[reconnects++];
      const halt = REFUSALS[outcome] ?? (waitMs === undefined ? 'connectionLost' : null);
      if (halt) return this.events.onHalt(halt);
      this.events.onOutage();
      await this.waitAtMost(waitMs!, this.ended);
      if (!this.isEnded) opening = this.prepare();
    }
  }

  end(): void {
    this.isEnded = true;
    this.ear.close();
    this.takeHeldAudio();
    this.stopWatchingForeground?.();
    this.connection?.stop();
    this.events.onLoudness(0);
    this.markEnded();
  }

  /** Gives null if it fails. */
  private prepare(): Promise<Opening | null> {
    const { services, plan } = this;
    const backend = services.backend();
    return Promise.all([
      backend.token(),
      readHints(services, plan.sourceLangs),
      this.askHealth(),
    ]).then(
      ([token, hints]) => ({ backend, token, hints }),
      () => null,
    );
  }

  private async connect(opening: Promise<Opening | null>): Promise<Outcome> {
    const { services, plan } = this;
    this.connection = undefined;
    const prepared = await this.waitAtMost(MAX_PREPARING_MS, opening);
    if (!prepared || this.isEnded) return 'dropped';
    const { backend, token, hints } = prepared;
    const { mode, sourceLangs } = plan;
    const connection = new Connection(
      (events) => services.openStreamSocket(backend.address, events),
      { type: 'start', token, mode, sourceLangs, targetLangs: targetLangsOf(plan), hints },
      this.timing.stallMs,
      (message) => this.receive(message),
    );
    this.connection = connection;
    const outcome = await connection.outcome;
    if (connection.isReady) this.events.onDisconnected();
    if (outcome === 'unauthorized') await backend.forgetToken(token);
    return outcome;
  }

  /** Gives nothing if the time runs out, or the stretch ends, first. */
  private waitAtMost<Result>(limitMs: number, work: Promise<Result>): Promise<Result | void> {
    let timer: ReturnType<typeof setTimeout>;
    const late = new Promise<void>((resolve) => (timer = setTimeout(resolve, limitMs)));
    return Promise.race([work, late, this.ended]).finally(() => clearTimeout(timer));
  }

  /** So that the reader is told what they will get before a second is billed. */
  private async askHealth(): Promise<void> {
    if (this.isTranslatorKnown) return;
    this.events.onTranslator((await this.services.backend().health()).translator);
    this.isTranslatorKnown = true;
  }

  private receive(message: ServerMessage): void {
    if (message.type === 'segment') this.ear.noteSpeech();
    if (message.type !== 'ready') return this.events.onMessage(message);
    const { heldMs } = this;
    for (const samples of this.takeHeldAudio()) this.connection?.sendAudio(samples);
    this.events.onConnected(heldMs);
  }

  private forward(samples: Int16Array): void {
    this.events.onLoudness(loudnessOf(samples));
    if (this.connection?.takesAudio) return this.connection.sendAudio(samples);
    this.held.push(samples);
    this.heldMs += durationMsOf(samples);
    while (this.heldMs > MAX_HELD_AUDIO_MS) this.heldMs -= durationMsOf(this.held.shift()!);
  }

  private takeHeldAudio(): Int16Array[] {
    this.heldMs = 0;
    return this.held.splice(0);
  }
}
