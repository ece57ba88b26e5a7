import type { TranslateRequest, TranslateResponse } from '@lts/protocol';

import type { Engines, Translator } from '../engines/engines';
import { isUsableTranslation } from '../engines/text/outputChecks';

/** Below the app's own time limit, so that a busy translator still leaves the card an answer. */
const TRANSLATOR_PATIENCE_MS = 12_000;

async function askTranslator(
  translator: Translator,
  { phrase, lang, snippet, nativeLang }: TranslateRequest,
): Promise<string | null> {
  if (translator.state() !== 'ready' || lang === nativeLang) return null;
  const job = { text: phrase.trim(), lang, targetLang: nativeLang };
  const text = await translator
    .translate({
      ...job,
      context: [snippet.trim()].filter((line) => line && line !== job.text),
      isLive: false,
      signal: AbortSignal.timeout(TRANSLATOR_PATIENCE_MS),
    })
    .catch(() => null);
  return text !== null && isUsableTranslation(text, job) ? text : null;
}

/** The dictionaries' notes, with the translator's text where it has a sound one to give. */
export async function translatePhrase(
  { lexicon, translator }: Pick<Engines, 'lexicon' | 'translator'>,
  request: TranslateRequest,
): Promise<TranslateResponse> {
  const [described, text] = await Promise.all([
    lexicon.describe(request),
    askTranslator(translator, request),
  ]);
  return text === null ? described : { ...described, text, by: 'model', isWordByWord: false };
}
