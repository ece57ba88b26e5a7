import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { encodeWav } from '@lts/protocol';
import type { Page } from '@playwright/test';

import type { FakeServer } from './fake-server/startFakeServer';
import { onboard } from './support/app';
import { launchOptions } from './support/browser';
import { type Place, readBrowserStorage } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { say, startListening, stopListening } from './support/listening';

const LINE = { lang: 'ja', text: '根回しが必要です。' } as const;
const MARK_SAMPLES = 12;
const STREAMED_SAMPLES = 3 * 16000;

test.use({
  // The microphone plays noise that never repeats, so any dozen of its samples are a mark.
  launchOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const noise = createHash('shake256', { outputLength: 120 * 32000 })
        .update('mark')
        .digest();
      const samples = new Int16Array(noise.buffer).map((sample) => sample / 4);
      const folder = await mkdtemp(join(tmpdir(), 'marked-'));
      await writeFile(join(folder, 'marked.wav'), encodeWav({ samples, sampleRate: 16000 }));
      await use(launchOptions(join(folder, 'marked.wav')));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

/** Remembers how each of the worklet's chunks begins, before the app has resampled it. */
function watchWorklet(markSamples: number) {
  const starts: number[][] = [];
  Object.assign(window, { starts });
  window.AudioWorkletNode = class extends AudioWorkletNode {
    constructor(...parts: ConstructorParameters<typeof AudioWorkletNode>) {
      super(...parts);
      this.port.addEventListener('message', ({ data }) =>
        starts.push([...data.slice(0, markSamples)]),
      );
    }
  };
}

/** What a careless change might do: keep a little of the audio, in another form in each place. */
function plantWrites() {
  const { send } = WebSocket.prototype;
  let frames = 0;
  WebSocket.prototype.send = async function (frame: Int16Array<ArrayBuffer>) {
    send.call(this, frame);
    if (typeof frame === 'string' || !frame.slice(0, 12).every(Boolean) || frames++ > 0) return;
    const base64 = btoa(String.fromCharCode(7, ...new Uint8Array(frame.buffer)));
    localStorage.setItem('planted', base64);
    sessionStorage.setItem('planted', JSON.stringify([...frame]));
    document.cookie = `planted=${base64.slice(0, 200)}`;
    const opening = indexedDB.open('planted');
    opening.onupgradeneeded = () => opening.result.createObjectStore('audio').put({ frame }, 1);
    await (await caches.open('planted')).put('/planted', new Response(frame));
    const file = await (
      await navigator.storage.getDirectory()
    ).getFileHandle('planted', { create: true });
    await new Blob([Float32Array.from(frame, (sample) => sample / 32768)])
      .stream()
      .pipeTo(await file.createWritable());
    Object.assign(window, { isPlanted: true });
  };
}

function formsOf(samples: Int16Array | Float32Array): (Buffer | string)[] {
  const bytes = Buffer.from(samples.buffer);
  const shifted = [0, 1, 2].map((by) => bytes.toString('base64', by).slice(0, -4));
  return [
    bytes,
    bytes.toString('hex'),
    ...shifted,
    samples.join(),
    JSON.stringify(samples).slice(0, -1),
  ];
}

/** Listens through a drop and a pause, and gives marks from every buffer of audio that passed. */
async function converse(page: Page, server: FakeServer) {
  const { listener } = server.engines;
  const sent: Int16Array[] = [];
  listener.onAudio = (frame) => sent.push(frame.slice(0, MARK_SAMPLES));
  const streamed = (connection: number) =>
    expect
      .poll(() => listener.streams[connection]?.sampleCount ?? 0)
      .toBeGreaterThan(STREAMED_SAMPLES);

  await page.addInitScript(watchWorklet, MARK_SAMPLES);
  await startListening(page, await onboard(page));
  await say(page, server, LINE);
  await streamed(0);
  server.sockets.drop();
  await streamed(1);
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'Resume' }).click();
  await streamed(2);
  await stopListening(page);

  const captured = (await page.evaluate<number[][]>('starts')).map((start) =>
    Float32Array.from(start),
  );
  const asFloats = sent.map((start) => Float32Array.from(start, (sample) => sample / 32768));
  const [raw, wire] = [captured, [...sent, ...asFloats]].map((starts) =>
    starts.filter((start) => new Set(start).size > MARK_SAMPLES / 2),
  );
  expect(Math.min(raw.length, wire.length)).toBeGreaterThan(50);
  return [...raw, ...wire].flatMap(formsOf);
}

const placesWith = (storage: [Place, Buffer][], marks: (Buffer | string)[]) =>
  storage.filter(([, bytes]) => marks.some((mark) => bytes.includes(mark))).map(([place]) => place);

test('after a conversation, the browser holds its text and none of its audio', async ({
  page,
  server,
}) => {
  const marks = await converse(page, server);
  const storage = await readBrowserStorage(page);
  expect(placesWith(storage, [LINE.text])).toEqual(['OPFS']);
  expect(placesWith(storage, marks)).toEqual([]);
});

test('the same search finds a twentieth of a second of audio, wherever it is planted', async ({
  page,
  server,
}) => {
  await page.addInitScript(plantWrites);
  const marks = await converse(page, server);
  await page.waitForFunction('window.isPlanted');
  expect(placesWith(await readBrowserStorage(page), marks)).toEqual([
    'localStorage',
    'sessionStorage',
    'cookies',
    'IndexedDB',
    'OPFS',
    'caches',
  ]);
});
