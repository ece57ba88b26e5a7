import { SAMPLE_RATE_HZ } from '@lts/protocol';

import { Dictionary } from '../lexicon/dictionary/Dictionary';
import type { CallContext } from '../process/messages';
import { Transcriber } from './decoding/Transcriber';
import type { WhisperFiles } from './ensureSpeechModels';
import type { EnglishWording, LanguageChange, RecognitionJob, Transcript } from './recogniser';
import { HintFinder } from './soundAlikes/HintFinder';
import { loadSounds } from './soundAlikes/sounds';
import { Speller } from './soundAlikes/Speller';
import { Turns, type Urgency } from './Turns';
import { FULL_WINDOW_SECONDS, Whisper } from './Whisper';

export interface RecogniserConfig {
  files: WhisperFiles;
  dictionaryPath: string;
  threads: number;
}

export type RecogniserMethods = {
  /** Reports what it heard as soon as it knows, and resolves to the English of it. */
  recognise(job: RecognitionJob, context: CallContext): Promise<EnglishWording[]>;
};

/** Whisper learnt on 30 s windows. It errs a little more in a shorter one, which a partial can afford. */
function windowSeconds({ samples, isPartial }: RecognitionJob): number {
  const seconds = samples.length / SAMPLE_RATE_HZ;
  return isPartial ? Math.max(3, seconds + 0.5) : Math.max(6, seconds + 1.5);
}

export async function load({
  files,
  dictionaryPath,
  threads,
}: RecogniserConfig): Promise<RecogniserMethods> {
  const whisper = await Whisper.open(files, threads);
  const speller = new Speller(new HintFinder(loadSounds()), new Dictionary(dictionaryPath));
  const turns = new Turns();
  return {
    async recognise(job, { signal, report }) {
      let urgency: Urgency = job.isPartial ? 'partial' : 'final';
      const gate = turns.gateFor(() => urgency, signal);
      const read = async (seconds: number): Promise<[Transcriber, Transcript | LanguageChange]> => {
        const tree = await whisper.hear(job.samples, seconds, gate);
        const transcriber = new Transcriber(tree, whisper.vocabulary, speller, job);
        const heard = (await transcriber.findLanguageChange()) ?? (await transcriber.transcribe());
        // A short window is the usual cause of a loop, and a loop would cost the line.
        const mayDoBetter = !job.isPartial && seconds < FULL_WINDOW_SECONDS;
        const hasLooped = 'isRunaway' in heard && heard.isRunaway;
        return hasLooped && mayDoBetter ? read(FULL_WINDOW_SECONDS) : [transcriber, heard];
      };
      const [transcriber, heard] = await read(windowSeconds(job));
      report(heard);
      if (!job.wantsEnglish || 'changesAt' in heard || heard.lang === 'en') return [];
      urgency = 'translation';
      return transcriber.translate(heard.lang);
    },
  };
}
