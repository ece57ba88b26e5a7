import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FREE_SECONDS } from '@lts/protocol';

import { StreamClient } from '../../../../e2e/fake-server/StreamClient';
import { finalsOf, finalTranslationsOf, streamFixture, until } from './streamFixture';

const DEVICES = 100;
const STREAMS_PER_DEVICE = 2;

test('200 streams at once each get their lines, and the ledger is exact', async (t) => {
  const { server, listener } = await streamFixture(t);
  const devices = await Promise.all(Array.from({ length: DEVICES }, () => server.newDevice()));
  const startedAtMs = performance.now();
  const streamsByDevice = [];
  for (const device of devices) {
    const streams = await Promise.all(
      Array.from({ length: STREAMS_PER_DEVICE }, () => StreamClient.start(device)),
    );
    for (const stream of streams) stream.talk();
    streamsByDevice.push(streams);
  }
  const streams = streamsByDevice.flat();
  await Promise.all(
    streams.map((stream) => stream.waitFor('tick', ({ billedSeconds }) => billedSeconds >= 3)),
  );
  await until(() => listener.openStreams.length === DEVICES * STREAMS_PER_DEVICE);
  listener.say(
    { lang: 'ja', text: '一行目です。' },
    { lang: 'zh', text: '第二行。', until: 'stop' },
  );
  const sentSeconds = streams.map(({ sentMs }) => sentMs / 1000);
  const closes = await Promise.all(streams.map((stream) => stream.stop()));
  const elapsedSeconds = (performance.now() - startedAtMs) / 1000;

  assert.deepEqual(new Set(closes.map((closed) => closed?.reason)), new Set(['stopped']));
  const billedOf = (stream: StreamClient) => stream.all('tick').at(-1)!.billedSeconds;
  for (const [index, stream] of streams.entries()) {
    assert.deepEqual(
      finalsOf(stream).map(({ lang }) => lang),
      ['ja', 'zh'],
    );
    assert.equal(finalTranslationsOf(stream).length, 2);
    assert.ok(billedOf(stream) > sentSeconds[index] - 1 && billedOf(stream) < elapsedSeconds + 1);
  }
  for (const [index, device] of devices.entries()) {
    const billed = streamsByDevice[index].reduce((sum, stream) => sum + billedOf(stream), 0);
    assert.equal((await device.balance()).freeSecondsLeft, FREE_SECONDS - billed);
  }
  const entries = await server.database
    .selectFrom('ledger_entries')
    .select('seconds')
    .where('reason', '=', 'stream')
    .execute();
  assert.deepEqual(entries.map(({ seconds }) => -seconds).sort(), streams.map(billedOf).sort());
});
