import type { EngineState } from '@lts/protocol';

import { Refusal } from '../../refusal';
import type { Settings } from '../../settings';
import type { Lexicon, Voice } from '../engines';
import { modelStoreOf } from '../models/modelStore';
import { EngineUnavailableError } from '../process/EngineProcess';
import { OnDemandProcess } from '../process/OnDemandProcess';
import { withNumbersInWords } from './phonemes/numbers';
import { ensureVoiceFiles } from './voiceFiles';
import type { VoiceMethods } from './voiceProcess';

const IDLE_MS = 120_000;

/** Returns at once: the model downloads behind the server, and is in memory only while in use. */
export function startVoice(settings: Settings, lexicon: Pick<Lexicon, 'analyse'>): Voice {
  let state: EngineState = 'loading';
  let speaker: OnDemandProcess<VoiceMethods> | undefined;

  ensureVoiceFiles(modelStoreOf(settings)).then(
    (config) => {
      if (state === 'none') return;
      const moduleUrl = new URL('./voiceProcess.ts', import.meta.url);
      speaker = new OnDemandProcess(
        { name: 'voice', moduleUrl, config, isBackground: true },
        IDLE_MS,
      );
      state = 'ready';
    },
    (error: Error) => {
      state = 'none';
      console.error(`Shadowing has no voice. ${error.message}`);
    },
  );

  return {
    state: () => state,
    async speak({ phrase, lang }) {
      const text = withNumbersInWords(phrase.normalize('NFKC'), lang);
      const { tokens } = await lexicon.analyse(text, lang);
      if (state !== 'ready') throw new EngineUnavailableError('The voice is not running.');
      const wav = await speaker!.call('speak', { text, lang, tokens });
      if (wav) return wav;
      throw new Refusal(422, 'unspeakable', 'The voice cannot read this phrase aloud.');
    },
    async close() {
      state = 'none';
      await speaker?.close();
    },
  };
}
