import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { MAX_SYNC_RECORDS, type SyncResponse } from '@lts/protocol';

import { type FakeServer, startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import type { TestClient } from '../../../../e2e/fake-server/TestClient';
import { MAX_SYNC_BYTES_PER_ACCOUNT } from '../../src/sync/exchangeRecords';

const records = (count: number, body: string, prefix = 'card') =>
  Array.from({ length: count }, (_, n) => ({ id: `${prefix}-${n}`, body }));
const sync = async (client: TestClient, cursor: number, changes: unknown[] = []) =>
  (await client.send('PUT /sync', { cursor, changes })).body as SyncResponse & { code?: string };

describe('PUT /sync', () => {
  let server: FakeServer;
  before(async () => void (server = await startFakeServer()));
  after(() => server.close());

  async function newMember(email?: string) {
    const client = await (await server.newDevice()).register(email);
    await client.buy('membership');
    return client;
  }

  it('is for members only', async () => {
    const device = await server.newDevice();
    assert.equal((await device.send('PUT /sync')).status, 402);
    const lapsed = await newMember();
    server.clock.advance(3 * 86_400_000);
    assert.equal((await sync(lapsed, 0)).code, 'members_only');
  });

  it("never shows one account another's records", async () => {
    await sync(await newMember(), 0, records(1, 'AAAA'));
    assert.deepEqual((await sync(await newMember(), 0)).changes, []);
  });

  it('stores only one of two writes that race, and hands it to the other device', async () => {
    const client = await newMember();
    const bodies = ['AAAA', 'BBBB'];
    const answers = await Promise.all(bodies.map((body) => sync(client, 0, records(1, body))));
    const winner = answers.findIndex(({ isStored }) => isStored);
    const loser = answers[1 - winner]!;
    assert.deepEqual([loser.isStored, loser.changes], [false, records(1, bodies[winner]!)]);
    assert.equal((await sync(client, loser.cursor, records(1, 'CCCC'))).isStored, true);
  });

  it('pages by count and by size, giving each record once', async () => {
    const client = await newMember();
    let { cursor } = await sync(client, 0, records(MAX_SYNC_RECORDS, 'AAAA'));
    ({ cursor } = await sync(client, cursor, records(4, 'B'.repeat(600_000), 'big')));
    const pages = [await sync(client, 0)];
    while (pages.at(-1)!.hasMore) pages.push(await sync(client, pages.at(-1)!.cursor));
    assert.deepEqual(
      pages.map(({ changes }) => changes.length),
      [MAX_SYNC_RECORDS, 2, 2],
    );
    assert.equal(pages.at(-1)!.cursor, cursor);
  });

  it('refuses bad records, a cursor from the future, and a full account', async () => {
    const client = await newMember('full@example.com');
    assert.equal((await sync(client, 0, records(1, 'plain text'))).code, 'bad_request');
    assert.equal((await sync(client, 0, records(MAX_SYNC_RECORDS + 1, ''))).code, 'bad_request');
    assert.equal((await sync(client, 7)).code, 'sync_rewound');

    const { cursor } = await sync(client, 0, records(1, 'AAAA'));
    await server.database
      .updateTable('accounts')
      .set({ sync_bytes: MAX_SYNC_BYTES_PER_ACCOUNT })
      .where('email', '=', 'full@example.com')
      .execute();
    assert.equal((await sync(client, cursor, records(2, 'AAAA'))).code, 'sync_full');
    assert.equal((await sync(client, cursor, records(1, 'BBBB'))).isStored, true);
  });
});
