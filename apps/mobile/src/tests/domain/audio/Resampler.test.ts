import fc from 'fast-check';

import { toMono, toPcm16 } from '@/domain/audio/pcm';
import { Resampler } from '@/domain/audio/Resampler';

const tone = (hz: number, rateHz: number, length = rateHz) =>
  Float32Array.from({ length }, (_, at) => 0.5 * Math.sin((2 * Math.PI * hz * at) / rateHz));
const peak = (samples: Float32Array) => Math.max(...samples.map(Math.abs));

test.each([8000, 16000, 22050, 44100, 48000, 96000])(
  'tones at %i Hz keep their pitch and level, at 16,000 samples a second',
  (rateHz) => {
    for (const hz of [200, 2500]) {
      const resampler = new Resampler(rateHz, 16000);
      const first = resampler.push(tone(hz, rateHz));
      const wanted = tone(hz, 16000);
      expect(peak(first.map((sample, at) => sample - wanted[at]!).slice(100))).toBeLessThan(0.005);
      expect(resampler.push(tone(hz, rateHz))).toHaveLength(16000);
    }
  },
);

test.each([9000, 12000, 20000])('a sound at %i Hz is removed, and not folded into speech', (hz) => {
  expect(peak(new Resampler(48000, 16000).push(tone(hz, 48000)).slice(100))).toBeLessThan(0.005);
});

test('how the audio is cut into buffers makes no difference', () => {
  const audio = tone(440, 44100, 3000);
  fc.assert(
    fc.property(fc.constantFrom(8000, 44100, 48000), fc.array(fc.nat(3000)), (rateHz, cuts) => {
      const edges = [0, ...cuts.sort((a, b) => a - b)];
      const resampler = new Resampler(rateHz, 16000);
      const pieces = edges.flatMap((from, at) => [
        ...resampler.push(audio.slice(from, edges[at + 1])),
      ]);
      expect(pieces).toEqual([...new Resampler(rateHz, 16000).push(audio)]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('PCM16 survives the way through floats, and louder sound is clipped, not wrapped', () => {
  const pcm = Int16Array.of(-32768, -1, 0, 1, 32767);
  expect(toPcm16(toMono(pcm))).toEqual(pcm);
  expect([...toPcm16(Float32Array.of(1.5, -1.5))]).toEqual([32767, -32768]);
});
