import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test, type TestContext } from 'node:test';

import {
  EngineProcess,
  type EngineProcessOptions,
  EngineUnavailableError,
} from '../../src/engines/process/EngineProcess';
import { until } from '../stream/streamFixture';
import type { ProbeMethods } from './support/probeEngine';

async function startProbe(t: TestContext, options: Partial<EngineProcessOptions> = {}) {
  const moduleUrl = new URL('./support/probeEngine.ts', import.meta.url);
  const engine = new EngineProcess<ProbeMethods>({
    name: 'probe',
    moduleUrl,
    config: {},
    ...options,
  });
  t.after(() => engine.close());
  await engine.start();
  return engine;
}

/** Gives the state that the crash leads to. */
async function crash(engine: EngineProcess<ProbeMethods>) {
  await assert.rejects(engine.call('crash', null), EngineUnavailableError);
  await until(() => engine.state() !== 'down');
  return engine.state();
}

describe('an engine process', { concurrency: true }, () => {
  test('answers, reports progress and heeds an abort', async (t) => {
    const engine = await startProbe(t);
    assert.deepEqual(await engine.call('double', Int16Array.of(1, -2)), Int16Array.of(2, -4));
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await assert.rejects(engine.call('hang', null, options), { name: 'AbortError' });
    await until(async () => (await engine.call('describe', null)).abortedCalls === 1);
  });

  test('never passes on an error message, which may quote what was said', async (t) => {
    const engine = await startProbe(t);
    await assert.rejects(engine.call('quote', 'a secret'), {
      message: 'The probe failed with TypeError.',
    });
  });

  test('says why it did not load', async (t) => {
    await assert.rejects(startProbe(t, { config: { fault: 'No weights.' } }), {
      message: 'The probe did not load: No weights.',
    });
  });

  test('restarts after a crash, and is off after three running', async (t) => {
    const engine = await startProbe(t);
    assert.deepEqual([await crash(engine), await crash(engine)], ['ready', 'ready']);
    await engine.call('describe', null);
    assert.deepEqual(
      [await crash(engine), await crash(engine), await crash(engine)],
      ['ready', 'ready', 'none'],
    );
  });

  test('always restarts if it is essential', async (t) => {
    const engine = await startProbe(t, { isEssential: true });
    for (let count = 0; count < 3; count++) assert.equal(await crash(engine), 'ready');
  });

  test('yields the CPU if it works in the background', async (t) => {
    const engine = await startProbe(t, { isBackground: true });
    assert.equal((await engine.call('describe', null)).niceness, 19);
  });

  test('cannot dump core', { skip: process.platform !== 'linux' }, async (t) => {
    const engine = await startProbe(t);
    assert.match(readFileSync(`/proc/${engine.pid}/limits`, 'utf8'), /Max core file size +0 +0 /);
  });
});
