import type { Engines } from '../../apps/server/src/engines/engines';
import { ScriptedEngine } from './ScriptedEngine';
import { ScriptedLexicon } from './ScriptedLexicon';
import { ScriptedIllustrator, ScriptedVoice } from './scriptedMedia';

export function createScriptedEngines() {
  return {
    listener: new ScriptedEngine() as ScriptedEngine & Engines['listener'],
    translator: new ScriptedEngine() as ScriptedEngine & Engines['translator'],
    explainer: new ScriptedEngine() as ScriptedEngine & Engines['explainer'],
    lexicon: new ScriptedLexicon(),
    illustrator: new ScriptedIllustrator(),
    voice: new ScriptedVoice(),
  } satisfies Engines;
}
