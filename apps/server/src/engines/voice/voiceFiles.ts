import { join } from 'node:path';

import { ensureHubModel, type HubModel, type ModelStore } from '../models/hub';
import { ensurePackageFiles } from '../models/packageFiles';
import type { VoiceFiles } from './voiceProcess';

const KOKORO: HubModel = {
  repo: 'onnx-community/Kokoro-82M-v1.0-ONNX',
  revision: '1939ad2a8e416c0acfeecc08a694d14ef25f2231',
  files: {
    'tokenizer.json': '77a02c8e164413299b4b4c403b14f8e0e1c1b727db4d46a09d6327b861060a34',
    'onnx/model.onnx': '8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb',
  },
};
const VOICES = {
  ja: 'voices/jf_alpha.bin',
  en: 'voices/af_heart.bin',
  zh: 'voices/zf_xiaoxiao.bin',
};

export async function ensureVoiceFiles(store: ModelStore): Promise<VoiceFiles> {
  const model = await ensureHubModel(KOKORO, store);
  const voices = await ensurePackageFiles(
    { spec: 'kokoro-js@1.2.1', files: Object.values(VOICES) },
    store,
  );
  return {
    modelPath: join(model, 'onnx/model.onnx'),
    tokenizerPath: join(model, 'tokenizer.json'),
    voicePaths: {
      ja: join(voices, VOICES.ja),
      en: join(voices, VOICES.en),
      zh: join(voices, VOICES.zh),
    },
  };
}
