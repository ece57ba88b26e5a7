import { SAMPLE_RATE_HZ } from '@lts/protocol';

const FULL_SCALE = 32768;
const QUIETEST_DB = -60;
const LOUDEST_DB = -15;

export function toPcm16(samples: Float32Array): Int16Array {
  const pcm = new Int16Array(samples.length);
  for (let at = 0; at < pcm.length; at++) {
    pcm[at] = Math.max(
      -FULL_SCALE,
      Math.min(FULL_SCALE - 1, Math.round(samples[at]! * FULL_SCALE)),
    );
  }
  return pcm;
}

/** Averages interleaved channels into one, from -1 to 1. */
export function toMono(samples: Int16Array | Float32Array, channels = 1): Float32Array {
  const scale = channels * (samples instanceof Int16Array ? FULL_SCALE : 1);
  const mono = new Float32Array(Math.floor(samples.length / channels));
  for (let at = 0; at < mono.length * channels; at++) {
    mono[Math.floor(at / channels)]! += samples[at]! / scale;
  }
  return mono;
}

export function durationMsOf(samples: Int16Array): number {
  return (samples.length * 1000) / SAMPLE_RATE_HZ;
}

/** From 0 in a quiet room to 1 for a voice close by. */
export function loudnessOf(samples: Int16Array): number {
  let energy = 0;
  for (let at = 0; at < samples.length; at++) energy += samples[at]! ** 2;
  const decibels = 10 * Math.log10(energy / Math.max(1, samples.length) / FULL_SCALE ** 2);
  return Math.max(0, Math.min(1, (decibels - QUIETEST_DB) / (LOUDEST_DB - QUIETEST_DB)));
}
