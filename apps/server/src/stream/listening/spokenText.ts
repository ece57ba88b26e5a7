import type { Lang } from '@lts/protocol';

import type { Transcript } from '../../engines/speech/recogniser';

/** Above the fastest talkers. */
const MAX_LETTERS_PER_SECOND: Record<Lang, number> = { en: 24, ja: 13, zh: 10 };
const SPARE_SECONDS = 0.4;
const REPETITION = /(.{1,80}?)\1{2,}/gsu;

const letterCount = (text: string): number => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

/** Drops a repetition that could not have been said in the time. A real one, such as そうそうそう, fits. */
export function withoutLoop(text: string, lang: Lang, speechMs: number): string {
  const maxLetters = MAX_LETTERS_PER_SECOND[lang] * (speechMs / 1000 + SPARE_SECONDS);
  if (letterCount(text) <= maxLetters) return text;
  const [longest] = [...text.matchAll(REPETITION)].sort((a, b) => b[0].length - a[0].length);
  const before = longest ? text.slice(0, longest.index).trim() : text;
  return letterCount(before) <= maxLetters ? before : '';
}

/** What was said, or null where the recogniser made words out of noise. */
export function spokenText(transcript: Transcript, speechMs: number): string | null {
  const { lang, confidence, noSpeech } = transcript;
  if (noSpeech > 0.6 && confidence < -1) return null;
  const text = withoutLoop(transcript.text, lang, speechMs);
  return letterCount(text) > 0 ? text : null;
}
