import { setImmediate as settle } from 'node:timers/promises';

import type { HeardLine, ListeningOptions } from '../../src/engines/engines';
import type {
  EnglishWording,
  LanguageChange,
  Recogniser,
  RecognitionJob,
  Transcript,
} from '../../src/engines/speech/recogniser';
import { FRAME_SAMPLES, type SpeechDetector } from '../../src/engines/speech/speechDetector';
import { framesIn } from '../../src/stream/listening/frames';
import { SpeechListening } from '../../src/stream/listening/SpeechListening';

export const VOICE = 1000;

/** Takes any frame that is not silent for speech. */
export const loudnessDetector: SpeechDetector = {
  detect: async ({ samples }) => ({
    probabilities: Array.from({ length: samples.length / FRAME_SAMPLES }, (_, frame) =>
      samples[frame * FRAME_SAMPLES] ? 1 : 0,
    ),
  }),
};

export interface Call {
  job: RecognitionJob;
  signal: AbortSignal;
  answer(heard: Partial<Transcript> | LanguageChange, english?: string): Promise<void>;
  fail(): Promise<void>;
}

/** Holds each job until the test answers it. */
export class HeldRecogniser implements Recogniser {
  readonly calls: Call[] = [];

  get finals() {
    return this.calls.filter(({ job }) => !job.isPartial);
  }

  get partials() {
    return this.calls.filter(({ job }) => job.isPartial);
  }

  recognise(job: RecognitionJob, signal: AbortSignal) {
    let english: EnglishWording[] = [];
    const heard = new Promise<Transcript | LanguageChange>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      const sure: Transcript = {
        lang: 'ja',
        text: 'はい',
        tokens: [],
        confidence: -0.1,
        noSpeech: 0,
        isRunaway: false,
      };
      this.calls.push({
        job,
        signal,
        answer(given, translation) {
          english = job.wantsEnglish && translation ? [{ text: translation, logProb: 0 }] : [];
          resolve('changesAt' in given ? given : { ...sure, ...given });
          return settle();
        },
        fail() {
          reject(new Error('The recogniser is not running.'));
          return settle();
        },
      });
    });
    return {
      heard,
      english: heard.then(
        () => english,
        () => [],
      ),
    };
  }
}

export function startStory(overrides: Partial<ListeningOptions> = {}, detector = loudnessDetector) {
  const told: string[] = [];
  const partials: HeardLine[] = [];
  const finals: (HeardLine & { toEnglish(): Promise<EnglishWording[]> })[] = [];
  const options: ListeningOptions = {
    sourceLangs: ['ja', 'en'],
    hints: [],
    wantsEnglish: () => true,
    onPartial(line) {
      told.push(`partial ${line.text}`);
      partials.push(line);
    },
    onFinal(line, toEnglish) {
      told.push(`final ${line.text}`);
      finals.push({ ...line, toEnglish });
    },
    onRetracted: (id) => told.push(id === partials.at(-1)?.id ? 'retracted' : 'retracted another'),
    onFailure: () => told.push('failure'),
    ...overrides,
  };
  const recogniser = new HeldRecogniser();
  const listening = new SpeechListening(detector, recogniser, options);
  const play = async (ms: number, level: number) => {
    for (let frame = 0; frame < framesIn(ms); frame++) {
      listening.push(new Int16Array(FRAME_SAMPLES).fill(level));
      await settle();
    }
  };
  const speak = (ms: number) => play(ms, VOICE);
  const pause = (ms: number) => play(ms, 0);
  return { told, partials, finals, options, recogniser, listening, speak, pause };
}
