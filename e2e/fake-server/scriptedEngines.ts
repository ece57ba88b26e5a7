import type { Engines } from '../../apps/server/src/engines/engines';
import { ScriptedLexicon } from './ScriptedLexicon';
import { ScriptedListener } from './ScriptedListener';
import { ScriptedIllustrator, ScriptedVoice } from './scriptedMedia';
import { ScriptedExplainer, ScriptedTranslator } from './scriptedTextModels';

export function createScriptedEngines() {
  const listener = new ScriptedListener();
  return {
    listener,
    translator: new ScriptedTranslator(listener.translations),
    explainer: new ScriptedExplainer(),
    lexicon: new ScriptedLexicon(),
    illustrator: new ScriptedIllustrator(),
    voice: new ScriptedVoice(),
  } satisfies Engines;
}
