import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it, mock } from 'node:test';

import { type FakeServer, startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import { TestClient } from '../../../../e2e/fake-server/TestClient';
import { logFailure } from '../../src/logFailure';

describe('the server', () => {
  let server: FakeServer;
  let webDir: string;
  before(async () => {
    webDir = await mkdtemp(join(tmpdir(), 'lts-web-'));
    await mkdir(join(webDir, '_expo/static'), { recursive: true });
    await writeFile(join(webDir, 'index.html'), '<title>app</title>');
    await writeFile(join(webDir, '_expo/static/entry-1.js'), 'start();'.repeat(1000));
    server = await startFakeServer({ webDir });
  });
  after(async () => {
    await server.close();
    await rm(webDir, { recursive: true });
  });

  it('is healthy only while it can listen', async () => {
    const client = new TestClient(server.url);
    assert.equal((await client.send('GET /health')).status, 200);
    const state = mock.method(server.engines.listener, 'state', () => 'down');
    const { status, body } = await client.send('GET /health');
    state.mock.restore();
    assert.deepEqual([status, body.code, body.testPurchases], [503, 'engine_down', true]);
  });

  it('gives the free hour once for each device id, even to requests that race', async () => {
    const clients = await Promise.all(Array.from({ length: 10 }, () => server.newDevice('phone')));
    assert.equal((await clients[0]!.balance()).freeSecondsLeft, 3600);
    await server.setBalance({ freeSeconds: 12 }, clients[9]!.token);
    assert.equal((await (await server.newDevice('phone')).balance()).freeSecondsLeft, 12);
  });

  it('names each refusal', async () => {
    const client = new TestClient(server.url, 'not-a-token');
    const answers = [
      await client.send('GET /balance'),
      await client.send('POST /device', { deviceId: 7 }),
      await client.send('POST /device', { deviceId: 'x'.repeat(70_000) }),
      await client.send('POST /nowhere', {}),
      await client.send('GET /missing.js'),
      await client.send('GET /%E0%A4%A'),
      await client.send('GET /stream'),
    ];
    assert.deepEqual(
      answers.map(({ status, body }) => [status, body.code, typeof body.message]),
      [
        [401, 'unauthorized', 'string'],
        [400, 'bad_request', 'string'],
        [413, 'too_large', 'string'],
        [404, 'not_found', 'string'],
        [404, 'not_found', 'string'],
        [400, 'bad_request', 'string'],
        [400, 'not_websocket', 'string'],
      ],
    );
  });

  it('takes a request that is called JSON and has no body, where none is needed', async () => {
    const client = await server.newDevice();
    const { body } = await client.send('POST /share', {
      segments: [{ text: 'a', translation: '' }],
    });
    const headers = { authorization: `Bearer ${client.token}`, 'content-type': 'application/json' };
    const statusOf = async (method: string, path: string) =>
      (await fetch(server.url + path, { method, headers })).status;
    assert.equal(await statusOf('DELETE', `/share/${body.id}`), 204);
    assert.equal(await statusOf('POST', '/share'), 400);
  });

  it('lets a web app on another address call it', async () => {
    const { headers } = await fetch(`${server.url}/sync`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:8081',
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization',
      },
    });
    assert.equal(headers.get('access-control-allow-origin'), '*');
    assert.equal(headers.get('access-control-allow-headers'), 'authorization');
    assert.match(headers.get('access-control-allow-methods') ?? '', /PUT/);
  });

  it("serves the app's routes fresh, and its bundles compressed and for good", async () => {
    for (const path of ['/', '/sessions/12?line=3']) {
      const page = await fetch(server.url + path, { headers: { accept: 'text/html' } });
      assert.equal(await page.text(), '<title>app</title>');
      assert.equal(page.headers.get('cache-control'), 'public, max-age=0');
    }
    const bundle = await fetch(`${server.url}/_expo/static/entry-1.js`);
    assert.equal((await bundle.text()).length, 8000);
    assert.match(bundle.headers.get('content-encoding') ?? '', /gzip|br/);
    assert.match(bundle.headers.get('cache-control') ?? '', /immutable/);
  });

  it("logs a failure without the error's message", (t) => {
    const log = t.mock.method(console, 'error', () => undefined);
    logFailure('POST /share', new TypeError('cannot read 根回し\n    at secret (a.ts:1:2)'));
    const line = String(log.mock.calls[0]?.arguments[0]);
    assert.match(line, /TypeError[^]*server\.test\.ts/);
    assert.doesNotMatch(line, /根回し|secret/);
  });
});
