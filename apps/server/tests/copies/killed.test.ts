import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { PURCHASE_KINDS, type PurchaseKind } from '@lts/protocol';

import { StreamClient } from '../../../../e2e/fake-server/StreamClient';
import { TestClient } from '../../../../e2e/fake-server/TestClient';
import { createTestStorage } from '../../../../e2e/fake-server/testDatabase';
import { openDatabase } from '../../src/database/openDatabase';
import type { Database } from '../../src/database/tables';
import { assertLedgerAddsUp } from '../ledger/ledgerChecks';
import { startCopy } from './startCopy';

const KILLS = 50;

/** What the clients know, from which the database's state must follow. */
class Witness {
  readonly sentReceipts = new Map<string, PurchaseKind>();
  readonly confirmedIds = new Set<string>();
  readonly streams: StreamClient[] = [];
  private openMs = 0;

  async buy(client: TestClient, id: string = randomUUID()) {
    const kind = this.sentReceipts.get(id) ?? PURCHASE_KINDS[this.sentReceipts.size % 3]!;
    this.sentReceipts.set(id, kind);
    assert.equal((await client.buy(kind, id)).body.status, 'paid');
    this.confirmedIds.add(id);
  }

  async stream(client: TestClient) {
    const startedAt = Date.now();
    const stream = await StreamClient.start(client);
    this.streams.push(stream);
    void stream.closed.then(() => (this.openMs += Date.now() - startedAt));
    stream.sendAudio(2000);
    await stream.waitFor('tick');
    await stream.stop();
  }

  async resendReceipts(client: TestClient) {
    for (const id of this.sentReceipts.keys()) {
      if (!this.confirmedIds.has(id)) await this.buy(client, id);
    }
  }

  async check(database: Database) {
    await assertLedgerAddsUp(database);
    const purchases = await database.selectFrom('purchases').selectAll().execute();
    const storedIds = new Set(purchases.map(({ id }) => id));
    assert.ok([...this.confirmedIds].every((id) => storedIds.has(id)));
    const account = await database.selectFrom('accounts').selectAll().executeTakeFirstOrThrow();
    const lastPeriodEnd = Math.max(0, ...purchases.map(({ period_end_ms }) => period_end_ms ?? 0));
    assert.equal(account.member_until_ms ?? 0, lastPeriodEnd);

    const { charged } = await database
      .selectFrom('ledger_entries')
      .select(({ fn }) => fn.sum('seconds').as('charged'))
      .where('reason', '=', 'stream')
      .executeTakeFirstOrThrow();
    const total = (of: (stream: StreamClient) => number) =>
      this.streams.reduce((sum, stream) => sum + of(stream), 0);
    assert.ok(-Number(charged) >= total((it) => it.all('tick').at(-1)?.billedSeconds ?? 0));
    // A stream is billed by its audio, or by the clock where that is ahead.
    assert.ok(-Number(charged) <= total((it) => it.sentMs / 1000) + this.openMs / 1000);
  }
}

it(`leaves the old state or the new when killed ${KILLS} times amid billing and buying`, async (t) => {
  const storage = await createTestStorage();
  const database = await openDatabase(storage.environment);
  let copy = await startCopy({ storage: storage.environment });
  t.after(async () => {
    await Promise.all([copy.kill(), database.destroy()]);
    await storage.remove();
  });
  const { token } = await (await TestClient.newDevice(copy.url)).register();
  const witness = new Witness();

  for (let kill = 0; kill < KILLS; kill++) {
    const client = new TestClient(copy.url, token);
    await witness.resendReceipts(client);
    await witness.stream(client);
    let isKilled = false;
    const untilKilled = async (work: () => Promise<void>) => {
      while (!isKilled) await work().catch((error) => assert.ok(isKilled, error));
    };
    const work = Promise.all(
      [0, 1, 2].flatMap(() => [
        untilKilled(() => witness.buy(client)),
        untilKilled(() => witness.stream(client)),
      ]),
    );
    const warmCount = witness.confirmedIds.size + 3;
    while (witness.confirmedIds.size < warmCount) await Promise.race([sleep(5), work]);
    await sleep(kill % 25);
    isKilled = true;
    await copy.kill();
    await work;

    copy = await startCopy({ storage: storage.environment });
    await witness.check(database);
  }

  await witness.resendReceipts(new TestClient(copy.url, token));
  await witness.check(database);
  const stored = await database.selectFrom('purchases').select('id').execute();
  assert.equal(stored.length, witness.sentReceipts.size);
});
