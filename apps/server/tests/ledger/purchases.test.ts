import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';

import { type FakeServer, startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import type { TestClient } from '../../../../e2e/fake-server/TestClient';
import { findCaller } from '../../src/accounts/tokens';
import { Ledger } from '../../src/ledger/Ledger';
import { operatorCommands } from '../../src/ledger/operatorCommands';

describe('purchases', () => {
  let server: FakeServer;
  before(async () => void (server = await startFakeServer()));
  beforeEach(() => server.clock.set('2027-01-28T12:00Z'));
  after(() => server.close());

  const newAccount = async (email?: string) => (await server.newDevice()).register(email);
  const operate = (name: string, ...operands: string[]) =>
    operatorCommands[name]!.run(server.database, operands, server.clock.nowMs());
  const spend = async (client: TestClient, seconds: number) =>
    new Ledger(server.database, server.clock).spend(
      (await findCaller(server.database, client.token))!,
      seconds,
      randomUUID(),
    );
  const stateOf = async (client: TestClient) => {
    const balance = await client.balance();
    const until = balance.isMember ? balance.memberPeriodEnd?.slice(0, 10) : null;
    return [balance.freeSecondsLeft, balance.memberSecondsLeft, balance.packSeconds, until];
  };

  it('credits one receipt posted 20 times at once only once, and refuses another account', async () => {
    const [buyer, other, id] = [await newAccount(), await newAccount(), randomUUID()];
    const answers = await Promise.all(Array.from({ length: 20 }, () => buyer.buy('pack1h', id)));
    assert.ok(answers.every(({ body }) => body.status === 'paid'));
    await buyer.buy('pack1h', id.toUpperCase());
    assert.equal((await buyer.buy('pack5h', id)).status, 409);
    assert.equal((await other.buy('pack1h', id)).status, 409);
    assert.equal((await buyer.balance()).packSeconds, 3600);
    assert.equal((await other.balance()).packSeconds, 0);
  });

  it('grants nothing for a malformed receipt, or without an account', async () => {
    const [buyer, id] = [await newAccount(), randomUUID()];
    for (const receipt of ['', 'local:pack1h:1', `local:pack9h:${id}`, `local:pack1h:${id}:2`]) {
      assert.equal((await buyer.send('POST /purchases', { receipt })).body.code, 'bad_receipt');
    }
    assert.deepEqual(await stateOf(buyer), [3600, 0, 0, null]);
    assert.equal((await (await server.newDevice()).buy('pack1h')).body.code, 'account_required');
  });

  it('refuses local receipts where test purchases are off', async (t) => {
    const strict = await startFakeServer({ environment: { TEST_PURCHASES: 'off' } });
    t.after(() => strict.close());
    const buyer = await (await strict.newDevice()).register();
    assert.equal((await buyer.buy('pack1h')).body.code, 'purchases_off');
    assert.equal((await buyer.balance()).packSeconds, 0);
  });

  it('spends free, then member, then pack seconds, down to zero', async () => {
    const buyer = await newAccount();
    await buyer.buy('pack1h');
    await buyer.buy('membership');
    await spend(buyer, 3610);
    assert.deepEqual(await stateOf(buyer), [0, 17990, 3600, '2027-01-31']);
    await spend(buyer, 18000);
    assert.deepEqual(await stateOf(buyer), [0, 0, 3590, '2027-01-31']);
    assert.deepEqual(await spend(buyer, 9999), { spentSeconds: 3590, secondsLeft: 0 });
  });

  it('resets the hours on renewal, and ends them with the period', async () => {
    const buyer = await newAccount();
    await buyer.buy('membership');
    await spend(buyer, 4000);
    await buyer.buy('membership');
    assert.deepEqual(await stateOf(buyer), [0, 18000, 0, '2027-02-28']);
    server.clock.set('2027-03-10T12:00Z');
    assert.deepEqual(await spend(buyer, 1), { spentSeconds: 0, secondsLeft: 0 });
    assert.deepEqual(await stateOf(buyer), [0, 0, 0, null]);
    await buyer.buy('membership');
    assert.deepEqual(await stateOf(buyer), [0, 18000, 0, '2027-04-10']);
  });

  it('gives the trial once for an account and once for a device', async () => {
    const device = await server.newDevice();
    await (await device.register('trial@example.com')).buy('membership');
    const sameDevice = await device.register();
    await sameDevice.buy('membership');
    assert.equal((await stateOf(sameDevice))[3], '2027-02-28');
    const sameAccount = await (await server.newDevice()).signIn('trial@example.com');
    await sameAccount.buy('membership');
    assert.equal((await stateOf(sameAccount))[3], '2027-02-28');
  });

  it("lets the operator grant and refund, taking back only what's unused", async () => {
    const buyer = await newAccount('op@example.com');
    await operate('grant', 'OP@example.com', 'pack1h');
    await spend(buyer, 4600);
    const [id = ''] = (await operate('purchases', 'op@example.com')).split('\t');
    assert.match(await operate('refund', id), /removed 2600/);
    assert.deepEqual(await stateOf(buyer), [0, 0, 0, null]);
    assert.equal((await buyer.buy('pack1h', id)).body.status, 'refunded');
    await assert.rejects(operate('refund', id), /no paid purchase/);
    await assert.rejects(operate('grant', 'nobody@example.com', 'pack1h'), /No account/);
    await assert.rejects(operate('grant', 'op@example.com', 'pack2h'), /KIND is one of/);
  });

  it('refunds one month of a membership and keeps the next', async () => {
    const [buyer, trial, month] = [await newAccount(), randomUUID(), randomUUID()];
    await buyer.buy('membership', trial);
    await buyer.buy('membership', month);
    await operate('refund', trial);
    assert.deepEqual(await stateOf(buyer), [3600, 18000, 0, '2027-02-25']);
    await operate('refund', month);
    assert.deepEqual(await stateOf(buyer), [3600, 0, 0, null]);
  });
});
