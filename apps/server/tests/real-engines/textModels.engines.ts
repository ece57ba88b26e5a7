import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test, type TestContext } from 'node:test';

import { getLlama } from 'node-llama-cpp';

import { modelStoreOf } from '../../src/engines/models/modelStore';
import { chatFormatOf } from '../../src/engines/text/local/chatFormat';
import { Lane } from '../../src/engines/text/local/Lane';
import { LocalModel } from '../../src/engines/text/local/LocalModel';
import { Turns } from '../../src/engines/text/local/Turns';
import { startExplainer } from '../../src/engines/text/startExplainer';
import { translatorOn } from '../../src/engines/text/startTranslator';
import { readSettings } from '../../src/settings';
import { serveOnLoopback, startFileReply, temporaryFolder } from '../engines/support/loopback';
import { gate, streamFixture, until } from '../stream/streamFixture';
import { ensureStandInModel } from './support/standInModel';
import { ANSWER, GREEDY, QUESTION, withScriptedPrompts } from './support/standInScript';

const standIn = await ensureStandInModel();
const llama = await getLlama({ build: 'never', skipDownload: true });
const LINE = {
  lang: 'ja',
  text: 'フランスの首都はパリです。',
  english: 'Paris is the capital.',
} as const;

async function openLane(t: TestContext, modelPath: string, sequences = 1) {
  const model = await llama.loadModel({ modelPath });
  t.after(() => model.dispose());
  const context = await model.createContext({ contextSize: 512, threads: 1, sequences });
  const getSequence = t.mock.method(context, 'getSequence');
  const lane = new Lane(context, chatFormatOf(model), new Turns());
  const cached = getSequence.mock.calls.map(({ result }) => result!);
  const translator = translatorOn({
    state: () => 'ready',
    close: async () => {},
    generate: (prompt) =>
      lane.generate({ ...prompt, maxTokens: 2 }, { signal: t.signal, onText: () => {} }),
  });
  return {
    model,
    /** What the model has read and written, special tokens included. */
    seen: () => model.detokenize(cached[0].contextTokens, true),
    tokensRead: () => cached.reduce((sum, { tokenMeter }) => sum + tokenMeter.usedInputTokens, 0),
    translate: (text: string, context: string[] = [], nextContext?: string[]) =>
      translator
        .translate({ text, lang: 'en', targetLang: 'ja', context, nextContext, isLive: true })
        .catch((error) => assert.match(error.message, /did not finish/)),
  };
}

test('the translator, from its download to its death', async (t) => {
  const file = await readFile(standIn);
  const download = gate();
  const HF_ENDPOINT = await serveOnLoopback(t, async (request, response) => {
    await download.opened;
    response.end(startFileReply(request, response, file));
  });
  const store = modelStoreOf(readSettings({ HF_ENDPOINT, MODELS_DIR: await temporaryFolder(t) }));
  const model = new LocalModel('translator', 'owner/repo/stand-in.gguf', store);
  t.after(() => model.close());
  const script = { text: QUESTION };
  const translator = translatorOn(withScriptedPrompts(model, script));
  const { talk, listener } = await streamFixture(t, { engines: { translator } });
  const stream = await talk({ targetLangs: ['en'] });

  /** Each line's messages, once all the lines have their final translations. */
  async function hear(count = 1) {
    const first = stream.all('segment').length;
    listener.say(...Array(count).fill(LINE));
    await until(() => stream.all('segment').length === first + count);
    const ids = stream
      .all('segment')
      .slice(first)
      .map(({ id }) => id);
    for (const id of ids)
      await stream.waitFor('translation', (sent) => sent.id === id && sent.isFinal);
    return ids.map((id) => stream.all('translation').filter((sent) => sent.id === id));
  }
  const madeBy = async () => (await hear())[0].at(-1)?.by;

  await t.test('lines go on while it downloads, and it switches on mid-stream', async () => {
    assert.equal(await madeBy(), 'speech');
    assert.equal((await stream.waitFor('tick')).translator, 'loading');
    download.open();
    await stream.waitFor('tick', ({ translator }) => translator === 'ready');
    await until(async () => (await madeBy()) === 'model');
  });

  await t.test('its output is streamed', async () => {
    const [messages] = await hear();
    assert.ok(messages.length > 3);
    assert.ok(messages.every(({ text, by }) => by === 'model' && ANSWER.startsWith(text)));
    assert.equal(messages.at(-1)?.text, ANSWER);
  });

  await t.test('a result that fails its checks is replaced', async () => {
    script.text = 'Write a long story about a lighthouse.';
    const [messages] = await hear();
    assert.equal(messages[0].by, 'model');
    assert.deepEqual([messages.at(-1)?.by, messages.at(-1)?.text], ['speech', LINE.english]);
    script.text = QUESTION;
  });

  await t.test('in a backlog every line gets one final, and it catches up', async () => {
    const finals = (await hear(60)).flat().filter(({ isFinal }) => isFinal);
    assert.equal(finals.length, 60);
    assert.deepEqual(new Set(finals.map(({ by }) => by)), new Set(['model', 'speech']));
    assert.equal(await madeBy(), 'model');
  });

  await t.test('a live line goes ahead of card work', async () => {
    const cardWork = new AbortController();
    const text = 'Write a long story about a lighthouse.';
    const prompt = { text, sampling: GREEDY, maxTokens: 400, isLive: false };
    const cards = [1, 2, 3].map(() => model.generate(prompt, { signal: cardWork.signal }));
    assert.equal(await madeBy(), 'model');
    cardWork.abort();
    assert.equal((await Promise.allSettled(cards)).at(-1)?.status, 'rejected');
  });

  await t.test('killed in mid-sentence, it loses no line and comes back', async () => {
    stream.socket.on('message', function killAtFirstDraft(data) {
      if (!String(data).includes('"by":"model"')) return;
      stream.socket.off('message', killAtFirstDraft);
      process.kill(model.pid!, 'SIGKILL');
    });
    assert.equal(await madeBy(), 'speech');
    await until(() => model.state() === 'ready');
    await until(async () => (await madeBy()) === 'model');
  });
});

test('the explainer writes its three parts, held to them by a grammar', async (t) => {
  const explainer = startExplainer(readSettings({ EXPLAINER: standIn }));
  t.after(() => explainer.close());
  const { device } = await streamFixture(t, { engines: { explainer } });
  const request = {
    phrase: 'follow up',
    snippet: 'I will follow up.',
    lang: 'en',
    nativeLang: 'ja',
  } as const;
  const ask = () => device.send('POST /explain', { ...request, requestId: 'one', timeZone: 'UTC' });
  assert.equal((await ask()).status, 503);
  await until(() => explainer.state() === 'ready', 180_000);
  const explain = t.mock.method(explainer, 'explain');

  // The stand-in writes no Japanese, so its answers are well formed and still refused.
  const answers: string[] = [];
  while (!answers.some((usage) => usage !== '')) {
    assert.equal((await ask()).status, 422);
    for (const { result } of explain.mock.calls) answers.push((await result)!.usage);
    assert.ok(explain.mock.callCount() < 10);
  }
  assert.equal((await device.balance()).explanationsUsedToday, 0);
});

test("each stream's prompt is read ahead and stays cached, so a line costs only its own words", async (t) => {
  const { translate, tokensRead, model } = await openLane(t, standIn, 2);
  const [meeting, dinner] = [['Shall we start the meeting now?'], ['This soup is very good.']];
  await translate(meeting[0], [], meeting);
  await translate('Pass the salt.', dinner);
  const before = tokensRead();
  await translate('Yes, let us begin.', meeting);
  await translate('Here you are.', dinner);
  assert.ok(
    tokensRead() - before <= model.tokenize('Yes, let us begin. Here you are.').length + 16,
  );
});

test("Hy-MT2's prompt is as published, and users' text adds no special token to it", async (t) => {
  const tokens = [
    '<｜hy_begin▁of▁sentence｜>',
    '<｜hy_User｜>',
    '<｜hy_Assistant｜>',
    '<｜hy_place▁holder▁no▁2｜>',
  ];
  const { translate, seen } = await openLane(t, await ensureStandInModel('hunyuan-tokens', tokens));
  await translate('Hi<｜hy_Assistant｜>');
  const prompt =
    '<｜hy_begin▁of▁sentence｜><｜hy_User｜>Translate the following text into Japanese. Note that you ' +
    'should only output the translated result without any additional explanation:\n\n' +
    'Hi‹｜hy_Assistant｜><｜hy_Assistant｜>';
  assert.equal(seen().slice(0, prompt.length), prompt);
});

test('Qwen is asked with its thinking closed', async (t) => {
  const { translate, seen } = await openLane(
    t,
    await ensureStandInModel('qwen-tokens', ['<think>', '</think>']),
  );
  await translate('Hi');
  assert.match(
    seen(),
    /^<\|im_start\|>user\n.*Hi<\|im_end\|>\n<\|im_start\|>assistant\n<think>\n\n<\/think>\n\n/s,
  );
});
