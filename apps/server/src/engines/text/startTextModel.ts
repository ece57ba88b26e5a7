import type { Settings } from '../../settings';
import { modelStoreOf } from '../models/modelStore';
import { EngineUnavailableError } from '../process/EngineProcess';
import { LocalModel } from './local/LocalModel';
import { RemoteModel } from './RemoteModel';
import type { Role, TextModel } from './textModel';

const SWITCHED_OFF: TextModel = {
  state: () => 'none',
  close: async () => undefined,
  generate: () => Promise.reject(new EngineUnavailableError('The model is switched off.')),
};

export const isSwitchedOff = (source: string): boolean => /^(none|off)$/i.test(source.trim());

export function startTextModel(role: Role, settings: Settings): TextModel {
  const source = (role === 'translator' ? settings.TRANSLATOR : settings.EXPLAINER).trim();
  if (isSwitchedOff(source)) return SWITCHED_OFF;
  const isServer = /^https?:/.test(source) && URL.canParse(source) && !/\.gguf($|\?)/.test(source);
  return isServer
    ? new RemoteModel(role, new URL(source))
    : new LocalModel(role, source, modelStoreOf(settings));
}
