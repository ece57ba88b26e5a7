import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { type FakeServer, startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import { TEST_PASSWORD } from '../../../../e2e/fake-server/TestClient';

const PROOF = 'a'.repeat(64);
const OTHER_PROOF = 'b'.repeat(64);

describe('accounts', () => {
  let server: FakeServer;
  before(async () => void (server = await startFakeServer()));
  after(() => server.close());

  it("reach paid time from any device, and each device's own free time", async () => {
    const phone = await server.newDevice('phone');
    await server.setBalance({ freeSeconds: 5 }, phone.token);
    const owner = await phone.register('a@example.com');
    await owner.buy('pack1h');
    const tablet = await (await server.newDevice()).signIn('a@example.com');
    const seconds = async (client: typeof phone) => {
      const { freeSecondsLeft, packSeconds } = await client.balance();
      return [freeSecondsLeft, packSeconds];
    };
    assert.deepEqual(await seconds(owner), [5, 3600]);
    assert.deepEqual(await seconds(tablet), [3600, 3600]);
    assert.deepEqual(await seconds(await server.newDevice('phone')), [5, 0]);
  });

  it('take an email and a password as people type them', async () => {
    const device = await server.newDevice();
    await device.register(' B@Example.com ');
    await device.signIn('ｂ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'ｃｏｒｒｅｃｔ horse battery');
    const again = { email: 'b@example.com', password: TEST_PASSWORD };
    assert.equal((await device.send('POST /accounts', again)).body.code, 'email_taken');
  });

  it('answer a wrong password and an unknown email alike', async () => {
    const device = await server.newDevice();
    await device.register('c@example.com');
    const attempt = (email: string) =>
      device.send('POST /accounts/sign-in', { email, password: 'x' });
    const known = await attempt('c@example.com');
    assert.equal(known.status, 403);
    assert.deepEqual((await attempt('nobody@example.com')).body, known.body);
  });

  it('store no token, password, proof or device id', async () => {
    const client = await (await server.newDevice('my-device')).register('d@example.com', PROOF);
    const tables = ['accounts', 'tokens', 'devices'] as const;
    const stored = JSON.stringify(
      await Promise.all(
        tables.map((name) => server.database.selectFrom(name).selectAll().execute()),
      ),
    );
    for (const secret of [client.token, TEST_PASSWORD, PROOF, 'my-device']) {
      assert.ok(!stored.includes(secret), secret);
    }
  });

  it('sign one token out and leave the others', async () => {
    const device = await server.newDevice();
    const first = await device.register('e@example.com');
    const second = await device.signIn('e@example.com');
    assert.equal((await first.send('POST /accounts/sign-out')).status, 204);
    assert.equal((await first.send('GET /balance')).status, 401);
    assert.equal((await second.send('GET /balance')).status, 200);
  });

  it('are recovered by the right code only, which signs other devices out', async () => {
    const email = 'f@example.com';
    const lost = await (await server.newDevice()).register(email, PROOF);
    const device = await server.newDevice();
    const request = { email, password: 'a new password', recoveryProof: OTHER_PROOF };
    const refused = await device.send('POST /accounts/recover', request);
    assert.equal(refused.body.code, 'wrong_recovery_code');
    assert.equal((await lost.send('GET /balance')).status, 200);

    await device.withToken('POST /accounts/recover', { ...request, recoveryProof: PROOF });
    assert.equal((await lost.send('GET /balance')).status, 401);
    await assert.rejects(device.signIn(email), /wrong_password/);
    await device.signIn(email, 'a new password');
  });

  it('replace a lost code, dropping what it encrypted', async () => {
    const old = await (await server.newDevice()).register('g@example.com', PROOF);
    await old.buy('membership');
    await old.send('PUT /sync', { changes: [{ id: 'card', body: 'AAAA' }] });
    const client = await old.withToken('POST /accounts/new-code', {
      password: TEST_PASSWORD,
      recoveryProof: OTHER_PROOF,
    });
    const check = async (recoveryProof: string) =>
      (await client.send('POST /accounts/check-code', { recoveryProof })).status;
    assert.deepEqual([await check(PROOF), await check(OTHER_PROOF)], [403, 204]);
    assert.deepEqual((await client.send('PUT /sync', {})).body.changes, []);
  });

  it('are deleted with the password, leaving neither records nor a reusable receipt', async () => {
    const receiptId = crypto.randomUUID();
    const device = await server.newDevice();
    const client = await device.register('h@example.com');
    await client.buy('membership', receiptId);
    await client.send('PUT /sync', { changes: [{ id: 'card', body: 'AAAA' }] });
    assert.equal((await client.send('POST /accounts/delete', { password: 'guess' })).status, 403);
    const deleted = await client.send('POST /accounts/delete', { password: TEST_PASSWORD });
    assert.equal(deleted.status, 204);

    assert.equal((await client.send('GET /balance')).status, 401);
    assert.deepEqual(await server.database.selectFrom('sync_records').selectAll().execute(), []);
    const again = await device.register('h@example.com');
    assert.equal((await again.buy('membership', receiptId)).body.code, 'receipt_used');
    assert.equal((await again.balance()).trialUsed, true);
  });
});
