import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { type Lang, SAMPLE_RATE_HZ } from '@lts/protocol';

import type { Listener, Listening, ListeningOptions } from '../../apps/server/src/engines/engines';
import { ScriptedEngine } from './ScriptedEngine';

export interface ScriptedLine {
  lang: Lang;
  text: string;
  /** What the scripted translator writes; by default a made-up line in the right script. */
  translations?: Partial<Record<Lang, string>>;
  /** The recogniser's own translations, likeliest first, for when the translator's is not to be had. */
  english?: string | string[];
  /** Sent first, under the line's id. */
  partials?: string[];
  /** Holds the final until this settles, or until the stream's audio ends. */
  until?: Promise<unknown> | 'stop';
  finalDelayMs?: number;
  /** The partials are retracted, and no final follows. */
  isNoise?: boolean;
}

class ScriptedListening implements Listening {
  sampleCount = 0;
  isOpen = true;
  isReleased = false;
  private speaking = Promise.resolve();
  private endAudio = () => {};
  private readonly audioEnded = new Promise<void>((resolve) => (this.endAudio = resolve));

  constructor(
    readonly options: ListeningOptions,
    private readonly onAudio: (samples: Int16Array) => void,
  ) {}

  push(samples: Int16Array): void {
    this.sampleCount += samples.length;
    this.onAudio(samples);
  }

  say(line: ScriptedLine): void {
    this.speaking = this.speaking.then(async () => {
      const tStartMs = Math.round((this.sampleCount * 1000) / SAMPLE_RATE_HZ);
      const heard = { id: randomUUID(), tStartMs, lang: line.lang, text: line.text };
      for (const text of line.partials ?? []) this.options.onPartial({ ...heard, text });
      await (line.until === 'stop' ? this.audioEnded : line.until);
      if (line.finalDelayMs) await sleep(line.finalDelayMs);
      if (this.isReleased) return;
      if (line.isNoise) this.options.onRetracted(heard.id);
      else
        this.options.onFinal(heard, async () =>
          [line.english ?? []].flat().map((text, at) => ({ text, logProb: -at })),
        );
    });
  }

  finish(): Promise<void> {
    this.isOpen = false;
    this.endAudio();
    return this.speaking;
  }

  release(): void {
    this.isOpen = false;
    this.isReleased = true;
  }
}

export class ScriptedListener extends ScriptedEngine implements Listener {
  /** Every stream so far, with its `options` (languages, hints) and its `sampleCount`. */
  readonly streams: ScriptedListening[] = [];
  /** Each line's scripted translations, by its text. */
  readonly translations = new Map<string, ScriptedLine['translations']>();
  /** Streams past this many are refused as `busy`. */
  capacity = Infinity;
  onAudio?: (samples: Int16Array) => void;
  private waitingLines: ScriptedLine[] = [];

  get openStreams(): ScriptedListening[] {
    return this.streams.filter(({ isOpen }) => isOpen);
  }

  listen(options: ListeningOptions): Listening | null {
    if (this.openStreams.length >= this.capacity) return null;
    const listening = new ScriptedListening(options, (samples) => {
      this.onAudio?.(samples);
      for (const line of this.waitingLines.splice(0)) listening.say(line);
    });
    this.streams.push(listening);
    return listening;
  }

  /** Heard at once by the streams that have sent audio, or else by the next one that does. */
  say(...lines: ScriptedLine[]): void {
    const hearers = this.openStreams.filter(({ sampleCount }) => sampleCount > 0);
    for (const line of lines) {
      if (line.translations) this.translations.set(line.text, line.translations);
      if (hearers.length === 0) this.waitingLines.push(line);
      for (const hearer of hearers) hearer.say(line);
    }
  }

  /** Ends the open streams with `engine_down`, and refuses new ones until `currentState` is set. */
  fail(): void {
    this.currentState = 'down';
    for (const { options } of this.openStreams) options.onFailure();
  }
}
