import { durationMsOf } from '../audio/pcm';
import { type Microphone, MicrophoneError } from '../ports/microphone';
import type { Halt } from './liveState';
import { Watchdog } from './Watchdog';

const MAX_WITHOUT_BUFFERS_MS = 2000;
const MAX_ZEROS_MS = 20_000;
const MAX_WITHOUT_SPEECH_MS = 300_000;

/** An open microphone that says when it is no longer worth paying for. */
export class Ear {
  private zerosMs = 0;
  private speechlessMs = 0;
  private buffers?: Watchdog;
  private release?: () => void;
  private isClosed = false;

  constructor(
    private readonly onAudio: (samples: Int16Array) => void,
    private readonly onHalt: (halt: Halt) => void,
  ) {}

  async open(microphone: Microphone): Promise<void> {
    try {
      this.release = await microphone.open((samples) => this.hear(samples));
    } catch (error) {
      if (this.isClosed) return;
      return this.onHalt(error instanceof MicrophoneError ? error.problem : 'unavailable');
    }
    if (this.isClosed) return this.release();
    // A phone call takes the microphone with no event.
    this.buffers = new Watchdog(MAX_WITHOUT_BUFFERS_MS, () => this.onHalt('microphoneStopped'));
  }

  noteSpeech(): void {
    this.speechlessMs = 0;
  }

  close(): void {
    this.isClosed = true;
    this.buffers?.end();
    this.release?.();
  }

  private hear(samples: Int16Array): void {
    if (this.isClosed) return;
    this.buffers?.feed();
    const durationMs = durationMsOf(samples);
    this.zerosMs = samples.some(Boolean) ? 0 : this.zerosMs + durationMs;
    this.speechlessMs += durationMs;
    this.onAudio(samples);
    if (this.zerosMs >= MAX_ZEROS_MS) this.onHalt('microphoneMuted');
    else if (this.speechlessMs >= MAX_WITHOUT_SPEECH_MS) this.onHalt('noSpeech');
  }
}
