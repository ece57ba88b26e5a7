import type { TranslationMessage } from '@lts/protocol';

import type { Engines, ToEnglish } from '../engines/engines';
import { hasRunAway, isUsableTranslation, type Translatable } from '../engines/text/outputChecks';
import { truestWording } from './truestWording';
import { withinTime } from './withinTime';

const MAX_BEHIND_MS = 5000;

type Translation = Pick<TranslationMessage, 'text' | 'by'>;
type LadderEngines = Pick<Engines, 'translator' | 'lexicon'>;

export interface LineToTranslate extends Translatable {
  context: string[];
  nextContext: string[];
  toEnglish: ToEnglish;
  /** Receives all that the translator has written so far. */
  onDraft(text: string): void;
  /** Aborted once nobody is left to read the line. */
  signal: AbortSignal;
}

async function askTranslator(
  line: LineToTranslate,
  { translator }: LadderEngines,
  timeUp: AbortSignal,
): Promise<string | null> {
  if (translator.state() !== 'ready') return null;
  const ranAway = new AbortController();
  const signal = AbortSignal.any([timeUp, ranAway.signal, line.signal]);
  const { text, lang, targetLang, context, nextContext } = line;
  return translator.translate({
    text,
    lang,
    targetLang,
    context,
    nextContext,
    isLive: true,
    signal,
    onText: (draft) => {
      if (signal.aborted) return;
      if (hasRunAway(draft, line)) ranAway.abort();
      else if (isUsableTranslation(draft, line)) line.onDraft(draft);
    },
  });
}

async function askRecogniser(
  line: LineToTranslate,
  { lexicon }: LadderEngines,
): Promise<string | null> {
  if (line.targetLang !== 'en') return null;
  const usable = (await line.toEnglish()).filter(({ text }) => isUsableTranslation(text, line));
  return truestWording(line.text, usable, lexicon);
}

/** The best translation to be had in time: the translator's, the recogniser's, or key words. */
export async function translateLine(
  line: LineToTranslate,
  engines: LadderEngines,
): Promise<Translation> {
  const rungs = [
    ['model', (timeUp: AbortSignal) => askTranslator(line, engines, timeUp)],
    ['speech', () => askRecogniser(line, engines)],
  ] as const;
  for (const [by, attempt] of rungs) {
    const text = (await withinTime(MAX_BEHIND_MS, attempt).catch(() => null))?.trim();
    if (text && isUsableTranslation(text, line)) return { text, by };
    if (line.signal.aborted) return { text: '', by };
  }
  const text = await withinTime(MAX_BEHIND_MS, () =>
    engines.lexicon.keyWords(line.text, line.lang, line.targetLang),
  ).catch(() => '');
  return { text, by: 'dictionary' };
}
