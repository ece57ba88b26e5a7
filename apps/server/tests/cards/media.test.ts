import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { decodeWav } from '@lts/protocol';

import { type FakeServer, startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import { TestClient } from '../../../../e2e/fake-server/TestClient';
import { CAPS } from '../../src/http/Caps';

const card = { cardId: 'one', phrase: '納期', lang: 'ja', snippet: '納期に間に合いません' };
const BAD_PHRASES = ['', '  ', '。！？', 'あ'.repeat(81)];

let server: FakeServer;
before(async () => (server = await startFakeServer({ environment: { RATE_LIMITS: 'on' } })));
after(() => server.close());

const statusOf = async (client: TestClient, route: string, body: object) =>
  (await client.send(route, body)).status;

describe('POST /image', () => {
  it('draws for anyone with a token, and lets nothing cache the picture', async () => {
    const { status, headers, body } = await (await server.newDevice()).send('POST /image', card);
    assert.deepEqual([status, headers.get('cache-control')], [200, 'no-store']);
    assert.match(headers.get('content-type')!, /^image\//);
    assert.ok(body.length > 100);
    assert.equal(await statusOf(new TestClient(server.url), 'POST /image', card), 401);
  });

  it('refuses a blank, punctuation-only or over-long phrase before drawing', async () => {
    const client = await server.newDevice();
    const drawn = server.engines.illustrator.requests.length;
    for (const phrase of BAD_PHRASES) {
      assert.equal(await statusOf(client, 'POST /image', { ...card, phrase }), 400);
    }
    assert.equal(server.engines.illustrator.requests.length, drawn);
  });

  it('allows a few tries for each card, not counting those that failed', async () => {
    const client = await server.newDevice();
    const { limit } = CAPS.imagePerCard;
    const statuses: number[] = [];
    server.engines.illustrator.currentState = 'down';
    for (let tries = 0; tries <= limit; tries++)
      assert.equal(await statusOf(client, 'POST /image', card), 503);
    server.engines.illustrator.currentState = 'ready';
    for (let tries = 0; tries <= limit; tries++)
      statuses.push(await statusOf(client, 'POST /image', card));
    assert.deepEqual(statuses, [...Array(limit).fill(200), 429]);
    assert.equal(await statusOf(client, 'POST /image', { ...card, cardId: 'two' }), 200);
    assert.equal(await statusOf(await server.newDevice(), 'POST /image', card), 200);
  });
});

describe('POST /speak', () => {
  it('speaks for members only', async () => {
    const client = await server.newDevice();
    assert.equal(await statusOf(client, 'POST /speak', card), 402);
    assert.deepEqual(server.engines.voice.requests, []);

    await server.setBalance({ isMember: true }, client.token);
    const { headers, body } = await client.send('POST /speak', card);
    assert.equal(headers.get('content-type'), 'audio/wav');
    assert.ok(decodeWav(body).samples.length > 0);
    for (const phrase of BAD_PHRASES) {
      assert.equal(await statusOf(client, 'POST /speak', { ...card, phrase }), 400);
    }
  });
});
