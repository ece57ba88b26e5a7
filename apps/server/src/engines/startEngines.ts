import type { Settings } from '../settings';
import type { Engines } from './engines';
import { startLexicon } from './lexicon/startLexicon';
import { startIllustrator } from './scene/startIllustrator';
import { startListener } from './speech/startListener';
import { startExplainer } from './text/startExplainer';
import { startTranslator } from './text/startTranslator';
import { startVoice } from './voice/startVoice';

/** Resolves once recognition and the dictionaries are ready. The text models follow by themselves. */
export async function startEngines(settings: Settings): Promise<Engines> {
  // One after the other, so that a first start shows one progress bar at a time.
  const listener = await startListener(settings);
  const lexicon = await startLexicon(settings);
  return {
    listener,
    lexicon,
    illustrator: await startIllustrator(settings, lexicon),
    voice: startVoice(settings, lexicon),
    translator: startTranslator(settings),
    explainer: startExplainer(settings),
  };
}
