import fc from 'fast-check';

import { compareContours } from '@/domain/shadowing/compare';
import { contourOf } from '@/domain/shadowing/contour';
import { trackPitch } from '@/domain/shadowing/trackPitch';
import { sung } from '@/tests/support/sung';

type Song = Parameters<typeof sung>[0];

const hill = (share: number) => 6 * Math.sin(Math.PI * share);
const compare = (reference: Song, attempt: Song) =>
  compareContours(contourOf(sung(reference))!, contourOf(sung(attempt))!);

function expectSteadyAt(hertz: number, song: Song) {
  const frames = trackPitch(sung(song));
  expect(frames.length).toBeGreaterThan(10);
  for (const frame of frames) expect(Math.abs(frame! / hertz - 1)).toBeLessThan(0.02);
}

test('120 Hz with a louder second harmonic is 120 Hz', () => {
  expectSteadyAt(120, { baseHz: 120, harmonics: [1, 2, 0.5] });
});

test('any speaking pitch is found, at the microphone’s rate and the voice’s', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 80, max: 500 }),
      fc.constantFrom(16000, 24000),
      (baseHz, sampleRate) => expectSteadyAt(baseHz, { baseHz, sampleRate, seconds: 0.3 }),
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('one melody scores alike from a low and a high voice', () => {
  const reference = { baseHz: 180, melody: hill, sampleRate: 24000 };
  const [low, high] = [110, 220].map(
    (baseHz) => compare(reference, { baseHz, melody: hill }).score,
  );
  expect(low).toBeGreaterThan(95);
  expect(Math.abs(low! - high!)).toBeLessThanOrEqual(2);
});

test('a slower attempt, with silence around it, is lined up with the reference', () => {
  const late = (share: number) => (share < 0.3 || share > 0.8 ? null : hill((share - 0.3) * 2));
  const reference = contourOf(sung({ baseHz: 200, melody: hill }))!;
  const { score, aligned } = compareContours(
    reference,
    contourOf(sung({ baseHz: 120, melody: late, seconds: 3 }))!,
  );
  expect(score).toBeGreaterThan(90);
  aligned.forEach((pitch, at) => expect(Math.abs(pitch! - reference[at]!)).toBeLessThan(1));
});

test('a monotone, the opposite melody and a fragment all score low', () => {
  const reference = { baseHz: 180, melody: hill, seconds: 2 };
  expect(compare(reference, { baseHz: 150, seconds: 2 }).score).toBeLessThan(50);
  expect(compare(reference, { ...reference, melody: (share) => -hill(share) }).score).toBeLessThan(
    30,
  );
  expect(compare({ baseHz: 180, seconds: 3 }, { baseHz: 180, seconds: 0.3 }).score).toBeLessThan(
    30,
  );
});

test('silence, an offset, hiss and a click have no contour', () => {
  const hiss = Int16Array.from(
    fc.sample(fc.noBias(fc.integer({ min: -3000, max: 3000 })), { seed: 1, numRuns: 16000 }),
  );
  const click = sung({ baseHz: 200, seconds: 0.05 }).samples;
  for (const samples of [
    new Int16Array(0),
    new Int16Array(16000),
    new Int16Array(16000).fill(900),
    hiss,
    click,
  ]) {
    expect(contourOf({ samples, sampleRate: 16000 })).toBeNull();
  }
});

test('any two contours get a whole score from 0 to 100, and a line to draw', () => {
  const pitch = fc.integer({ min: -120, max: 120 }).map((tenths) => tenths / 10);
  const contours = fc
    .tuple(pitch, fc.array(fc.option(pitch), { minLength: 3, maxLength: 300, size: 'max' }), pitch)
    .map(([first, middle, last]) => [first, ...middle, last]);
  fc.assert(
    fc.property(contours, contours, (reference, attempt) => {
      const { score, aligned } = compareContours(reference, attempt);
      expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
      expect(aligned.map(Number.isFinite)).toEqual(reference.map(Number.isFinite));
      expect(compareContours(reference, reference).score).toBe(100);
    }),
    { seed: 1, numRuns: 60 },
  );
});
