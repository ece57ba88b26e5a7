import { randomUUID } from 'node:crypto';

import type { Lang } from '@lts/protocol';

import type { HeardLine, ListeningOptions } from '../../engines/engines';
import type {
  Draft,
  Recogniser,
  Recognition,
  RecognitionJob,
  Transcript,
} from '../../engines/speech/recogniser';
import { FRAME_SAMPLES } from '../../engines/speech/speechDetector';
import { FRAME_MS, framesIn } from './frames';
import type { RecentAudio } from './RecentAudio';
import type { Stretch } from './Segmenter';
import { spokenText } from './spokenText';

const FIRST_PARTIAL_FRAMES = framesIn(700);
const MIN_REST_FRAMES = framesIn(600);
/** Between partials the recogniser rests this many times as long as the last one took. */
const REST_PER_WORK = 2;
/** How long a line's audio waits in case the translator fails, and English is asked for after all. */
const FALLBACK_WAIT_MS = 10_000;

/** What a stream lends to each of its utterances. */
export interface Hearing {
  recogniser: Recogniser;
  audio: RecentAudio;
  options: ListeningOptions;
  /** Aborted when the stream is released. */
  signal: AbortSignal;
  previousLang?: Lang;
}

/** One run of the recogniser over the utterance so far. */
interface Pass extends Recognition {
  job: RecognitionJob;
  stretch: Stretch;
  controller: AbortController;
}

export interface FinishedLine {
  line: HeardLine;
  toEnglish(): Promise<string | null>;
}

/** Takes one utterance from its first partial to its final. */
export class Utterance {
  readonly id = randomUUID();
  isShown = false;
  private pass?: Pass;
  private draft?: Draft;
  private latestFrame = 0;
  private nextPartialFrame: number;
  private isEnded = false;

  constructor(
    private readonly hearing: Hearing,
    speechFrom: number,
  ) {
    this.nextPartialFrame = speechFrom + FIRST_PARTIAL_FRAMES;
  }

  speaking(stretch: Stretch, mayShowPartial: boolean): void {
    this.latestFrame = stretch.to;
    if (this.pass && !this.pass.job.isPartial) {
      const { transcript } = this.pass;
      this.dropPass();
      void transcript.then(
        (heard) => this.showPartial(heard, stretch),
        () => undefined,
      );
    }
    if (this.pass || !mayShowPartial || stretch.to < this.nextPartialFrame) return;
    const pass = this.startPass(stretch, true);
    void pass.transcript.then(
      (heard) => {
        if (this.pass === pass) this.dropPass();
        const rest = Math.max(MIN_REST_FRAMES, REST_PER_WORK * (this.latestFrame - stretch.to));
        this.nextPartialFrame = this.latestFrame + rest;
        this.showPartial(heard, stretch);
      },
      () => undefined,
    );
  }

  /** Starts on the final while the silence is still too short to be sure of. */
  paused(stretch: Stretch): void {
    this.startPass(stretch, false);
  }

  /** Null when it was only noise. Rejects when the recogniser is lost. */
  async end(stretch: Stretch): Promise<FinishedLine | null> {
    this.isEnded = true;
    const isUnderWay = this.pass?.job.isPartial === false && this.pass.stretch.to === stretch.to;
    const pass = isUnderWay ? this.pass! : this.startPass(stretch, false);
    const transcript = await pass.transcript;
    const line = this.lineOf(transcript, stretch);
    if (line) return { line, toEnglish: this.englishOf(pass, transcript) };
    this.dropPass();
    return null;
  }

  private englishOf({ job, english }: Pass, draft: Transcript): FinishedLine['toEnglish'] {
    if (job.wantsEnglish || draft.lang === 'en') {
      void english.then(() => this.dropPass());
      return () => english;
    }
    setTimeout(() => this.dropPass(), FALLBACK_WAIT_MS).unref();
    return async () => {
      if (!this.pass) return null;
      const again = { ...job, langs: [draft.lang], draft, wantsEnglish: true };
      return this.recognise(again, this.pass.controller).english;
    };
  }

  private startPass(stretch: Stretch, isPartial: boolean): Pass {
    const { audio, options, previousLang, signal } = this.hearing;
    this.dropPass();
    const controller = new AbortController();
    const job: RecognitionJob = {
      samples: audio.copy(stretch.from, stretch.to),
      speechLength: (stretch.speechTo - stretch.from) * FRAME_SAMPLES,
      langs: options.sourceLangs,
      previousLang,
      hints: options.hints,
      draft: this.draft,
      isPartial,
      wantsEnglish: !isPartial && options.wantsEnglish(),
    };
    signal.addEventListener('abort', () => this.dropPass(), { signal: controller.signal });
    return (this.pass = { ...this.recognise(job, controller), job, stretch, controller });
  }

  private recognise(job: RecognitionJob, controller: AbortController): Recognition {
    const { recogniser } = this.hearing;
    const recognition = recogniser.recognise(job, controller.signal);
    recognition.transcript.catch(() => undefined);
    return recognition;
  }

  private dropPass(): void {
    this.pass?.controller.abort();
    this.pass?.job.samples.fill(0);
    this.pass = undefined;
  }

  private showPartial(transcript: Transcript, stretch: Stretch): void {
    const line = this.lineOf(transcript, stretch);
    if (!line || this.isEnded || this.hearing.signal.aborted) return;
    this.draft = transcript;
    this.isShown = true;
    this.hearing.options.onPartial(line);
  }

  private lineOf(transcript: Transcript, { speechFrom, speechTo }: Stretch): HeardLine | null {
    const text = spokenText(transcript, (speechTo - speechFrom) * FRAME_MS);
    if (text === null) return null;
    return { id: this.id, tStartMs: speechFrom * FRAME_MS, lang: transcript.lang, text };
  }
}
