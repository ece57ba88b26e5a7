import type { Pcm } from '@lts/protocol';

interface Song {
  seconds?: number;
  baseHz: number;
  /** Semitones above the base, at each share of the way through; null for silence. */
  melody?: (share: number) => number | null;
  /** The loudness of each harmonic. */
  harmonics?: number[];
  sampleRate?: number;
}

/** A voice-like tone with a known pitch. */
export function sung({
  seconds = 1,
  baseHz,
  melody = () => 0,
  harmonics = [1, 0.6, 0.4, 0.2],
  sampleRate = 16000,
}: Song): Pcm {
  let phase = 0;
  const samples = Int16Array.from({ length: seconds * sampleRate }, (_, at) => {
    const semitones = melody(at / (seconds * sampleRate));
    if (semitones === null) return 0;
    phase += (2 * Math.PI * baseHz * 2 ** (semitones / 12)) / sampleRate;
    return (
      5000 * harmonics.reduce((sum, level, index) => sum + level * Math.sin((index + 1) * phase), 0)
    );
  });
  return { samples, sampleRate };
}
