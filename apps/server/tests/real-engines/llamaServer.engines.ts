import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { test } from 'node:test';

import { RemoteModel } from '../../src/engines/text/RemoteModel';
import { explainerOn } from '../../src/engines/text/startExplainer';
import { translatorOn } from '../../src/engines/text/startTranslator';
import { finalTranslationsOf, streamFixture, until } from '../stream/streamFixture';
import { ensureStandInModel } from './support/standInModel';
import { ANSWER, QUESTION, withScriptedPrompts } from './support/standInScript';

const program = process.env.LLAMA_SERVER || 'llama-server';
const skip = spawnSync(program, ['--version']).error && 'Set LLAMA_SERVER, or put it on PATH.';
const LINE = {
  lang: 'ja',
  text: 'フランスの首都はパリです。',
  english: 'Paris is the capital.',
} as const;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

test("text work on llama.cpp's server", { skip: skip ?? false }, async (t) => {
  const [port, modelPath] = [await freePort(), await ensureStandInModel()];
  const model = new RemoteModel('translator', new URL(`http://:secret@127.0.0.1:${port}`));
  t.after(() => model.close());
  await until(() => model.state() === 'down');
  const args = ['-m', modelPath, '--host', '127.0.0.1', '--port', `${port}`, '--api-key', 'secret'];
  const server = spawn(program, [...args, '-t', '1', '-c', '2048'], { stdio: 'ignore' });
  t.after(() => server.kill('SIGKILL'));
  await until(() => model.state() === 'ready');

  const scripted = withScriptedPrompts(model, { text: QUESTION });
  const { talk, listener, lexicon } = await streamFixture(t, {
    engines: { translator: translatorOn(scripted) },
  });
  const stream = await talk();
  const hear = async () => {
    const count = finalTranslationsOf(stream).length;
    listener.say(LINE);
    await until(() => finalTranslationsOf(stream).length > count);
    return finalTranslationsOf(stream).at(-1)!;
  };

  await t.test('a translation is streamed', async () => {
    await until(async () => (await hear())[0] === 'model');
    assert.deepEqual(finalTranslationsOf(stream).at(-1), ['model', ANSWER]);
    assert.ok(stream.all('translation').filter(({ isFinal }) => !isFinal).length > 3);
  });

  await t.test("the explainer's schema is obeyed", async () => {
    const request = { phrase: 'Paris', snippet: '', lang: 'en', nativeLang: 'ja' } as const;
    const parts = await explainerOn(scripted).explain(
      request,
      (await lexicon.describe(request)).notes,
    );
    assert.ok(Object.values(parts).every((part) => part !== ''));
  });

  await t.test('once it dies, lines go on without it', async () => {
    server.kill('SIGKILL');
    await once(server, 'exit');
    assert.deepEqual(await hear(), ['speech', LINE.english]);
    await until(() => model.state() === 'down');
  });
});
