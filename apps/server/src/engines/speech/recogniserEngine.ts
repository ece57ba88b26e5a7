import { SAMPLE_RATE_HZ } from '@lts/protocol';

import type { CallContext } from '../process/messages';
import type { WhisperFiles } from './ensureSpeechModels';
import type { RecognitionJob } from './recogniser';
import { Transcriber } from './transcribe';
import { Turns, type Urgency } from './Turns';
import { Whisper } from './Whisper';

export interface RecogniserConfig {
  files: WhisperFiles;
  threads: number;
}

export type RecogniserMethods = {
  /** Reports the transcript as soon as there is one, and resolves to its English. */
  recognise(job: RecognitionJob, context: CallContext): Promise<string | null>;
};

const MIN_WINDOW_SECONDS = 8;
const SILENCE_AFTER_SECONDS = 2;

export async function load({ files, threads }: RecogniserConfig): Promise<RecogniserMethods> {
  const whisper = await Whisper.open(files, threads);
  const turns = new Turns();
  return {
    async recognise(job, { signal, report }) {
      let urgency: Urgency = job.isPartial ? 'partial' : 'final';
      const gate = turns.gateFor(() => urgency, signal);
      const seconds = job.samples.length / SAMPLE_RATE_HZ + SILENCE_AFTER_SECONDS;
      const tree = await whisper.hear(job.samples, Math.max(seconds, MIN_WINDOW_SECONDS), gate);
      const transcriber = new Transcriber(tree, whisper.vocabulary, job);
      const transcript = await transcriber.transcribe();
      report(transcript);
      if (!job.wantsEnglish || transcript.lang === 'en') return null;
      urgency = 'translation';
      return transcriber.translate(transcript.lang);
    },
  };
}
