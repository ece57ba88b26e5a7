import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { expect } from '@playwright/test';

import { cardQueueOf } from '@/features/cards/services/CardQueue';
import { askForExplanation, refreshLesserCards } from '@/features/cards/services/completeCard';
import { deleteCard, sweepImages } from '@/features/cards/services/deleteCard';
import { editCard } from '@/features/cards/services/editCard';
import { saveCard } from '@/features/cards/services/saveCard';
import { refreshBalance } from '@/features/purchase/services/balance';
import { queryClient } from '@/features/shell/services/queryClient';
import { aSegment, aSession } from '@/tests/support/samples';
import { testServices } from '@/tests/support/testServices';

import { SCRIPTED_TRANSLATION } from '../fake-server/scriptedTextModels';
import { startFakeServer } from '../fake-server/startFakeServer';

const eventually = (read: () => unknown) => expect.poll(read, { timeout: 30_000 });

function held() {
  let release!: () => void;
  return { until: new Promise<void>((resolve) => (release = resolve)), release };
}

async function setUp(context: TestContext) {
  const server = await startFakeServer();
  const device = await testServices({ serverAddress: server.url });
  const session = aSession();
  await device.store.write(({ sessions }) => sessions.insert(session));
  await refreshBalance(device);
  const queue = cardQueueOf(device);
  const stop = queue.start();
  context.after(async () => {
    stop();
    queryClient.clear();
    await server.close();
  });
  const lineOf = (phrase: string, fields = {}) =>
    aSegment({ sessionId: session.id, text: `${phrase}が必要です。`, ...fields });
  return {
    server,
    device,
    queue,
    stop,
    lineOf,
    read: (id: string) => device.store.read(({ cards }) => cards.get(id)),
    emptied: () => eventually(() => queue.requests.getState()).toEqual([]),
    async save(phrase: string, fields = {}) {
      const line = lineOf(phrase, fields);
      await device.store.write(({ segments }) => segments.insert(line));
      return (await saveCard(device, line.id, { start: 0, end: phrase.length })).card.id;
    },
  };
}

test('a line stored and a card saved in the same tick both commit, and a twin makes no card', async (t) => {
  const { device, lineOf, emptied } = await setUp(t);
  const [line, twin] = [lineOf('サーバー'), lineOf('ｻｰﾊﾞｰ')];
  const [, first, second] = await Promise.all([
    device.store.write(({ segments }) => segments.insert(line, twin)),
    saveCard(device, line.id, { start: 0, end: 4 }),
    saveCard(device, twin.id, { start: 0, end: 5 }),
  ]);
  assert.deepEqual([first.isNew, second.isNew, second.card.id], [true, false, first.card.id]);
  await emptied();
});

test('what the user types while a request is out is not overwritten', async (t) => {
  const { server, device, save, read, emptied } = await setUp(t);
  const { until, release } = held();
  server.faults.set('POST /translate', { until });
  server.faults.set('POST /lookup', { until });
  const id = await save('納期');
  await editCard(device, id, { translation: 'due date', reading: 'のうき' });
  release();
  await emptied();
  expect(await read(id)).toMatchObject({
    translation: 'due date',
    translationBy: null,
    reading: 'のうき',
    gloss: 'gloss of 納期',
  });
});

test('answers about a misheard phrase or a deleted card are dropped, images too', async (t) => {
  const { server, device, save, read, emptied } = await setUp(t);
  const { until, release } = held();
  for (const route of ['POST /translate', 'POST /image']) server.faults.set(route, { until });
  const id = await save('農機');
  await eventually(() => server.requestsTo('POST /image')).toHaveLength(1);
  await editCard(device, id, { phrase: '納期' });
  await deleteCard(device, await save('予算'));
  release();
  await emptied();
  const card = await read(id);
  assert.equal(card?.notes?.sense, 'sense of 納期');
  assert.equal(server.engines.illustrator.requests.at(-1)?.phrase, '納期');
  assert.deepEqual(await device.images.names(), [card.imageUri]);
});

test('requests wait out a 503 by themselves, while one that is refused waits for Retry', async (t) => {
  const { server, queue, save, read, emptied } = await setUp(t);
  server.faults.set('POST /translate', { status: 503, times: 1 });
  server.faults.set('POST /image', { status: 400, times: 1 });
  const id = await save('納期');
  await eventually(() => queue.requests.getState()).toMatchObject([
    { part: 'image', status: 'failed' },
  ]);
  assert.equal((await read(id))?.translationBy, 'model');
  await queue.retry(queue.requests.getState()[0]);
  await emptied();
  assert.ok((await read(id))?.imageUri);
});

test('queued explanations hold their place, survive a restart, and a lost reply counts once', async (t) => {
  const { server, device, stop, save } = await setUp(t);
  device.isOnline.set(false);
  const granted = [];
  for (const phrase of ['納期', '予算', '議題', '見積'])
    granted.push(await askForExplanation(device, await save(phrase)));
  assert.deepEqual(granted, [true, true, true, false]);
  assert.deepEqual(server.requestsTo('POST /explain'), []);

  stop();
  server.faults.set('POST /explain', { drop: 'reply', times: 1 });
  const restarted = cardQueueOf({ ...device });
  t.after(restarted.start());
  device.isOnline.set(true);
  const explained = 'SELECT id FROM cards WHERE explanation IS NOT NULL';
  await eventually(() => device.sql.getAllAsync(explained, [])).toHaveLength(3);
  await eventually(() => restarted.requests.getState()).toEqual([]);
  assert.equal((await refreshBalance(device)).explanationsUsedToday, 3);
});

test('a member gets the explanation on saving, where the server has an explainer', async (t) => {
  const { server, device, save, read, emptied } = await setUp(t);
  await server.setBalance({ isMember: true });
  await refreshBalance(device);
  const id = await save('納期');
  await emptied();
  assert.ok((await read(id))?.explanation);

  server.engines.explainer.currentState = 'none';
  const unexplained = await save('予算');
  await emptied();
  assert.equal((await read(unexplained))?.explanation, null);
});

test('a translator that becomes ready betters the dictionary’s results, but not typed ones', async (t) => {
  const { server, device, save, read, emptied } = await setUp(t);
  server.engines.translator.currentState = 'none';
  const [lesser, typed] = [await save('納期', { translationBy: null }), await save('予算')];
  await emptied();
  await editCard(device, typed, { translation: 'budget' });
  expect(await read(lesser)).toMatchObject({
    translationBy: 'dictionary',
    sourceTranslationBy: 'dictionary',
  });

  server.engines.translator.currentState = 'ready';
  await refreshLesserCards(device);
  await emptied();
  expect(await read(lesser)).toMatchObject({
    translation: SCRIPTED_TRANSLATION.en,
    translationBy: 'model',
    sourceTranslationBy: 'model',
  });
  assert.equal((await read(typed))?.translation, 'budget');
});

test('a queue is never sent to another server', async (t) => {
  const { device, queue, save } = await setUp(t);
  device.isOnline.set(false);
  await save('納期');
  await device.profile.update({ serverAddress: 'another' });
  const other = cardQueueOf(device);
  await other.add([]);
  assert.deepEqual(other.requests.getState(), []);
  assert.notDeepEqual(queue.requests.getState(), []);
});

test('the sweep removes only images that no card names', async (t) => {
  const { device, save, read, emptied } = await setUp(t);
  const id = await save('納期');
  await emptied();
  await device.images.write([{ name: 'left-behind.png', bytes: Uint8Array.of(1) }]);
  await sweepImages(device);
  assert.deepEqual(await device.images.names(), [(await read(id))?.imageUri]);
});
