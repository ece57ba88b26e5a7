import type { Settings } from '../../settings';
import { ensureHubModel, type HubModel } from '../models/hub';
import { modelStoreOf } from '../models/modelStore';
import { ensureGraph, WEIGHTS_FILE } from '../onnx/ensureGraph';

const MEANING_MODEL: HubModel = {
  repo: 'sentence-transformers/paraphrase-multilingual-MiniLM-L12-v2',
  revision: 'e8f8c211226b894fcb81acc59f3b34ba3efd5f42',
  files: {
    [WEIGHTS_FILE]: 'eaa086f0ffee582aeb45b36e34cdd1fe2d6de2bef61f8a559a1bbc9bd955917b',
    'tokenizer.json': '2c3387be76557bd40970cec13153b3bbf80407865484b209e655e5e4729076b8',
  },
};

/** Plain data, so that it can be sent to an engine's process. */
export interface MeaningFiles {
  modelFolder: string;
  graphPath: string;
}

/** Downloads the meaning model and writes its graph, unless that is done already. */
export async function prepareMeaning(settings: Settings): Promise<MeaningFiles> {
  const store = modelStoreOf(settings);
  const modelFolder = await ensureHubModel(MEANING_MODEL, store);
  const moduleUrl = new URL('./meaningGraph.ts', import.meta.url);
  const graphPath = await ensureGraph({ name: 'meaning-v1', moduleUrl, modelFolder }, store);
  return { modelFolder, graphPath };
}
