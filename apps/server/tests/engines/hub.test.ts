import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test, type TestContext } from 'node:test';

import { ensureHubModel } from '../../src/engines/models/hub';
import { readHubFile } from '../../src/engines/text/local/hubFile';
import { startTranslator } from '../../src/engines/text/startTranslator';
import { readSettings } from '../../src/settings';
import { until } from '../stream/streamFixture';
import { serveOnLoopback, startFileReply, temporaryFolder } from './support/loopback';

const MEGABYTE = 1024 * 1024;
const FILE = randomBytes(24 * MEGABYTE);
const SHA256 = createHash('sha256').update(FILE).digest('hex');

async function hubFixture(t: TestContext) {
  const hub = { file: FILE, status: 200, publishedSha256: '', cutsAt: Infinity, rangeBytes: 0 };
  const hubUrl = await serveOnLoopback(t, (request, response) => {
    if (hub.status !== 200) return response.writeHead(hub.status).end();
    response.setHeader('x-linked-etag', `"${hub.publishedSha256}"`);
    const bytes = startFileReply(request, response, hub.file);
    if (!request.headers.range) return response.end(bytes);
    hub.rangeBytes += bytes.length;
    if (bytes.length <= hub.cutsAt) return response.end(bytes);
    response.write(bytes.subarray(0, hub.cutsAt), () => {
      hub.status = 403;
      setTimeout(() => response.destroy(), 1000);
    });
  });
  const modelsDir = await temporaryFolder(t);
  return {
    hub,
    environment: { HF_ENDPOINT: hubUrl, MODELS_DIR: modelsDir },
    path: join(modelsDir, 'owner/repo/model.gguf'),
    ensure: (sha256: string | null = SHA256) =>
      ensureHubModel(
        { repo: 'owner/repo', revision: 'main', files: { 'model.gguf': sha256 } },
        { modelsDir, hubUrl },
      ),
  };
}

describe('downloads', { concurrency: true }, () => {
  test('a file is downloaded once, even by two servers that share a folder', async (t) => {
    const { hub, ensure, path } = await hubFixture(t);
    await Promise.all([ensure(), ensure()]);
    hub.status = 403;
    await ensure();
    assert.ok(readFileSync(path).equals(FILE));
    assert.ok(hub.rangeBytes < FILE.length * 2);
  });

  test('an interrupted download resumes at the next start', async (t) => {
    const { hub, ensure, path } = await hubFixture(t);
    hub.cutsAt = 6 * MEGABYTE;
    await assert.rejects(ensure(), /Start again to retry/);
    assert.ok(!existsSync(path));
    Object.assign(hub, { status: 200, cutsAt: Infinity, rangeBytes: 0 });
    await ensure();
    assert.ok(readFileSync(path).equals(FILE));
    assert.ok(hub.rangeBytes < FILE.length);
  });

  test('a damaged download is deleted, whether its hash is pinned or named by the hub', async (t) => {
    const { hub, ensure, path } = await hubFixture(t);
    hub.file = Buffer.from(FILE).fill(0, 1000, 1016);
    await assert.rejects(ensure(), /was damaged and has been deleted. Start again/);
    hub.publishedSha256 = SHA256;
    await assert.rejects(ensure(null), /damaged/);
    assert.ok(!existsSync(path));
    hub.file = FILE;
    await ensure(null);
    assert.ok(readFileSync(path).equals(FILE));
  });
});

for (const [fault, source, status, cause] of [
  [
    'is refused',
    'owner/repo/model.gguf',
    403,
    /the server answered 403.*or save http.* as .*model\.gguf/,
  ],
  ['is no model', 'owner/repo/model.gguf', 200, /did not load/],
  ['is not there', '/no/such.gguf', 200, /There is no file \/no\/such\.gguf/],
] as const) {
  test(`a text model that ${fault} is named, with how to supply it`, async (t) => {
    const { hub, environment } = await hubFixture(t);
    hub.status = status;
    const warn = t.mock.method(console, 'warn', () => {});
    const translator = startTranslator(readSettings({ ...environment, TRANSLATOR: source }));
    t.after(() => translator.close());
    assert.equal(translator.state(), 'loading');
    await until(() => warn.mock.callCount() > 0, 180_000);
    assert.equal(translator.state(), 'none');
    assert.match(warn.mock.calls[0].arguments[0], /^No translator.*TRANSLATOR can name/s);
    assert.match(warn.mock.calls[0].arguments[0], cause);
  });
}

test("a hub file is named by its path or its page, and the default translator's hash is pinned", () => {
  const { model } = readHubFile(readSettings({}).TRANSLATOR)!;
  assert.match(Object.values(model.files)[0]!, /^dc5f44fc/);
  assert.deepEqual(
    readHubFile('https://huggingface.co/a/b/blob/v2/q4/c.gguf?download=true')?.model,
    {
      repo: 'a/b',
      revision: 'v2',
      files: { 'q4/c.gguf': null },
    },
  );
  for (const path of ['a/b/../../c.gguf', '/a/b/c.gguf', './a/b/c.gguf', 'a/c.gguf', 'a/b/c.bin']) {
    assert.equal(readHubFile(path), null);
  }
});
