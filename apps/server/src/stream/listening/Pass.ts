import type { Lang } from '@lts/protocol';

import type { ListeningOptions, ToEnglish } from '../../engines/engines';
import type {
  Draft,
  Recogniser,
  Recognition,
  RecognitionJob,
} from '../../engines/speech/recogniser';
import { FRAME_SAMPLES } from '../../engines/speech/speechDetector';
import { framesIn } from './frames';
import { speechSpanOf, spokenFramesOf, type Stretch } from './Segmenter';

/** Less speech than this does not show its language well enough to split a line on. */
const MIN_SIDE_FRAMES = framesIn(640);
const MAX_PAUSES_CHECKED = 3;
/** How long a line's audio waits in case the translator fails, and English is asked for after all. */
const FALLBACK_WAIT_MS = 10_000;

/** What a stream lends to each pass. */
export interface Hearing {
  recogniser: Recogniser;
  options: ListeningOptions;
  /** Aborted when the stream is released. */
  signal: AbortSignal;
  previousLang?: Lang;
}

export interface PassInput {
  stretch: Stretch;
  /** The pass owns them, and erases them when it is dropped. */
  samples: Int16Array;
  draft?: Draft;
  isPartial?: boolean;
}

/** The middles of the longest pauses. */
function pausesIn({ speech }: Stretch): number[] {
  const isEnough = (runs: Stretch['speech']): boolean => spokenFramesOf(runs) >= MIN_SIDE_FRAMES;
  return speech
    .flatMap((run, at) =>
      isEnough(speech.slice(0, at)) && isEnough(speech.slice(at))
        ? { from: speech[at - 1]!.to, to: run.from }
        : [],
    )
    .sort((a, b) => b.to - b.from - (a.to - a.from))
    .slice(0, MAX_PAUSES_CHECKED)
    .map(({ from, to }) => Math.ceil((from + to) / 2));
}

/** One run of the recogniser over a stretch of speech, and the audio that it holds meanwhile. */
export class Pass {
  readonly stretch: Stretch;
  readonly job: RecognitionJob;
  readonly recognition: Recognition;
  private readonly lifetime = new AbortController();

  constructor(
    private readonly hearing: Hearing,
    { stretch, samples, draft, isPartial = false }: PassInput,
  ) {
    const { options, previousLang, signal } = hearing;
    const offsetOf = (frame: number): number => (frame - stretch.from) * FRAME_SAMPLES;
    this.stretch = stretch;
    this.job = {
      samples,
      speechLength: offsetOf(speechSpanOf(stretch).to),
      pauses: pausesIn(stretch).map(offsetOf),
      langs: options.sourceLangs,
      previousLang,
      hints: options.hints,
      draft,
      isPartial,
      wantsEnglish: !isPartial && options.wantsEnglish(),
    };
    this.recognition = this.recognise(this.job);
    if (signal.aborted) this.drop();
    signal.addEventListener('abort', () => this.drop(), { signal: this.lifetime.signal });
  }

  get isDropped(): boolean {
    return this.lifetime.signal.aborted;
  }

  drop(): void {
    this.lifetime.abort();
    this.job.samples.fill(0);
  }

  /** Gives the way to a finished line's English, and drops the pass once that has no use for it. */
  keepForEnglish(draft: Draft): ToEnglish {
    const { english } = this.recognition;
    if (this.job.wantsEnglish || draft.lang === 'en') {
      void english.then(() => this.drop());
      return () => english;
    }
    const expiry = setTimeout(() => this.drop(), FALLBACK_WAIT_MS).unref();
    let late: Recognition['english'] | undefined;
    return async () => {
      if (late || this.isDropped) return late ?? [];
      clearTimeout(expiry);
      const job = { ...this.job, langs: [draft.lang], draft, wantsEnglish: true };
      return (late = this.recognise(job).english.finally(() => this.drop()));
    };
  }

  private recognise(job: RecognitionJob): Recognition {
    const recognition = this.hearing.recogniser.recognise(job, this.lifetime.signal);
    // Nobody waits for a pass that was dropped.
    recognition.heard.catch(() => undefined);
    return recognition;
  }
}
