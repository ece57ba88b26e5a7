import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';

import { totalSecondsLeft } from '@lts/protocol';

import { StreamClient } from '../../../../e2e/fake-server/StreamClient';
import { TestClient } from '../../../../e2e/fake-server/TestClient';
import { createTestStorage, type TestStorage } from '../../../../e2e/fake-server/testDatabase';
import { findCaller } from '../../src/accounts/tokens';
import { systemClock } from '../../src/clock';
import { openDatabase } from '../../src/database/openDatabase';
import type { Database } from '../../src/database/tables';
import { CAPS } from '../../src/http/Caps';
import { Ledger } from '../../src/ledger/Ledger';
import { assertLedgerAddsUp } from '../ledger/ledgerChecks';
import { type Copy, startCopy } from './startCopy';

describe('two copies of the server that start together on one empty database', () => {
  let storage: TestStorage;
  let copies: Copy[];
  let database: Database;
  before(async () => {
    storage = await createTestStorage();
    const options = { storage: storage.environment, environment: { RATE_LIMITS: 'on' } };
    copies = await Promise.all([startCopy(options), startCopy(options)]);
    database = await openDatabase(storage.environment);
  });
  after(async () => {
    await Promise.all([database.destroy(), ...copies.map((copy) => copy.kill())]);
    await storage.remove();
  });

  /** Runs `work` that many times at once, on the two copies by turns. */
  function atOnce<Result>(
    count: number,
    token: string,
    work: (client: TestClient) => Promise<Result>,
  ) {
    const clientOf = (n: number) => new TestClient(copies[n % 2]!.url, token);
    return Promise.all(Array.from({ length: count }, (_, n) => work(clientOf(n))));
  }
  const newDevice = () => TestClient.newDevice(copies[0]!.url);
  const countOf = (answers: { status: number }[], wanted: number) =>
    answers.filter(({ status }) => status === wanted).length;

  it('give one free hour, and credit each receipt once', async () => {
    const [device] = await atOnce(10, '', ({ url }) => TestClient.newDevice(url, 'phone'));
    const [buyer, repeated] = [await device!.register(), randomUUID()];
    await atOnce(20, buyer.token, (client) =>
      Promise.all([client.buy('pack5h', repeated), client.buy('pack1h')]),
    );
    const { freeSecondsLeft, packSeconds } = await buyer.balance();
    assert.deepEqual([freeSecondsLeft, packSeconds], [3600, 18000 + 20 * 3600]);
    await assertLedgerAddsUp(database);
  });

  it('bill twelve streams exactly the seconds that are left', async () => {
    const buyer = await (await newDevice()).register();
    await buyer.buy('pack1h');
    const caller = (await findCaller(database, buyer.token))!;
    await new Ledger(database, systemClock).spend(caller, 7200 - 31, 'earlier');

    const billed = await atOnce(12, buyer.token, async (client) => {
      const stream = await StreamClient.start(client);
      stream.talk();
      assert.equal((await stream.closed)?.reason, 'no_balance');
      return stream.all('tick').at(-1)?.billedSeconds ?? 0;
    });
    assert.equal(
      billed.reduce((sum, seconds) => sum + seconds),
      31,
    );
    assert.equal(totalSecondsLeft(await buyer.balance()), 0);
    await assertLedgerAddsUp(database);
  });

  it('give three explanations a day between them', async () => {
    const device = await newDevice();
    const request = {
      phrase: '根回し',
      lang: 'ja',
      snippet: '根回し',
      nativeLang: 'en',
      timeZone: 'UTC',
    };
    const answers = await atOnce(16, device.token, (client) =>
      client.send('POST /explain', { ...request, requestId: randomUUID() }),
    );
    assert.deepEqual([countOf(answers, 200), countOf(answers, 402)], [3, 13]);
    assert.equal((await device.balance()).explanationsUsedToday, 3);
  });

  it('share daily caps, links and sync records', async () => {
    const member = await (await newDevice()).register();
    await member.buy('membership');
    const segments = [{ text: 'hello', translation: '' }];
    const links = await atOnce(CAPS.share.limit + 10, member.token, (client) =>
      client.send('POST /share', { segments }),
    );
    assert.equal(countOf(links, 200), CAPS.share.limit);
    const { id } = links.find(({ status }) => status === 200)!.body;
    assert.equal(countOf(await atOnce(2, '', (client) => client.send(`GET /s/${id}`)), 200), 2);

    const changes = [{ id: 'card', body: 'AAAA' }];
    const syncs = await atOnce(10, member.token, (client) => client.send('PUT /sync', { changes }));
    assert.equal(syncs.filter(({ body }) => body.isStored).length, 1);
  });
});
