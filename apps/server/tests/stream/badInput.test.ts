import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { closeReasonSchema, FREE_SECONDS, MAX_FRAME_BYTES } from '@lts/protocol';
import fc from 'fast-check';

import { StreamClient } from '../../../../e2e/fake-server/StreamClient';
import { Outbox } from '../../src/stream/Outbox';
import { finalsOf, streamFixture, until } from './streamFixture';

const START = { type: 'start', mode: 'listen', sourceLangs: ['ja'], targetLangs: ['en'] };
const LINE = { lang: 'ja', text: 'はい。' } as const;

type Misdeed = (stream: StreamClient, token: string) => void;

const BEFORE_START: Record<string, Misdeed> = {
  'text that is no JSON': ({ socket }) => socket.send('{"type":'),
  'text that is no UTF-8': ({ socket }) => socket.send(Buffer.of(0xff), { binary: false }),
  'deeply nested JSON': ({ socket }) => socket.send('['.repeat(100_000) + ']'.repeat(100_000)),
  'an unknown type': (stream) => stream.send({ type: 'record' }),
  'an unknown language': (stream, token) => stream.send({ ...START, token, sourceLangs: ['ko'] }),
  'no language': (stream, token) => stream.send({ ...START, token, sourceLangs: [] }),
  '501 hints': (stream, token) => stream.send({ ...START, token, hints: Array(501).fill(LINE) }),
  'audio before start': (stream) => stream.sendAudio(100),
  'stop before start': (stream) => stream.send({ type: 'stop' }),
};

const MIDWAY: Record<string, Misdeed> = {
  'a second start': (stream, token) => stream.send({ ...START, token }),
  'an odd-length frame': ({ socket }) => socket.send(new Uint8Array(3201)),
  'an oversized frame': ({ socket }) => socket.send(new Uint8Array(MAX_FRAME_BYTES + 2)),
  'a frame of megabytes': ({ socket }) => socket.send(new Uint8Array(3_000_000)),
  'audio far faster than speech': (stream) => stream.sendAudio(300_000),
  'a flood of empty frames': ({ socket }) => {
    for (let count = 0; count < 30_000; count++) socket.send(new Uint8Array());
  },
};

describe('bad input gets a named refusal, and harms no other stream', () => {
  for (const [name, misdeed] of Object.entries({ ...BEFORE_START, ...MIDWAY })) {
    test(name, async (t) => {
      const { talk, server, listener } = await streamFixture(t);
      const other = await talk();
      const device = await server.newDevice();
      const stream = await (name in MIDWAY
        ? StreamClient.start(device)
        : StreamClient.connect(server.url));
      misdeed(stream, device.token);
      const closed = await stream.closed;
      assert.equal(closed?.reason, 'bad_request');
      assert.ok(closed.message);
      await until(() => listener.openStreams.length === 1);
      listener.say(LINE);
      assert.equal((await other.stop())?.reason, 'stopped');
      assert.equal(finalsOf(other).length, 1);
    });
  }
});

describe('a stream', { concurrency: true }, () => {
  test('with a bad token is unauthorized, and never reaches the recogniser', async (t) => {
    const { server, listener } = await streamFixture(t);
    const stream = await StreamClient.start({ url: server.url, token: 'made-up' });
    assert.equal((await stream.closed)?.reason, 'unauthorized');
    assert.equal(listener.streams.length, 0);
  });

  test('that never starts is closed', async (t) => {
    const { server } = await streamFixture(t);
    assert.equal((await (await StreamClient.connect(server.url)).closed)?.reason, 'idle');
  });

  test('that does not wait for ready loses no sample', async (t) => {
    const { server, device, listener } = await streamFixture(t);
    const heard: number[] = [];
    listener.onAudio = (samples) => heard.push(...samples);
    const samples = Int16Array.from({ length: 32_000 }, (_, index) => index * 7);
    const stream = await StreamClient.connect(server.url);
    stream.send({ ...START, token: device.token });
    stream.sendAudio(new Uint8Array(samples.buffer));
    assert.equal((await stream.stop())?.reason, 'stopped');
    assert.deepEqual(heard, [...samples]);
    assert.equal((await device.balance()).freeSecondsLeft, FREE_SECONDS - 2);
  });

  test('whose client stops reading is cut off', async (t) => {
    const { talk, listener } = await streamFixture(t);
    const stream = await talk({ targetLangs: [] });
    stream.socket.pause();
    await until(() => {
      listener.say(...Array(10).fill({ lang: 'en', text: 'a '.repeat(500) }));
      return listener.streams[0].isReleased;
    });
    stream.socket.resume();
    assert.equal(await stream.closed, undefined);
  });
});

test('a slow reader loses partials, and no final', () => {
  const sent: string[] = [];
  const outbox = new Outbox({
    bufferedAmount: 100_000,
    send: (data) => sent.push(JSON.parse(String(data)).text),
    terminate: () => assert.fail('Cut off too early.'),
  });
  const segment = { type: 'segment', id: '', tStartMs: 0, lang: 'en' } as const;
  outbox.send({ ...segment, text: 'partial', isFinal: false });
  outbox.send({ ...segment, text: 'final', isFinal: true });
  assert.deepEqual(sent, ['final']);
});

test('any run of messages ends in one named close, with nothing left open or logged', async (t) => {
  const { server, device, listener } = await streamFixture(t);
  const logged = t.mock.method(console, 'error');
  const start = { ...START, token: device.token, hints: [LINE] };
  const mutatedStart = fc
    .tuple(fc.constantFrom(...Object.keys(start), '__proto__'), fc.jsonValue())
    .map(([key, value]) => JSON.stringify({ ...start, [key]: value }));
  const frame = fc
    .constantFrom(0, 1, 2, 320, 3200, 31_999, 32_000, 32_002)
    .map((size) => new Uint8Array(size));
  const message = fc.oneof(
    { arbitrary: frame, weight: 5 },
    mutatedStart,
    fc.json(),
    fc.string({ unit: 'binary' }),
    fc.string().map((token) => JSON.stringify({ ...start, token })),
    fc.constantFrom(JSON.stringify(start), '{"type":"stop"}'),
  );
  const opening = fc.oneof(fc.constant(JSON.stringify(start)), mutatedStart, message);
  const reasons = new Set();
  let billedSeconds = 0;

  await fc.assert(
    fc.asyncProperty(
      opening,
      fc.array(message, { maxLength: 5 }),
      fc.boolean(),
      async (first, rest, waits) => {
        const stream = await StreamClient.connect(server.url);
        stream.socket.send(first);
        if (waits) await stream.waitFor('ready').catch(() => undefined);
        for (const data of rest) stream.socket.send(data);
        reasons.add(closeReasonSchema.parse((await stream.stop())?.reason));
        assert.equal(stream.all('closed').length, 1);
        assert.equal(stream.messages.at(-1)?.type, 'closed');
        billedSeconds += stream.all('tick').at(-1)?.billedSeconds ?? 0;
      },
    ),
    { seed: 1, numRuns: 400 },
  );
  assert.deepEqual([...reasons].sort(), ['bad_request', 'stopped', 'unauthorized']);
  assert.ok(listener.streams.every(({ isReleased }) => isReleased));
  assert.equal((await device.balance()).freeSecondsLeft, FREE_SECONDS - billedSeconds);
  assert.equal(logged.mock.callCount(), 0);
});
