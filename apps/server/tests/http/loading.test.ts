import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { TestClient } from '../../../../e2e/fake-server/TestClient';
import { readSettings } from '../../src/settings';
import { startServer } from '../../src/startServer';

async function listening() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, port: server.address().port };
}

test('while the models load, the server answers and says so', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'loading-'));
  const [hub, spare] = [await listening(), await listening()];
  await once(spare.server.close(), 'close');
  t.after(() => rm(folder, { recursive: true }));
  t.after(() => hub.server.close().closeAllConnections());

  const started = startServer(
    readSettings({
      PORT: String(spare.port),
      DATA_DIR: folder,
      MODELS_DIR: folder,
      HF_ENDPOINT: `http://127.0.0.1:${hub.port}`,
      EXPLAINER: 'none',
    }),
  );
  const [, download] = await once(hub.server, 'request');
  const url = `http://127.0.0.1:${spare.port}`;
  const client = await TestClient.newDevice(url);
  const health = await client.send('GET /health');
  const lookup = await client.send('POST /lookup', { phrase: '納期', lang: 'ja', snippet: '' });
  const { freeSecondsLeft } = await client.balance();

  hub.server.on('request', (_, response) => response.writeHead(403).end());
  download.writeHead(403).end();
  await assert.rejects(started, /Could not get/);
  await assert.rejects(fetch(`${url}/health`));
  assert.deepEqual(
    [health.status, health.body.translator, health.body.explainer],
    [503, 'loading', 'none'],
  );
  assert.deepEqual([lookup.status, lookup.body.code], [503, 'engine_down']);
  assert.equal(freeSecondsLeft, 3600);
});
