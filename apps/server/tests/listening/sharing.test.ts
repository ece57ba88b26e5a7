import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { EngineState } from '@lts/protocol';

import { outlastRestarts } from '../../src/engines/speech/outlastRestarts';
import type { RecognitionJob } from '../../src/engines/speech/recogniser';
import { Turns, type Urgency } from '../../src/engines/speech/Turns';
import { SharedListener } from '../../src/stream/listening/SharedListener';
import { Workload } from '../../src/stream/listening/Workload';
import { HeldRecogniser, loudnessDetector, startStory } from './scriptedEars';

const never = new AbortController().signal;
const running = { state: (): EngineState => 'ready', close: async () => undefined };

test('a full listener refuses a stream until another is released', () => {
  const recognisers = [1, 2].map(() => Object.assign(new HeldRecogniser(), running));
  const listener = new SharedListener({ ...loudnessDetector, ...running }, recognisers, 2);
  const { options } = startStory();
  const streams = [1, 2, 3, 4].map(() => listener.listen(options)!);
  assert.equal(listener.listen(options), null);
  streams[0]!.release();
  streams[0]!.release();
  assert.ok(listener.listen(options));
  assert.equal(listener.listen(options), null);
});

for (const [isPartial, hasRoom] of [
  [false, false],
  [true, true],
]) {
  test(`time spent on ${isPartial ? 'partials leaves' : 'finals leaves no'} room for another stream`, async () => {
    let nowMs = 0;
    const recogniser = new HeldRecogniser();
    const workload = new Workload(recogniser, 4, () => nowMs);
    workload.streams.add({});
    workload.recognise({ isPartial } as RecognitionJob, never);
    nowMs += 15_000;
    await recogniser.calls[0]!.answer({});
    assert.equal(workload.hasRoom(), hasRoom);
    nowMs += 60_000;
    assert.ok(workload.hasRoom());
  });
}

test('a final takes over between two steps of a partial, and an aborted job stops', async () => {
  const turns = new Turns();
  const steps: string[] = [];
  const job = async (urgency: Urgency, signal = never, afterStep = () => {}) => {
    const gate = turns.gateFor(() => urgency, signal);
    for (const step of [1, 2]) {
      await gate(async () => steps.push(`${urgency} ${step}`));
      if (step === 1) afterStep();
    }
  };
  const stale = new AbortController();
  await job('partial', never, () => {
    void job('translation', stale.signal, () => stale.abort()).catch(() => steps.push('aborted'));
    void job('final');
  });
  assert.deepEqual(steps, [
    'partial 1',
    'final 1',
    'final 2',
    'translation 1',
    'aborted',
    'partial 2',
  ]);
});

test('a call cut short by a crash is made again once the engine is back', async () => {
  let state: EngineState = 'ready';
  const statesAtCall: EngineState[] = [];
  const call = async () => {
    if (statesAtCall.push(state) > 1) return 'heard';
    state = 'down';
    setTimeout(() => (state = 'ready'), 80);
    throw new Error('crashed');
  };
  assert.equal(await outlastRestarts({ state: () => state }, call, never), 'heard');
  assert.deepEqual(statesAtCall, ['ready', 'ready']);
});

test('a call that fails every time is given up', async () => {
  let calls = 0;
  const call = () => Promise.reject(new Error(`failure ${++calls}`));
  await assert.rejects(outlastRestarts(running, call, never), /failure 3/);
});
