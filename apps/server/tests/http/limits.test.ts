import assert from 'node:assert/strict';
import { it, type TestContext } from 'node:test';

import { startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import { CAPS } from '../../src/http/Caps';
import { MAX_REQUESTS_PER_MINUTE } from '../../src/server';

async function limitedServer(t: TestContext, environment = {}) {
  const server = await startFakeServer({ environment: { RATE_LIMITS: 'on', ...environment } });
  t.after(() => server.close());
  const register = (deviceId: string, forwardedFor: string) =>
    server.app.inject({
      method: 'POST',
      url: '/device',
      headers: { 'x-forwarded-for': forwardedFor },
      body: { deviceId },
    });
  return { ...server, register };
}

it('caps new devices by address, whatever a header claims, until the next day', async (t) => {
  const server = await limitedServer(t);
  for (let n = 0; n < CAPS.newDevices.limit; n++) await server.register(`d${n}`, `192.0.2.${n}`);
  const refused = await server.register('one more', '192.0.2.200');
  assert.deepEqual([refused.statusCode, refused.json().code], [429, 'rate_limited']);
  assert.ok(Number(refused.headers['retry-after']) > 80_000);
  assert.equal((await server.register('d0', '')).statusCode, 200);
  server.clock.advance(CAPS.newDevices.windowMs);
  assert.equal((await server.register('one more', '')).statusCode, 200);
});

it('behind a proxy, takes the address that the proxy added', async (t) => {
  const server = await limitedServer(t, { TRUST_PROXY: 'on' });
  for (let n = 0; n < CAPS.newDevices.limit; n++) await server.register(`d${n}`, '192.0.2.1');
  assert.equal((await server.register('x', '192.0.2.9, 192.0.2.1')).statusCode, 429);
  assert.equal((await server.register('x', '192.0.2.2')).statusCode, 200);
});

it('stops guesses at a password, but neither sign-ins that work nor recovery', async (t) => {
  const server = await limitedServer(t);
  const [email, recoveryProof] = ['a@example.com', 'a'.repeat(64)];
  const device = await server.newDevice();
  await device.register(email, recoveryProof);
  await device.signIn(email);
  const guesses = await Promise.all(
    Array.from({ length: 15 }, () =>
      device.send('POST /accounts/sign-in', { email, password: 'x' }),
    ),
  );
  assert.equal(guesses.filter(({ status }) => status === 403).length, CAPS.attemptsPerEmail.limit);
  await assert.rejects(device.signIn(email), /rate_limited/);
  await device.withToken('POST /accounts/recover', { email, recoveryProof, password: '12345678' });
});

it('limits requests a minute, those with a bad token too', async (t) => {
  const { app } = await limitedServer(t);
  for (let n = 0; n < MAX_REQUESTS_PER_MINUTE; n++) await app.inject('/balance');
  assert.equal((await app.inject('/balance')).json().code, 'rate_limited');
  assert.equal((await app.inject('/health')).statusCode, 200);
});
