import { randomUUID } from 'node:crypto';

import type { HeardLine, ToEnglish } from '../../engines/engines';
import type { Draft, Transcript } from '../../engines/speech/recogniser';
import { FRAME_SAMPLES } from '../../engines/speech/speechDetector';
import { FRAME_MS, framesIn } from './frames';
import { type Hearing, Pass } from './Pass';
import type { RecentAudio } from './RecentAudio';
import { speechSpanOf, splitAt, type Stretch } from './Segmenter';
import { spokenText } from './spokenText';

const MIN_REST_FRAMES = framesIn(640);
/** Between partials the recogniser rests this many times as long as the last one took. */
const REST_PER_WORK = 2;

export interface FinishedLine {
  line: HeardLine;
  toEnglish: ToEnglish;
}

function lineOf(id: string, transcript: Transcript, stretch: Stretch): HeardLine | null {
  const { from, to } = speechSpanOf(stretch);
  const text = spokenText(transcript, (to - from) * FRAME_MS, stretch.certainty);
  return text === null ? null : { id, tStartMs: from * FRAME_MS, lang: transcript.lang, text };
}

/** Takes one utterance from its first partial to its final. */
export class Utterance {
  readonly id = randomUUID();
  isShown = false;
  private partial?: Pass;
  /** The final, begun at a pause that may yet turn out to be only a pause. */
  private attempt?: Pass;
  private draft?: Draft;
  private latestFrame = 0;
  private nextPartialFrame?: number;
  private isEnded = false;

  constructor(
    private readonly hearing: Hearing,
    private readonly audio: RecentAudio,
    /** False while an earlier line is unfinished, since this one must not show ahead of it. */
    private readonly mayShow: () => boolean,
  ) {}

  speaking(stretch: Stretch): void {
    this.attempt?.drop();
    this.attempt = undefined;
    this.latestFrame = stretch.to;
    this.nextPartialFrame ??= stretch.to + MIN_REST_FRAMES;
    const isDue = stretch.to >= this.nextPartialFrame && (this.partial?.isDropped ?? true);
    if (!isDue || stretch.to < this.audio.frameCount || !this.mayShow()) return;
    this.partial = this.passOver(stretch, true);
    void this.showWhenHeard(this.partial);
  }

  paused(stretch: Stretch): void {
    this.attempt = this.passOver(stretch, false);
    void this.showWhenHeard(this.attempt);
  }

  /** No lines if it was only noise, and several if the language changed. Rejects if the recogniser is lost. */
  end(stretch: Stretch): Promise<FinishedLine[]> {
    this.isEnded = true;
    this.partial?.drop();
    if (this.attempt?.stretch !== stretch) {
      this.attempt?.drop();
      this.attempt = this.passOver(stretch, false);
    }
    return this.linesOf(this.attempt, this.id);
  }

  private passOver(stretch: Stretch, isPartial: boolean): Pass {
    const samples = this.audio.copy(stretch.from, stretch.to);
    return new Pass(this.hearing, { stretch, samples, draft: this.draft, isPartial });
  }

  private async showWhenHeard(pass: Pass): Promise<void> {
    const heard = await pass.recognition.heard.catch(() => null);
    if (!heard || pass.isDropped || this.isEnded) return;
    this.partial?.drop();
    const workFrames = this.latestFrame - pass.stretch.to;
    this.nextPartialFrame =
      this.latestFrame + Math.max(MIN_REST_FRAMES, REST_PER_WORK * workFrames);
    if ('changesAt' in heard) return;
    this.draft = heard;
    const line = lineOf(this.id, heard, pass.stretch);
    if (!line || !this.mayShow()) return;
    this.isShown = true;
    this.hearing.options.onPartial(line);
  }

  private async linesOf(pass: Pass, id: string): Promise<FinishedLine[]> {
    const heard = await pass.recognition.heard;
    if ('changesAt' in heard) return this.linesOfEachSide(pass, heard.changesAt, id);
    const line = lineOf(id, heard, pass.stretch);
    if (line) return [{ line, toEnglish: pass.keepForEnglish(heard) }];
    pass.drop();
    return [];
  }

  private async linesOfEachSide(whole: Pass, offset: number, id: string): Promise<FinishedLine[]> {
    const { stretch, job } = whole;
    const [before, after] = splitAt(stretch, stretch.from + offset / FRAME_SAMPLES);
    const sides = [
      this.linesOf(
        new Pass(this.hearing, {
          stretch: before,
          samples: job.samples.slice(0, offset),
          draft: this.draft,
        }),
        id,
      ),
      this.linesOf(
        new Pass(this.hearing, { stretch: after, samples: job.samples.slice(offset) }),
        randomUUID(),
      ),
    ];
    whole.drop();
    return (await Promise.all(sides)).flat();
  }
}
