import assert from 'node:assert/strict';
import { describe, type TestContext, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { aCard } from '@/tests/support/samples';

import { startLivePhone, until } from './livePhone';

const LINE = {
  lang: 'ja',
  text: '根回しが必要です。',
  translations: { en: 'We need groundwork.' },
} as const;

async function listeningPhone(context: TestContext) {
  const phone = await startLivePhone();
  context.after(phone.close);
  await phone.device.store.write(({ cards }) => cards.insert(aCard({ state: 'review', reps: 1 })));
  await phone.listen();
  return phone;
}

describe('a live Session', { concurrency: 3 }, () => {
  test('sends its hints, and a 200 Hz tone heard at 44.1 kHz as 200 Hz at 16 kHz', async (context) => {
    const phone = await listeningPhone(context);
    assert.deepEqual(phone.listener.streams[0].options.hints, [{ lang: 'ja', text: '根回し' }]);
    const heard: number[] = [];
    phone.listener.onAudio = (samples) => samples.forEach((sample) => heard.push(sample));
    await until('a second of audio', () => heard.length > 16000);
    const rises = heard.slice(1, 16001).filter((sample, at) => heard[at] < 0 && sample >= 0).length;
    assert.ok(Math.abs(rises - 200) <= 1, `${rises} cycles`);
  });

  test('saves a line whose final comes 2 s after Stop, and pays nothing for the wait', async (context) => {
    const phone = await listeningPhone(context);
    phone.listener.say({ ...LINE, until: 'stop', finalDelayMs: 2000 });
    const stopping = phone.session.stop();
    assert.equal(phone.device.microphone.isLive.get(), false);
    await stopping;
    assert.deepEqual(phone.query('SELECT text, translation, translationBy FROM segments'), [
      { text: LINE.text, translation: LINE.translations.en, translationBy: 'model' },
    ]);
    const [{ billedSeconds }] = phone.query<{ billedSeconds: number }>(
      'SELECT billedSeconds FROM sessions',
    );
    assert.equal(billedSeconds, 3600 - (await phone.device.backend().balance()).freeSecondsLeft);
    assert.ok(billedSeconds < phone.listener.streams[0].sampleCount / 16000 + 1.5);
  });

  test('gives up on a stalled socket, and gets the cut-off translation afterwards', async (context) => {
    const phone = await listeningPhone(context);
    const { translator } = phone.server.engines;
    translator.midway = () => new Promise(() => {});
    phone.listener.say(LINE);
    await until('the line', () => phone.state.lines.length === 1);
    phone.server.sockets.stall();
    translator.currentState = 'none';
    await until(
      'key words',
      () => phone.query("SELECT 1 FROM segments WHERE translationBy = 'dictionary'").length,
    );
    await phone.listen();
    assert.equal(phone.listener.streams.length, 2);
  });

  test('has three reconnects for each outage, and none after a refusal', async (context) => {
    const phone = await listeningPhone(context);
    const { sockets, faults } = phone.server;
    for (const attempts of [4, 7]) {
      faults.set('GET /stream', { status: 503, times: 2 });
      sockets.drop();
      await until('the third reconnect', () => sockets.attempts === attempts);
      await phone.listen();
      assert.equal(sockets.attempts, attempts);
    }
    phone.listener.fail();
    await until('the refusal', () => phone.state.halt === 'engineDown');
    await sleep(300);
    assert.equal(sockets.attempts, 7);
    assert.equal(phone.device.microphone.isLive.get(), false);
  });

  test('pauses in the background, and still gets the last utterance', async (context) => {
    const phone = await listeningPhone(context);
    phone.listener.say({ ...LINE, until: 'stop' });
    phone.leaveForeground();
    assert.equal(phone.state.halt, 'away');
    assert.equal(phone.device.microphone.isLive.get(), false);
    await until('the line', () => phone.query('SELECT 1 FROM segments').length === 1);
  });

  test('pauses when the microphone stops with no event, and resumes', async (context) => {
    const phone = await listeningPhone(context);
    phone.switches.isMicrophoneDead = true;
    await until('the pause', () => phone.state.halt === 'microphoneStopped');
    phone.switches.isMicrophoneDead = false;
    await phone.listen();
    phone.listener.say(LINE);
    await until('the line', () => phone.query('SELECT 1 FROM segments').length === 1);
  });

  test('keeps a line through a full disk, and counts its return once', async (context) => {
    const phone = await listeningPhone(context);
    phone.switches.isDiskFull = true;
    phone.listener.say(LINE);
    await until(
      'the pause',
      () => phone.state.halt === 'storage' && phone.state.lines.length === 1,
    );
    await phone.session.stop();
    assert.equal(phone.state.halt, 'storage');

    phone.switches.isDiskFull = false;
    await phone.session.stop();
    assert.equal(phone.state.status, 'ended');
    assert.deepEqual(phone.query('SELECT text FROM segments'), [{ text: LINE.text }]);
    assert.deepEqual(phone.query('SELECT returnCount FROM cards'), [{ returnCount: 1 }]);
    assert.equal(phone.toasts.length, 1);
  });

  test('is not brought back by a last line that arrives after everything was deleted', async (context) => {
    const phone = await listeningPhone(context);
    phone.listener.say({ ...LINE, until: 'stop', finalDelayMs: 300 });
    const stopping = phone.session.stop();
    await phone.device.store.eraseAll();
    await stopping;
    assert.deepEqual(phone.query('SELECT id FROM sessions UNION SELECT id FROM segments'), []);
  });

  test('gets a new token after the server has refused the old one', async (context) => {
    const phone = await listeningPhone(context);
    await phone.server.database.deleteFrom('tokens').execute();
    phone.server.sockets.drop();
    await until('the refusal', () => phone.state.halt === 'refused');
    await phone.listen();
    assert.equal(phone.state.halt, null);
  });
});
