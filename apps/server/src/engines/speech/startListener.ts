import { availableParallelism } from 'node:os';

import type { Settings } from '../../settings';
import { SharedListener } from '../../stream/listening/SharedListener';
import type { Listener } from '../engines';
import { prepareLexicon } from '../lexicon/startLexicon';
import { modelStoreOf } from '../models/modelStore';
import { ensureSpeechDetector, ensureWhisper } from './ensureSpeechModels';
import { RecogniserProcess } from './RecogniserProcess';
import { SpeechDetectorProcess } from './SpeechDetectorProcess';

/** One line gets no faster beyond this, so further cores go to further recognisers. */
const CORES_PER_RECOGNISER = 4;
/** Each holds its own copy of the model. */
const MAX_RECOGNISERS = 4;

export async function startListener(settings: Settings): Promise<Listener> {
  const store = modelStoreOf(settings);
  const files = await ensureWhisper(settings.SPEECH_MODEL, store);
  const { dictionaryPath } = await prepareLexicon(settings);
  const detector = new SpeechDetectorProcess(await ensureSpeechDetector(store));

  const cores = availableParallelism();
  const threads = Math.min(cores, CORES_PER_RECOGNISER);
  const recognisers = Array.from(
    { length: Math.min(Math.floor(cores / threads), MAX_RECOGNISERS) },
    () => new RecogniserProcess({ files, dictionaryPath, threads }),
  );
  const listener = new SharedListener(detector, recognisers, threads + 1);
  try {
    await Promise.all([detector, ...recognisers].map((engine) => engine.start()));
    return listener;
  } catch (error) {
    await listener.close();
    throw error;
  }
}
