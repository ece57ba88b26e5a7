import type { Settings } from '../settings';
import type { Engine, Engines } from './engines';
import { EngineUnavailableError } from './process/EngineProcess';
import { isSwitchedOff } from './text/startTextModel';

const refuse = (): Promise<never> =>
  Promise.reject(new EngineUnavailableError('The models are still loading.'));

/** What routes find in the engines' places while the models load. */
export function loadingEngines({ TRANSLATOR, EXPLAINER }: Settings): Engines {
  const loading: Engine = { state: () => 'loading', close: async () => undefined };
  const textModel = (source: string): Engine =>
    isSwitchedOff(source) ? { ...loading, state: () => 'none' } : loading;
  return {
    listener: { ...loading, listen: () => null },
    lexicon: {
      ...loading,
      embed: refuse,
      analyse: refuse,
      keyWords: refuse,
      lookUp: refuse,
      describe: refuse,
    },
    translator: { ...textModel(TRANSLATOR), translate: refuse },
    explainer: { ...textModel(EXPLAINER), explain: refuse },
    illustrator: { ...loading, draw: refuse },
    voice: { ...loading, speak: refuse },
  };
}
