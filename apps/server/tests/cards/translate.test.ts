import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';

import { MAX_LINE_LENGTH } from '@lts/protocol';

import { SCRIPTED_TRANSLATION } from '../../../../e2e/fake-server/scriptedTextModels';
import { startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import { TestClient } from '../../../../e2e/fake-server/TestClient';

const BODY = {
  phrase: '根回し',
  lang: 'ja',
  snippet: '先に根回しをしましょう。',
  nativeLang: 'en',
};

async function fixture(t: TestContext) {
  const server = await startFakeServer();
  t.after(() => server.close());
  const device = await server.newDevice();
  return {
    ...server.engines,
    server,
    device,
    translate: (changes = {}) => device.send('POST /translate', { ...BODY, ...changes }),
  };
}

describe('POST /translate and /lookup', { concurrency: true }, () => {
  test("gives the translator's text, made with the line, beside the dictionary's notes", async (t) => {
    const { translate, translator } = await fixture(t);
    const { body } = await translate();
    assert.deepEqual(
      [body.text, body.by, body.isWordByWord],
      [SCRIPTED_TRANSLATION.en, 'model', false],
    );
    assert.equal(body.notes.sense, 'sense of 根回し');
    await translate({ phrase: BODY.snippet });
    assert.deepEqual(
      translator.jobs.map(({ context, isLive }) => [context, isLive]),
      [
        [[BODY.snippet], false],
        [[], false],
      ],
    );
  });

  test("never calls the dictionary's answer the translator's", async (t) => {
    const { translate, translator } = await fixture(t);
    const madeBy = async (changes = {}) => (await translate(changes)).body.by;
    assert.equal(await madeBy({ nativeLang: 'ja' }), 'dictionary');
    for (const unusable of ['根回し', '', 'again and '.repeat(30)]) {
      translator.translations.set(BODY.phrase, { en: unusable });
      assert.equal(await madeBy(), 'dictionary', unusable);
    }
    translator.translations.clear();
    translator.midway = () => Promise.reject(new Error('crashed'));
    assert.equal(await madeBy(), 'dictionary');
    translator.midway = undefined;
    for (const state of ['loading', 'down', 'none'] as const) {
      translator.currentState = state;
      assert.equal(await madeBy(), 'dictionary', state);
    }
  });

  test('refuses bad input, a missing token, and work while the dictionaries are down', async (t) => {
    const { server, device, lexicon } = await fixture(t);
    const tooLong = 'あ'.repeat(MAX_LINE_LENGTH + 1);
    const bad = [{ phrase: ' ' }, { phrase: tooLong }, { snippet: tooLong }, { lang: 'fr' }];
    const routes = ['POST /lookup', 'POST /translate'];
    for (const route of routes) {
      for (const changes of bad) {
        assert.equal((await device.send(route, { ...BODY, ...changes })).status, 400);
      }
      assert.equal((await new TestClient(server.url).send(route, BODY)).status, 401);
      assert.equal((await device.send(route, BODY)).status, 200);
    }
    assert.equal((await device.send('POST /lookup', { ...BODY, phrase: '？！' })).status, 400);
    lexicon.currentState = 'down';
    for (const route of routes) assert.equal((await device.send(route, BODY)).status, 503);
  });
});
