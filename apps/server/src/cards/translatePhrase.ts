import type { TranslateRequest, TranslateResponse } from '@lts/protocol';

import type { Engines, Translator } from '../engines/engines';
import { isUsableTranslation } from '../engines/text/outputChecks';
import { withinTime } from '../stream/withinTime';

/** Card work waits behind live lines; past this, the dictionaries answer. */
const TRANSLATOR_PATIENCE_MS = 45_000;

async function askTranslator(
  translator: Translator,
  { phrase, lang, snippet, nativeLang }: TranslateRequest,
): Promise<string | null> {
  if (translator.state() !== 'ready' || lang === nativeLang) return null;
  const job = { text: phrase.trim(), lang, targetLang: nativeLang };
  const context = [snippet.trim()].filter((line) => line && line !== job.text);
  const text = await withinTime(TRANSLATOR_PATIENCE_MS, (signal) =>
    translator.translate({ ...job, context, isLive: false, signal }),
  ).catch(() => null);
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
