import type { Pcm } from '@lts/protocol';
import { PitchDetector } from 'pitchy';

export const FRAME_MS = 20;

/** Enough for a voice's first harmonics. Hermes has no JIT, so every sample saved counts. */
const TRACKING_RATE_HZ = 4000;
const WINDOW_SAMPLES = 128;
const [LOWEST_HZ, HIGHEST_HZ] = [70, 600];
const LEAST_CLARITY = 0.6;
/** Lower than usual: with few samples to a period, its own peak can fall short of its multiples'. */
const FIRST_PEAK_SHARE = 0.75;
/** Frames this far below the loudest are breath, echo or the room. */
const LEAST_SHARE_OF_PEAK = 0.03;
const LEAST_LOUDNESS = 40;

/** Averages under a triangle, which is a good enough low-pass filter for finding a period. */
function thinned(samples: Int16Array, factor: number): Float32Array {
  const reach = 2 * factor;
  const output = new Float32Array(Math.max(0, Math.floor((samples.length - 2 * reach) / factor)));
  for (let at = 0; at < output.length; at++) {
    const centre = at * factor + reach;
    let sum = samples[centre]! * reach;
    for (let step = 1; step < reach; step++) {
      sum += (samples[centre - step]! + samples[centre + step]!) * (reach - step);
    }
    output[at] = sum / reach ** 2;
  }
  return output;
}

/** A window around zero, with its loudness. A cheap microphone's offset would pass for a pitch. */
function centred(window: Float32Array): { window: Float32Array; loudness: number } {
  let [sum, energy] = [0, 0];
  for (let at = 0; at < window.length; at++) sum += window[at]!;
  const mean = sum / window.length;
  for (let at = 0; at < window.length; at++) energy += (window[at] = window[at]! - mean) ** 2;
  return { window, loudness: Math.sqrt(energy / window.length) };
}

/** The pitch in hertz every `FRAME_MS`, or null where there is no voice. */
export function trackPitch({ samples, sampleRate }: Pcm): (number | null)[] {
  const factor = Math.floor(sampleRate / TRACKING_RATE_HZ);
  const rate = sampleRate / factor;
  const audio = thinned(samples, factor);
  const hop = (rate * FRAME_MS) / 1000;
  const frames = Array.from({ length: (audio.length - WINDOW_SAMPLES) / hop + 1 }, (_, frame) => {
    const start = Math.floor(frame * hop);
    return centred(audio.slice(start, start + WINDOW_SAMPLES));
  });
  const peak = Math.max(...frames.map(({ loudness }) => loudness));
  const detector = PitchDetector.forFloat32Array(WINDOW_SAMPLES);
  detector.clarityThreshold = FIRST_PEAK_SHARE;
  return frames.map(({ window, loudness }) => {
    if (loudness < Math.max(LEAST_LOUDNESS, peak * LEAST_SHARE_OF_PEAK)) return null;
    const [hertz, clarity] = detector.findPitch(window, rate);
    return clarity >= LEAST_CLARITY && hertz >= LOWEST_HZ && hertz <= HIGHEST_HZ ? hertz : null;
  });
}
