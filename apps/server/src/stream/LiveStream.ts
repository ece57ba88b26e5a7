import { setTimeout } from 'node:timers';

import type { ServerMessage, StartMessage } from '@lts/protocol';

import type { ServerContext } from '../context';
import type { Listening } from '../engines/engines';
import { logFailure } from '../logFailure';
import type { Admission } from './admit';
import { AudioClock } from './AudioClock';
import { Meter } from './Meter';
import { StreamRefusal, toStreamRefusal } from './StreamRefusal';
import { Transcript } from './Transcript';
import { withinTime } from './withinTime';

/** A little over a second, so that it sounds only when no second has been charged. */
const UNCHARGED_TICK_MS = 1500;
const MAX_RECOGNISER_DOWN_MS = 30_000;
const MAX_LAST_LINE_MS = 30_000;

interface StreamClient {
  send(message: ServerMessage): void;
  end(refusal: StreamRefusal): void;
}

const recogniserDown = (): StreamRefusal =>
  new StreamRefusal('engine_down', 'The recogniser is not running.');

/** An admitted stream, from `ready` to its last line: audio in, lines out, seconds charged. */
export class LiveStream {
  private readonly transcript: Transcript;
  private readonly listening: Listening;
  private readonly meter: Meter;
  private readonly audioClock: AudioClock;
  private readonly tickTimer: NodeJS.Timeout;
  private heardUntilMs = 0;
  private stopWaiting = (): void => undefined;
  private readonly lost = new Promise<void>((resolve) => (this.stopWaiting = resolve));

  constructor(
    start: StartMessage,
    { caller, secondsLeft }: Admission,
    private readonly context: ServerContext,
    private readonly client: StreamClient,
  ) {
    this.transcript = new Transcript(start.targetLangs, context.engines, client.send);
    this.listening = this.listen(start);
    this.meter = new Meter(context, caller, secondsLeft, {
      onCharged: (reading) => {
        this.tick();
        if (reading.secondsLeft > 0) return;
        client.end(new StreamRefusal('no_balance', 'No time is left.'));
      },
      onFailure: (error) => client.end(toStreamRefusal(error)),
    });
    this.audioClock = new AudioClock(performance.now());
    this.tickTimer = setTimeout(() => this.tick(), UNCHARGED_TICK_MS);
    client.send({ type: 'ready' });
  }

  /** Time in which the recogniser is down is charged only if it comes back to hear it. */
  push(samples: Int16Array): void {
    this.audioClock.addFrame(samples.length, performance.now());
    if (samples.length > 0) this.listening.push(samples);
    const { billableMs } = this.audioClock;
    if (this.context.engines.listener.state() === 'ready') {
      this.heardUntilMs = billableMs;
      this.meter.advanceTo(billableMs);
    } else if (billableMs - this.heardUntilMs > MAX_RECOGNISER_DOWN_MS) {
      this.stopWaiting();
      throw recogniserDown();
    }
  }

  /** Ends billing, and then finishes the last line and its translations free of charge. */
  async finish(): Promise<void> {
    const settled = this.meter.settle();
    await withinTime(MAX_LAST_LINE_MS, () =>
      Promise.race([this.lost, this.listening.finish()]),
    ).catch((error: unknown) => logFailure("A stream's last line", error));
    await Promise.all([settled, this.transcript.flush()]);
    clearTimeout(this.tickTimer);
    this.listening.release();
  }

  /** Nobody is left to read, so no engine need go on working. */
  abandon(): void {
    this.stopWaiting();
    this.transcript.abandon();
  }

  private listen({ sourceLangs, targetLangs, hints }: StartMessage): Listening {
    const { listener, translator } = this.context.engines;
    if (listener.state() !== 'ready') throw recogniserDown();
    const listening = listener.listen({
      sourceLangs: [...new Set(sourceLangs)],
      hints: hints.filter(({ lang, text }) => sourceLangs.includes(lang) && text.trim() !== ''),
      wantsEnglish: () => targetLangs.includes('en') && translator.state() !== 'ready',
      onPartial: (line) => this.transcript.addPartial(line),
      onFinal: (line, toEnglish) => this.transcript.addFinal(line, toEnglish),
      onRetracted: (id) => this.transcript.retract(id),
      onFailure: () => {
        this.stopWaiting();
        this.client.end(recogniserDown());
      },
    });
    if (!listening) throw new StreamRefusal('busy', 'The server is full. Try again shortly.');
    return listening;
  }

  private tick(): void {
    const translator = this.context.engines.translator.state();
    const receivedMs = Math.floor(this.audioClock.receivedMs);
    this.client.send({ type: 'tick', ...this.meter.reading, receivedMs, translator });
    this.tickTimer.refresh();
  }
}
