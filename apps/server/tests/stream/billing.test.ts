import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { FREE_SECONDS } from '@lts/protocol';
import fc from 'fast-check';

import { startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import { StreamClient } from '../../../../e2e/fake-server/StreamClient';
import { AudioClock } from '../../src/stream/AudioClock';
import { finalsOf, finalTranslationsOf, gate, streamFixture, until } from './streamFixture';

const LAST_LINE = { lang: 'ja', text: '以上です。', until: 'stop' } as const;
const billedOf = (stream: StreamClient) => stream.all('tick').at(-1)?.billedSeconds ?? 0;

describe('billing', { concurrency: true }, () => {
  test('each second is charged and told: free time, then membership, then packs', async (t) => {
    const { talk, server, device } = await streamFixture(t);
    await server.setBalance({ freeSeconds: 1, isMember: true, memberSeconds: 1, packSeconds: 90 });
    const stream = await talk({ mode: 'f2f', targetLangs: ['ja', 'en'] });
    await stream.waitFor('tick', ({ billedSeconds }) => billedSeconds >= 3);
    await stream.stop();
    for (const tick of stream.all('tick')) assert.equal(tick.billedSeconds + tick.secondsLeft, 92);
    const { freeSecondsLeft, memberSecondsLeft, packSeconds } = await device.balance();
    assert.deepEqual(
      [freeSecondsLeft, memberSecondsLeft, packSeconds],
      [0, 0, 92 - billedOf(stream)],
    );
  });

  test('at zero the stream ends, after its last line and translation', async (t) => {
    const { talk, server, device, listener } = await streamFixture(t);
    await server.setBalance({ freeSeconds: 2 });
    listener.say(LAST_LINE);
    const stream = await StreamClient.start(device);
    stream.talk();
    assert.equal((await stream.closed)?.reason, 'no_balance');
    assert.equal(billedOf(stream), 2);
    assert.equal(finalTranslationsOf(stream).length, 1);

    const refused = await StreamClient.start(device);
    assert.deepEqual(
      refused.messages.map(({ type }) => type),
      ['closed'],
    );
    assert.equal((await refused.closed)?.reason, 'no_balance');
    await server.setBalance({ freeSeconds: 60 });
    assert.equal((await (await talk()).stop())?.reason, 'stopped');
  });

  test('the wait for a slow last line is free, even if audio goes on', async (t) => {
    const { talk, listener, device } = await streamFixture(t);
    const final = gate();
    const stream = await talk();
    listener.say({ ...LAST_LINE, until: final.opened });
    const closed = stream.stop();
    await until(() => !listener.streams[0].isOpen);
    await sleep(500);
    const atStop = await device.balance();
    await sleep(2100);
    final.open();
    assert.equal((await closed)?.reason, 'stopped');
    assert.equal(finalsOf(stream).length, 1);
    assert.equal(finalTranslationsOf(stream).length, 1);
    assert.deepEqual(await device.balance(), atStop);
  });

  test('a stream that sends no audio is closed as idle, and costs nothing', async (t) => {
    const { device } = await streamFixture(t);
    const stream = await StreamClient.start(device);
    const emptyFrames = setInterval(() => stream.socket.send(new Uint8Array()), 500);
    assert.equal((await stream.closed)?.reason, 'idle');
    clearInterval(emptyFrames);
    assert.ok(stream.all('tick').length > 0);
    assert.equal((await device.balance()).freeSecondsLeft, FREE_SECONDS);
  });

  test('a stalled socket costs nothing', async (t) => {
    const { talk, server, device, listener } = await streamFixture(t);
    await (await talk()).waitFor('tick');
    server.sockets.stall();
    await sleep(500);
    const atStall = await device.balance();
    await until(() => listener.streams[0].isReleased);
    assert.deepEqual(await device.balance(), atStall);
  });

  test('streams on two copies of the server never overdraw one balance', async (t) => {
    const { server, device } = await streamFixture(t);
    const { DATA_DIR, DATABASE_URL = '' } = server.settings;
    const copy = await startFakeServer({ environment: { DATA_DIR, DATABASE_URL } });
    await server.setBalance({ freeSeconds: 4, packSeconds: 7 });
    const streams = await Promise.all(
      [server, copy, server, copy].map(({ url }) =>
        StreamClient.start({ url, token: device.token }),
      ),
    );
    for (const stream of streams) stream.talk();
    for (const stream of streams) assert.equal((await stream.closed)?.reason, 'no_balance');
    await copy.close();
    assert.equal(
      streams.reduce((sum, stream) => sum + billedOf(stream), 0),
      11,
    );
    const { freeSecondsLeft, packSeconds } = await device.balance();
    assert.deepEqual([freeSecondsLeft, packSeconds], [0, 0]);
  });

  test('a full server, or one with no recogniser, says so and bills nothing', async (t) => {
    const { device, listener } = await streamFixture(t);
    listener.capacity = 0;
    assert.equal((await (await StreamClient.start(device)).closed)?.reason, 'busy');
    listener.currentState = 'down';
    assert.equal((await (await StreamClient.start(device)).closed)?.reason, 'engine_down');
    assert.equal((await device.balance()).freeSecondsLeft, FREE_SECONDS);
  });

  test('time that a lost recogniser never heard is not billed', async (t) => {
    const { device, listener } = await streamFixture(t);
    const stream = await StreamClient.start(device);
    listener.currentState = 'down';
    stream.talk();
    await until(() => listener.streams[0].sampleCount > 32_000);
    listener.fail();
    assert.equal((await stream.closed)?.reason, 'engine_down');
    assert.equal((await device.balance()).freeSecondsLeft, FREE_SECONDS);
  });

  test('a stream that cannot be metered ends, with its last line', async (t) => {
    const { talk, server, listener } = await streamFixture(t);
    const stream = await talk();
    listener.say(LAST_LINE);
    await server.database.schema.dropTable('ledger_entries').execute();
    assert.equal((await stream.closed)?.reason, 'restarting');
    assert.equal(finalsOf(stream).length, 1);
  });

  test('at shutdown open streams finish their last line and are charged', async (t) => {
    const { server, device, listener } = await streamFixture(t);
    const unstarted = await StreamClient.connect(server.url);
    const stream = await StreamClient.start(device);
    listener.say({ ...LAST_LINE, finalDelayMs: 300 });
    stream.sendAudio(2000);
    await stream.waitFor('tick', ({ billedSeconds }) => billedSeconds === 2);
    await server.app.close();
    assert.equal((await stream.closed)?.reason, 'restarting');
    assert.equal((await unstarted.closed)?.reason, 'restarting');
    assert.equal(finalTranslationsOf(stream).length, 1);
  });
});

test('fractions of a second add up across streams', async (t) => {
  const { device } = await streamFixture(t);
  for (let count = 0; count < 5; count++) {
    const stream = await StreamClient.start(device);
    stream.sendAudio(1900);
    await stream.stop();
  }
  assert.equal((await device.balance()).freeSecondsLeft, FREE_SECONDS - 9);
});

test('billable time runs to the last audio, and is never less than its length', () => {
  const frame = fc.record({ gapMs: fc.nat(4000), samples: fc.nat(16_000) });
  fc.assert(
    fc.property(fc.array(frame), (frames) => {
      const clock = new AudioClock(1000);
      let [nowMs, lastAudioMs, audioMs] = [0, 0, 0];
      for (const { gapMs, samples } of frames) {
        nowMs += gapMs;
        if (audioMs + samples / 16 > nowMs + 2000) continue;
        clock.addFrame(samples, 1000 + nowMs);
        audioMs += samples / 16;
        if (samples > 0) lastAudioMs = nowMs;
      }
      assert.equal(clock.billableMs, Math.max(lastAudioMs, audioMs));
    }),
    { seed: 1 },
  );
});

test('a microphone whose clock runs 0.2% fast is never refused', () => {
  const clock = new AudioClock(0);
  for (let second = 1; second <= 5 * 3600; second++) clock.addFrame(16_000, second * 998);
  assert.equal(clock.billableMs, 5 * 3600 * 1000);
});
