import type { Lang } from '@lts/protocol';

import type { Transcript } from '../../engines/speech/recogniser';

/** Above the fastest talkers. */
const MAX_LETTERS_PER_SECOND: Record<Lang, number> = { en: 24, ja: 13, zh: 10 };
const SPARE_SECONDS = 0.4;
const DETECTOR_WEIGHT = 3;
const MAX_DOUBT = 2.4;
const REPETITION = /(.{1,80}?)\1{2,}/gsu;

const letterCount = (text: string): number => text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

/** Drops a repetition that could not have been said in the time. A real one, such as そうそうそう, fits. */
function withoutLoop({ text, lang, isRunaway }: Transcript, speechMs: number): string {
  const maxLetters = MAX_LETTERS_PER_SECOND[lang] * (speechMs / 1000 + SPARE_SECONDS);
  if (!isRunaway && letterCount(text) <= maxLetters) return text;
  const [longest] = [...text.matchAll(REPETITION)].sort((a, b) => b[0].length - a[0].length);
  return longest ? text.slice(0, longest.index).trim() : text;
}

/**
 * Each witness alone is fooled: the detector by music, Whisper by a crying baby. So the doubts of
 * the detector, of Whisper's own test for speech, and of its wording are added up.
 */
function doubtOf({ confidence, noSpeech }: Transcript, detectorCertainty: number): number {
  return -(DETECTOR_WEIGHT * Math.log(detectorCertainty) + Math.log(1 - noSpeech) + confidence);
}

/** What was said, or null where the recogniser made words out of noise. */
export function spokenText(
  transcript: Transcript,
  speechMs: number,
  detectorCertainty: number,
): string | null {
  if (doubtOf(transcript, detectorCertainty) > MAX_DOUBT) return null;
  const text = withoutLoop(transcript, speechMs);
  return letterCount(text) > 0 ? text : null;
}
