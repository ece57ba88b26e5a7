import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { closeUnfinishedSessions } from '@/features/sessions/services/closeSession';
import { translateStoredLines } from '@/features/sessions/services/lateTranslations';
import { aCard } from '@/tests/support/samples';

import { type LivePhone, startLivePhone, until } from './livePhone';

const PHONES = 8;
const FAULTS_EACH = 25;
const PHRASES = ['根回し', '納期', '見積もり'];

const halted = (phone: LivePhone) => until('a pause', () => phone.state.status === 'paused');

/** Each strikes while lines are on their way, and ends with its cause removed. */
const FAULTS: Record<string, (phone: LivePhone) => unknown> = {
  drop: ({ server }) => server.sockets.drop(),
  async shortStall({ server }) {
    const goOn = server.sockets.stall();
    await sleep(400);
    goOn();
  },
  async endlessStall(phone) {
    const { attempts } = phone.server.sockets;
    phone.server.sockets.stall();
    await until('a reconnect', () => phone.server.sockets.attempts > attempts);
  },
  refusedReconnects({ server }) {
    server.faults.set('GET /stream', { status: 503, times: 2 });
    server.sockets.drop();
  },
  async outage(phone) {
    phone.server.faults.set('GET /stream', { status: 503 });
    phone.server.faults.set('POST /translate', { drop: 'request' });
    phone.server.sockets.drop();
    await halted(phone);
    phone.server.faults.clear();
  },
  async fullServer(phone) {
    phone.listener.capacity = 0;
    phone.server.sockets.drop();
    await halted(phone);
    phone.listener.capacity = Infinity;
  },
  async deadEngine(phone) {
    phone.listener.fail();
    await halted(phone);
    phone.listener.currentState = 'ready';
  },
  async deadMicrophone(phone) {
    phone.switches.isMicrophoneDead = true;
    await halted(phone);
    phone.switches.isMicrophoneDead = false;
  },
  async fullDisk(phone) {
    phone.switches.isDiskFull = true;
    await halted(phone);
    phone.switches.isDiskFull = false;
  },
  async repeatedMessages({ switches }) {
    switches.repeatsMessages = true;
    await sleep(300);
    switches.repeatsMessages = false;
  },
  background: (phone) => phone.leaveForeground(),
  dropWhilePausing({ session, server }) {
    session.pause();
    server.sockets.drop();
  },
  async killedApp(phone) {
    phone.kill();
    await closeUnfinishedSessions(phone.device);
    phone.beginSession();
  },
  async stop(phone) {
    await phone.session.stop();
    phone.beginSession();
  },
};

const step = fc.record({
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  afterMs: fc.integer({ min: 0, max: 150 }),
  finalDelaysMs: fc.array(fc.integer({ min: 0, max: 120 }), { minLength: 3, maxLength: 3 }),
});

async function endure(phone: LivePhone, seed: number): Promise<void> {
  const cards = PHRASES.map((phrase) => aCard({ phrase, state: 'review', reps: 1 }));
  await phone.device.store.write((tables) => tables.cards.insert(...cards));
  phone.server.engines.translator.midway = () => sleep(60);
  for (const { fault, afterMs, finalDelaysMs } of fc.sample(step, {
    seed,
    numRuns: FAULTS_EACH,
    unbiased: true,
  })) {
    await phone.listen();
    phone.listener.say(
      ...finalDelaysMs.map((finalDelayMs, at) => ({
        lang: 'ja' as const,
        text: `${PHRASES[at]}の話です。`,
        partials: [PHRASES[at]],
        finalDelayMs,
      })),
    );
    await sleep(afterMs);
    await FAULTS[fault](phone);
  }
  await phone.session.stop();
  phone.server.sockets.drop();
  await until('the server to let go', () =>
    phone.listener.streams.every(({ isReleased }) => isReleased),
  );
  assert.equal(await translateStoredLines(phone.device), true);
}

function checkLinesAndReturns(phone: LivePhone): void {
  assert.deepEqual(
    phone.query(
      'SELECT id, text FROM segments ORDER BY (SELECT rowid FROM sessions WHERE id = sessionId), tStartMs, rowid',
    ),
    [...phone.finalsReceived.values()].map(({ id, text }) => ({ id, text })),
  );
  assert.deepEqual(phone.query("SELECT id FROM segments WHERE translation = ''"), []);
  assert.deepEqual(phone.query('SELECT id FROM sessions WHERE endedAt IS NULL'), []);
  const sessionsHeardIn = `SELECT count(DISTINCT sessionId) FROM segments WHERE instr(text, phrase)`;
  assert.deepEqual(
    phone.query(
      'SELECT returnCount AS counted, (SELECT count(*) FROM returns WHERE cardId = cards.id) AS events FROM cards',
    ),
    phone.query(
      `SELECT (${sessionsHeardIn}) AS counted, (${sessionsHeardIn}) AS events FROM cards`,
    ),
  );
  assert.equal(new Set(phone.toasts).size, phone.toasts.length);
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

test(`over ${PHONES * FAULTS_EACH} faults, no line is lost or doubled, no return counts twice, and the bill is fair`, async (context) => {
  const phones = await Promise.all(Array.from({ length: PHONES }, startLivePhone));
  context.after(() => Promise.all(phones.map((phone) => phone.close())));
  await Promise.all(phones.map(endure));

  const totals = { lines: 0, returns: 0, connections: 0, streamedSeconds: 0, billedSeconds: 0 };
  for (const phone of phones) {
    checkLinesAndReturns(phone);
    const streamed = phone.listener.streams.map(({ sampleCount }) => sampleCount / 16000);
    const billed = 3600 - (await phone.device.backend().balance()).freeSecondsLeft;
    assert.ok(
      Math.abs(billed - sum(streamed)) <= streamed.length,
      `${billed} s billed for ${sum(streamed)} s`,
    );
    totals.lines += phone.finalsReceived.size;
    totals.returns += phone.query('SELECT id FROM returns').length;
    totals.connections += streamed.length;
    totals.streamedSeconds += sum(streamed);
    totals.billedSeconds += billed;
  }
  assert.ok(totals.lines > PHONES * FAULTS_EACH && totals.returns > PHONES);
  context.diagnostic(JSON.stringify(totals));
});
