import type { Settings } from '../../settings';
import type { ModelStore } from './hub';

export function modelStoreOf(settings: Settings): ModelStore {
  return { modelsDir: settings.MODELS_DIR, hubUrl: settings.HF_ENDPOINT };
}
