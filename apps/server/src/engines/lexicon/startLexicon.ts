import { join } from 'node:path';

import type { Settings } from '../../settings';
import type { Lexicon } from '../engines';
import { prepareMeaning } from '../meaning/prepareMeaning';
import { modelStoreOf } from '../models/modelStore';
import { EngineProcess } from '../process/EngineProcess';
import { ensureDictionary } from './dictionary/ensureDictionary';
import type { LexiconConfig, LexiconMethods } from './lexiconProcess';

/** Gets the meaning model and the dictionaries, unless they are here already. */
export async function prepareLexicon(settings: Settings): Promise<LexiconConfig> {
  const meaningFiles = await prepareMeaning(settings);
  const vocabularyPath = join(meaningFiles.modelFolder, 'tokenizer.json');
  const dictionaryPath = await ensureDictionary(modelStoreOf(settings), vocabularyPath);
  return { meaningFiles, dictionaryPath };
}

export async function startLexicon(settings: Settings): Promise<Lexicon> {
  const engine = new EngineProcess<LexiconMethods>({
    name: 'lexicon',
    moduleUrl: new URL('./lexiconProcess.ts', import.meta.url),
    config: await prepareLexicon(settings),
    isEssential: true,
  });
  await engine.start();
  return {
    state: () => engine.state(),
    close: () => engine.close(),
    embed: (texts) => engine.call('embed', texts),
    analyse: (text, lang) => engine.call('analyse', { text, lang }),
    keyWords: (text, lang, readerLang) => engine.call('keyWords', { text, lang, readerLang }),
    lookUp: (request) => engine.call('lookUp', request),
    describe: (request) => engine.call('describe', request),
  };
}
