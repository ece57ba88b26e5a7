import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { FRAME_SAMPLES } from '../../src/engines/speech/speechDetector';
import { RecentAudio } from '../../src/stream/listening/RecentAudio';
import {
  MAX_UTTERANCE_FRAMES,
  Segmenter,
  type Stretch,
} from '../../src/stream/listening/Segmenter';

const runs = fc.array(
  fc.tuple(
    fc.constantFrom(0, 0.4, 0.6, 1),
    fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 700 })),
  ),
  { maxLength: 25 },
);
const probabilities = runs.map((list) =>
  list.flatMap(([value, count]) => Array<number>(count).fill(value)),
);

function cut(frames: number[]) {
  const segmenter = new Segmenter();
  const ended: Stretch[] = [];
  let erasedBefore = 0;
  for (const probability of [...frames, null]) {
    const event = probability === null ? segmenter.finish() : segmenter.advance(probability);
    assert.ok(!event || event.stretch.from >= erasedBefore, 'asked for erased audio');
    if (event?.type === 'ended') ended.push(event.stretch);
    erasedBefore = Math.max(erasedBefore, segmenter.oldestNeededFrame);
  }
  return ended;
}

test('utterances are bounded, in order, and hold all sustained speech exactly once', () => {
  fc.assert(
    fc.property(probabilities, (frames) => {
      const covered = frames.map(() => 0);
      let lastEnd = 0;
      for (const { from, to, speech } of cut(frames)) {
        assert.ok(from >= lastEnd && to <= frames.length && to - from <= MAX_UTTERANCE_FRAMES + 20);
        assert.ok(
          speech.length > 0 &&
            speech.every((run) => from <= run.from && run.from < run.to && run.to <= to),
        );
        covered.fill(1, from, to);
        lastEnd = to;
      }
      frames.forEach((_, at) => {
        const isSustained = [0, 1, 2, 3].every((next) => frames[at + next]! >= 0.5);
        assert.ok(!isSustained || covered[at], `frame ${at} was lost`);
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a minute with no pause is cut where the speech is weakest', () => {
  const frames = Array.from({ length: 1875 }, (_, at) => (at % 500 === 499 ? 0.45 : 1));
  assert.deepEqual(
    cut(frames).map(({ to }) => to),
    [499, 999, 1499, 1875],
  );
});

test('the buffer gives back what it was given, however that was divided and erased', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 1500 }), fc.nat(3)), { maxLength: 40 });
  fc.assert(
    fc.property(steps, (list) => {
      const audio = new RecentAudio(8);
      let [sent, first] = [0, 0];
      for (const [length, keptFrames] of list) {
        assert.ok(audio.append(Int16Array.from({ length }, (_, at) => sent + at)));
        sent += length;
        first = Math.max(first, audio.frameCount - keptFrames);
        audio.eraseBefore(first);
        const count = (Math.floor(sent / FRAME_SAMPLES) - first) * FRAME_SAMPLES;
        const expected = Int16Array.from({ length: count }, (_, at) => first * FRAME_SAMPLES + at);
        assert.deepEqual(audio.copy(first, audio.frameCount), expected);
      }
    }),
    { seed: 1 },
  );
});
