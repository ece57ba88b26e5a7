import assert from 'node:assert/strict';
import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';

import { decodeWav, SAMPLE_RATE_HZ } from '@lts/protocol';

import { StreamClient } from '../../../../e2e/fake-server/StreamClient';
import { TestClient } from '../../../../e2e/fake-server/TestClient';
import { finalsOf, until } from '../stream/streamFixture';
import { ensureStandInModel } from './support/standInModel';
import { startWatchedServer } from './support/watchedServer';

const SPOKEN = 'The purple walrus signed our secret contract on Tuesday.';
const HINT = { lang: 'en', text: 'hint marked 7f3a 秘密の見積もり' } as const;
const CARD = {
  phrase: 'phrase marked 91c2',
  snippet: 'snippet marked 55e0, phrase marked 91c2',
  lang: 'en',
};
const WINDOW_SAMPLES = 24;
/** The database, and tsx's cache of the server's own source. Both are searched for marks. */
const OWN_FILES = /\/server\.sqlite|\/tsx-[^/]+\/|^\/dev\/(?!shm)/;

const bytesOf = (array: ArrayBufferView) =>
  Buffer.from(array.buffer, array.byteOffset, array.byteLength);

/** As they are, in hex, and in base64 from each of its three alignments. */
function encodings(bytes: Buffer): (Buffer | string)[] {
  const base64 = [0, 1, 2].map((skip) => bytes.subarray(skip).toString('base64').slice(0, -4));
  return [bytes, bytes.toString('hex'), ...base64];
}

const textMarks = (text: string) => [...encodings(Buffer.from(text)), Buffer.from(text, 'utf16le')];

/** Loud stretches of the audio, as 16-bit samples, as floats and as a list of numbers. */
function audioMarks(samples: Int16Array) {
  const starts = [...samples.keys()].filter((at) => at % 400 === 0 && Math.abs(samples[at]) > 2000);
  assert.ok(starts.length > 10);
  return starts.slice(0, 12).flatMap((at) => {
    const window = samples.slice(at, at + WINDOW_SAMPLES);
    const floats = Float32Array.from(window, (sample) => sample / 32768);
    return [...encodings(bytesOf(window)), bytesOf(floats), window.join(','), window.join(', ')];
  });
}

async function speechFrom(member: TestClient) {
  const { body } = await member.send('POST /speak', { phrase: SPOKEN, lang: 'en' });
  const { samples, sampleRate } = decodeWav(body);
  const step = sampleRate / SAMPLE_RATE_HZ;
  return Int16Array.from(
    { length: samples.length / step },
    (_, at) => samples[Math.floor(at * step)],
  );
}

test(
  'nothing that is said or saved is recorded',
  { skip: process.platform === 'win32' },
  async (t) => {
    const standIn = await ensureStandInModel();
    const server = await startWatchedServer(t, {
      SPEECH_MODEL: 'openai/whisper-tiny',
      TRANSLATOR: standIn,
      EXPLAINER: standIn,
      TEST_PURCHASES: 'on',
    });
    const member = await (await TestClient.newDevice(server.url)).register();
    await member.buy('membership');
    const allReady = async () => {
      const { status, body } = await member.send('GET /health');
      return status === 200 && body.translator === 'ready' && body.explainer === 'ready';
    };
    // The voice and the illustrator prepare their models at first use, before the watch begins.
    await until(
      async () =>
        (await member.send('POST /speak', { phrase: 'Hello', lang: 'en' })).status === 200,
      600_000,
    );
    await member.send('POST /image', { cardId: 'first', phrase: 'Hello', lang: 'en', snippet: '' });
    await until(allReady, 180_000);
    server.startWatching();

    const speech = await speechFrom(member);
    const marks = {
      audio: audioMarks(speech),
      hint: textMarks(HINT.text),
      card: [CARD.phrase, 'snippet marked 55e0'].flatMap(textMarks),
      line: textMarks('secret contract'),
    };

    /** Each kind of mark that is found, and where. */
    function findings() {
      const places = server.files().map((path) => [basename(path), readFileSync(path)] as const);
      return [...places, ['the log', Buffer.from(server.log())] as const].flatMap(
        ([place, bytes]) =>
          Object.entries(marks)
            .filter(([, needles]) => needles.some((needle) => bytes.includes(needle)))
            .map(([kind]) => `${kind} in ${place}`),
      );
    }
    const strayWrites = () => server.openedForWriting().filter((path) => !OWN_FILES.test(path));

    function assertNothingLeft() {
      assert.deepEqual([...findings(), ...strayWrites(), ...server.connections()], []);
      const foreign = server
        .files()
        .filter((path) => path.startsWith(server.home) && !OWN_FILES.test(path));
      assert.deepEqual(foreign, [], 'no core dump, and no telemetry');
    }

    async function talk(midway = async () => {}) {
      const stream = await StreamClient.start(member, {
        sourceLangs: ['en'],
        targetLangs: ['ja'],
        hints: [HINT],
      });
      stream.talk(bytesOf(speech));
      await stream.waitFor('segment');
      await midway();
      await until(() => stream.sentMs > (speech.length * 1000) / SAMPLE_RATE_HZ);
      return stream;
    }
    async function saveCard() {
      const body = { ...CARD, nativeLang: 'ja', requestId: 'one', timeZone: 'UTC', cardId: 'one' };
      const routes = ['lookup', 'translate', 'image', 'speak', 'explain'];
      const answers = await Promise.all(routes.map((route) => member.send(`POST /${route}`, body)));
      assert.deepEqual(
        answers.slice(0, 4).map(({ status }) => status),
        [200, 200, 200, 200],
      );
    }
    async function finish(stream: StreamClient) {
      assert.equal((await stream.stop())?.reason, 'stopped');
      const lines = finalsOf(stream).map(({ text }) => text);
      assert.match(lines.join(' '), /secret contract/);
      const translations = stream
        .all('translation')
        .filter(({ isFinal, text }) => isFinal && text.length > 12);
      marks.line.push(...translations.flatMap(({ text }) => textMarks(text)));
    }

    await t.test('by a stream, a saved card, or refused input', async () => {
      await finish(await talk());
      await saveCard();
      assert.equal(
        (await member.send('POST /lookup', { ...CARD, lang: CARD.snippet })).status,
        400,
      );
      const refused = await StreamClient.connect(server.url);
      refused.socket.send(`{"hints": ${HINT.text}`);
      assert.equal((await refused.closed)?.reason, 'bad_request');
      assertNothingLeft();
    });

    await t.test('when every engine crashes in mid-sentence, which loses no line', async () => {
      const stream = await talk(async () => {
        for (const pid of await server.enginePids()) process.kill(pid, 'SIGABRT');
      });
      await until(() => server.log().includes('The recogniser crashed'));
      await finish(stream);
      await until(async () => (await member.send('POST /lookup', CARD)).status === 200, 180_000);
      assertNothingLeft();
    });

    await t.test('and the search does find a planted write', async () => {
      writeFileSync(server.leakSwitch, '');
      await finish(await talk());
      await member.send('POST /lookup', CARD);
      rmSync(server.leakSwitch);
      assert.deepEqual(findings().sort(), [
        'audio in leak.pcm',
        'card in leak.json',
        'hint in leak.json',
        'line in leak.json',
      ]);
      if (server.isTraced) assert.ok(strayWrites().some((path) => path.endsWith('leak.deleted')));
      else
        t.diagnostic('Without strace, files outside its folders and deleted ones were not seen.');
      for (const path of server.files()) if (basename(path).startsWith('leak.')) rmSync(path);
    });

    await t.test('when the server itself crashes in mid-sentence', async () => {
      const stream = await StreamClient.start(member, { sourceLangs: ['en'], hints: [HINT] });
      stream.talk(bytesOf(speech));
      await stream.waitFor('segment');
      process.kill(server.pid, 'SIGABRT');
      await server.exited;
      for (const path of server.files()) assert.ok(statSync(path).size < 10e6, `${path} is large.`);
      assert.deepEqual(findings(), []);
    });
  },
);
