import { setMaxListeners } from 'node:events';

import type { Listening, ListeningOptions } from '../../engines/engines';
import type { Recogniser } from '../../engines/speech/recogniser';
import type { DetectorMemory, SpeechDetector } from '../../engines/speech/speechDetector';
import { framesIn } from './frames';
import type { Hearing } from './Pass';
import { RecentAudio } from './RecentAudio';
import { Segmenter, type SegmenterEvent, type Stretch } from './Segmenter';
import { Utterance } from './Utterance';

/** The longest utterance, and time for the detector to restart. */
const BUFFER_FRAMES = framesIn(60_000);
/** A recogniser that owes this much speech is not going to catch up. */
const MAX_BACKLOG_FRAMES = framesIn(90_000);
const MAX_DETECTION_FRAMES = framesIn(1000);

/** One stream's audio on its way to lines. */
export class SpeechListening implements Listening {
  private readonly audio = new RecentAudio(BUFFER_FRAMES);
  private readonly segmenter = new Segmenter();
  private readonly lifetime = new AbortController();
  private readonly hearing: Hearing;
  private detectorMemory?: DetectorMemory;
  private detectedFrames = 0;
  private detecting = Promise.resolve();
  private utterance?: Utterance;
  private backlogFrames = 0;
  private reported = Promise.resolve();
  private isFinishing = false;

  constructor(
    private readonly detector: SpeechDetector,
    recogniser: Recogniser,
    private readonly options: ListeningOptions,
  ) {
    // Each line that holds audio waits on this signal, and quick replies make many.
    setMaxListeners(Infinity, this.lifetime.signal);
    this.hearing = { recogniser, options, signal: this.lifetime.signal };
  }

  private get isReleased(): boolean {
    return this.lifetime.signal.aborted;
  }

  push(samples: Int16Array): void {
    if (this.isFinishing || this.isReleased) return;
    if (!this.audio.append(samples)) return this.fail();
    this.detecting = this.detecting.then(() => this.detect()).catch(() => this.fail());
  }

  async finish(): Promise<void> {
    this.isFinishing = true;
    await this.detecting;
    this.handle(this.segmenter.finish());
    await this.reported;
  }

  release(): void {
    this.lifetime.abort();
    this.audio.eraseBefore(Infinity);
  }

  private async detect(): Promise<void> {
    while (!this.isReleased && this.detectedFrames < this.audio.frameCount) {
      const from = this.detectedFrames;
      const samples = this.audio.copy(
        from,
        Math.min(this.audio.frameCount, from + MAX_DETECTION_FRAMES),
      );
      const job = { samples, memory: this.detectorMemory };
      const { probabilities, memory } = await this.detector.detect(job, this.lifetime.signal);
      samples.fill(0);
      this.detectorMemory = memory;
      for (const probability of probabilities) {
        this.detectedFrames += 1;
        this.handle(this.segmenter.advance(probability));
      }
      this.audio.eraseBefore(this.segmenter.oldestNeededFrame);
    }
  }

  private handle(event: SegmenterEvent | null): void {
    if (!event || this.isReleased) return;
    const { type, stretch } = event;
    this.utterance ??= new Utterance(this.hearing, this.audio, () => this.backlogFrames === 0);
    if (type === 'ended') this.end(this.utterance, stretch);
    else this.utterance[type](stretch);
  }

  private end(utterance: Utterance, stretch: Stretch): void {
    this.utterance = undefined;
    const frames = stretch.to - stretch.from;
    this.backlogFrames += frames;
    if (this.backlogFrames > MAX_BACKLOG_FRAMES) return this.fail();
    this.reported = Promise.all([utterance.end(stretch), this.reported]).then(
      ([finished]) => {
        this.backlogFrames -= frames;
        if (this.isReleased) return;
        const isReplaced = finished.some(({ line }) => line.id === utterance.id);
        if (utterance.isShown && !isReplaced) this.options.onRetracted(utterance.id);
        for (const { line, toEnglish } of finished) {
          this.hearing.previousLang = line.lang;
          this.options.onFinal(line, toEnglish);
        }
      },
      () => this.fail(),
    );
  }

  private fail(): void {
    if (this.isReleased) return;
    this.release();
    this.options.onFailure();
  }
}
