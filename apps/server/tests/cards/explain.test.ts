import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test, type TestContext } from 'node:test';

import fc from 'fast-check';

import { SCRIPTED_USAGE } from '../../../../e2e/fake-server/scriptedTextModels';
import { startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import { TestClient } from '../../../../e2e/fake-server/TestClient';
import { nextAllowanceDay } from '../../src/cards/allowanceDay';
import { gate, streamFixture, until } from '../stream/streamFixture';

const BODY = {
  phrase: '根回し',
  lang: 'ja',
  snippet: '先に根回しをしましょう。',
  nativeLang: 'en',
  timeZone: 'Asia/Tokyo',
};
const UNUSABLE = { usage: '日本語で書いてしまいました。' };

async function explainFixture(t: TestContext) {
  const fixture = await streamFixture(t);
  const { server, device } = fixture;
  const ask = (changes = {}, client = device) =>
    client.send('POST /explain', { ...BODY, requestId: randomUUID(), ...changes });
  return {
    ...fixture,
    ask,
    used: async () => (await device.balance()).explanationsUsedToday,
    async statuses(count: number, changes = {}) {
      const statuses = [];
      while (statuses.length < count) statuses.push((await ask(changes)).status);
      return statuses;
    },
    /** The same device, at another copy of the server on the same database. */
    async startCopy() {
      const { DATA_DIR, DATABASE_URL = '' } = server.settings;
      const copy = await startFakeServer({ environment: { DATA_DIR, DATABASE_URL } });
      t.after(() => copy.close());
      return { copy, deviceAtCopy: new TestClient(copy.url, device.token) };
    },
  };
}

describe('POST /explain', { concurrency: true }, () => {
  test('gives its parts, grounded in the notes, three times a day', async (t) => {
    const { ask, statuses, used, explainer } = await explainFixture(t);
    explainer.beforeAnswer = async (_request, notes) =>
      assert.equal(notes.sense, 'sense of 根回し');
    const { usage, example, exampleTranslation, text } = (await ask()).body;
    assert.equal(usage, SCRIPTED_USAGE.en);
    assert.equal(text, `${usage}\n\n${example}\n${exampleTranslation}`);
    assert.deepEqual(await statuses(3), [200, 200, 402]);
    assert.equal(await used(), 3);
    assert.equal(explainer.requests.length, 3);
  });

  test('members have no limit', async (t) => {
    const { server, statuses, used } = await explainFixture(t);
    await server.setBalance({ isMember: true });
    assert.deepEqual(await statuses(5), [200, 200, 200, 200, 200]);
    assert.equal(await used(), 0);
  });

  test('a retry is free three times, not counting a 503; another body is a 409', async (t) => {
    const { ask, statuses, used, explainer } = await explainFixture(t);
    const requestId = 'one';
    assert.deepEqual(await statuses(2, { requestId }), [200, 200]);
    explainer.beforeAnswer = () => Promise.reject(new Error('Crashed.'));
    assert.deepEqual(await statuses(3, { requestId }), [503, 503, 503]);
    explainer.beforeAnswer = undefined;
    assert.deepEqual(await statuses(2, { requestId, timeZone: 'Europe/Berlin' }), [200, 200]);
    assert.equal(await used(), 1);
    assert.equal((await ask({ requestId, phrase: '先に' })).status, 409);
    assert.deepEqual(await statuses(3, { requestId }), [200, 200, 402]);
  });

  test("another device's request id is its own", async (t) => {
    const { server, ask } = await explainFixture(t);
    await ask({ requestId: 'one' });
    const other = await server.newDevice();
    assert.equal((await ask({ requestId: 'one', phrase: '先に' }, other)).status, 200);
    assert.equal((await other.balance()).explanationsUsedToday, 1);
  });

  test('the place is reserved first, and a retry joins the work under way', async (t) => {
    const { server, ask, used, explainer } = await explainFixture(t);
    const answer = gate();
    explainer.beforeAnswer = () => answer.opened;
    const asked = ['a', 'b', 'c', 'a'].map((requestId) => ask({ requestId }));
    await until(
      () => server.requestsTo('POST /explain').length === 4 && explainer.requests.length === 3,
    );
    assert.equal((await ask()).status, 402);
    answer.open();
    for (const { status } of await Promise.all(asked)) assert.equal(status, 200);
    assert.equal(await used(), 3);
    assert.equal(explainer.requests.length, 3);
  });

  test('says when the explainer is loading, down or absent, and counts nothing', async (t) => {
    const { ask, used, explainer } = await explainFixture(t);
    for (const [state, status, code] of [
      ['loading', 503, 'engine_down'],
      ['down', 503, 'engine_down'],
      ['none', 404, 'no_explainer'],
    ] as const) {
      explainer.currentState = state;
      const answer = await ask();
      assert.deepEqual([answer.status, answer.body.code], [status, code]);
    }
    assert.equal(await used(), 0);
  });

  for (const [fault, answer] of Object.entries({
    'usage in the wrong language': UNUSABLE,
    'an example without the phrase': { example: '先に相談しましょう。' },
    'an example that is the line itself': { example: BODY.snippet },
    'an untranslated example': { exampleTranslation: '昨日もまた言われました。' },
    'a loop': { usage: 'Use it at work. '.repeat(6) },
    nothing: { usage: '', example: '', exampleTranslation: '' },
  })) {
    test(`${fault} is tried once more, and never counted`, async (t) => {
      const { statuses, used, explainer } = await explainFixture(t);
      explainer.nextAnswers.push(answer, answer, answer);
      assert.deepEqual(await statuses(1, { requestId: 'one' }), [422]);
      assert.equal(await used(), 0);
      assert.deepEqual(await statuses(1, { requestId: 'one' }), [200]);
      assert.deepEqual([await used(), explainer.requests.length], [1, 4]);
    });
  }

  test('the example may inflect the phrase, but not hide it in another word', async (t) => {
    const { ask, explainer, lexicon } = await explainFixture(t);
    const word = (lemma: string, pos: 'verb' | 'auxiliary') => ({
      start: 0,
      end: 1,
      lemma,
      reading: '',
      pos,
    });
    const example = '電車に間に合わない。';
    lexicon.tokens.set('間に合った', [word('間に合う', 'verb'), word('た', 'auxiliary')]);
    lexicon.tokens.set(example, [word('間に合う', 'verb'), word('ない', 'auxiliary')]);
    explainer.nextAnswers.push({
      example,
      usage: 'Say 間に合った, not 「遅れなかった」, when just in time.',
    });
    assert.equal((await ask({ phrase: '間に合った' })).body.example, example);

    explainer.nextAnswers.push({ example: 'We start at nine.' });
    const { body } = await ask({ phrase: 'art', lang: 'en', nativeLang: 'zh' });
    assert.match(body.example, / art /);
  });

  test('Berlin at 23:30 on its 25-hour day, then Tokyo: no second allowance', async (t) => {
    const { server, device, statuses, used } = await explainFixture(t);
    server.clock.set('2027-10-31T23:30:00+01:00');
    assert.deepEqual(await statuses(3, { timeZone: 'Europe/Berlin' }), [200, 200, 200]);
    assert.deepEqual(await statuses(1), [402]);
    assert.equal((await device.balance()).explanationsResetAt, '2027-10-31T23:00:00.000Z');
    server.clock.set('2027-11-01T00:00:01+01:00');
    assert.equal(await used(), 0);
    assert.deepEqual(await statuses(4), [200, 200, 200, 402]);
    assert.equal((await device.balance()).explanationsResetAt, '2027-11-01T15:00:00.000Z');
  });

  test('a failure after midnight gives nothing back to the new day', async (t) => {
    const { server, ask, used, explainer } = await explainFixture(t);
    const answer = gate();
    explainer.beforeAnswer = () => answer.opened.then(() => Promise.reject(new Error('Crashed.')));
    const late = ask();
    await until(() => explainer.requests.length);
    explainer.beforeAnswer = undefined;
    server.clock.advance(86_400_000);
    await ask();
    answer.open();
    assert.equal((await late).status, 503);
    assert.equal(await used(), 1);
  });

  test('twenty requests at once across two copies get three explanations', async (t) => {
    const { ask, used, device, startCopy } = await explainFixture(t);
    const { deviceAtCopy } = await startCopy();
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, index) => ask({}, index % 2 ? device : deviceAtCopy)),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [
      200,
      200,
      200,
      ...Array(17).fill(402),
    ]);
    assert.equal(await used(), 3);
  });

  test('a request that fails at one copy and succeeds at another counts once', async (t) => {
    const { ask, used, explainer, startCopy } = await explainFixture(t);
    const { copy, deviceAtCopy } = await startCopy();
    const answer = gate();
    explainer.beforeAnswer = () => answer.opened;
    const first = ask({ requestId: 'one' });
    await until(() => explainer.requests.length);
    copy.engines.explainer.nextAnswers.push(UNUSABLE, UNUSABLE);
    assert.equal((await ask({ requestId: 'one' }, deviceAtCopy)).status, 422);
    answer.open();
    assert.equal((await first).status, 200);
    assert.equal(await used(), 1);
  });

  test('refuses a bad phrase or time zone, and counts nothing', async (t) => {
    const { ask, used } = await explainFixture(t);
    for (const changes of [
      { phrase: ' ' },
      { phrase: '。！' },
      { phrase: 'あ'.repeat(81) },
      { timeZone: 'Mars' },
    ]) {
      assert.equal((await ask(changes)).status, 400);
    }
    assert.equal(await used(), 0);
  });
});

const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const times = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) });
const localDate = (ms: number, timeZone: string) =>
  new Date(ms).toLocaleDateString('sv', { timeZone });

test('an allowance ends at local midnight, also where the clocks skip it', () => {
  fc.assert(
    fc.property(times, timeZones, (nowMs, timeZone) => {
      const { date, endsAtMs } = nextAllowanceDay(nowMs, timeZone, null);
      assert.equal(date, localDate(nowMs, timeZone));
      assert.equal(localDate(endsAtMs - 1, timeZone), date);
      assert.ok(localDate(endsAtMs, timeZone) > date);
    }),
    { seed: 1, numRuns: 300, examples: [[Date.UTC(2027, 8, 4, 18), 'America/Santiago']] },
  );
});

test('hopping between time zones earns no run of extra allowances', () => {
  fc.assert(
    fc.property(times, fc.array(timeZones, { minLength: 20, maxLength: 20 }), (startMs, hops) => {
      let day = { date: '', endsAtMs: startMs };
      for (const timeZone of hops) day = nextAllowanceDay(day.endsAtMs, timeZone, day.date);
      assert.ok(day.endsAtMs - startMs > (hops.length - 2.1) * 86_400_000);
    }),
    { seed: 1, numRuns: 30 },
  );
});
