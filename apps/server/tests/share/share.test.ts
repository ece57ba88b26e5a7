import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { type FakeServer, startFakeServer } from '../../../../e2e/fake-server/startFakeServer';

const LINE = { text: '根回しが必要です', translation: 'We need to lay the groundwork' };

describe('share links', () => {
  let server: FakeServer;
  before(async () => void (server = await startFakeServer()));
  after(() => server.close());

  it('opens a page that keeps markup as text and stays out of caches and indexes', async () => {
    const segments = [LINE, { text: '<img src=x onerror="go()">\u0000', translation: '</p>&' }];
    const { body } = await (await server.newDevice()).send('POST /share', { segments });
    assert.equal(Buffer.from(body.id, 'base64url').length, 16);
    const page = await fetch(body.url);
    const html = await page.text();
    assert.match(html, /<p lang="ja">根回しが必要です<\/p>.*lay the groundwork/);
    assert.match(html, /&lt;img src=x onerror=&quot;go\(\)&quot;&gt;.*&lt;\/p&gt;&amp;/);
    assert.equal(page.headers.get('cache-control'), 'no-store');
    assert.match(page.headers.get('x-robots-tag') ?? '', /noindex/);
  });

  it("labels key words, in the visitor's language", async () => {
    const segments = [
      { ...LINE, by: 'model' },
      { ...LINE, by: 'dictionary' },
    ];
    const { body } = await (await server.newDevice()).send('POST /share', { segments });
    const page = await fetch(body.url, {
      headers: { 'accept-language': 'de,zh-CN;q=0.9,en;q=0.8' },
    });
    assert.equal((await page.text()).match(/关键词/g)?.length, 1);
  });

  it('refuses anything but text, and a share past its limits', async () => {
    const client = await server.newDevice();
    const statusOf = async (body: unknown) => (await client.send('POST /share', body)).status;
    assert.equal(await statusOf({ segments: [LINE], audio: 'AAAA' }), 400);
    assert.equal(await statusOf({ segments: [{ ...LINE, audio: 'AAAA' }] }), 400);
    assert.equal(await statusOf({ segments: [] }), 400);
    assert.equal(await statusOf({ segments: Array(1_000_000).fill(0) }), 400);
    assert.equal(await statusOf({ segments: Array(10_000).fill(LINE) }), 200);
    const tooLarge = await server.app.inject({
      method: 'POST',
      url: '/share',
      headers: { authorization: `Bearer ${client.token}` },
      body: { segments: Array(3000).fill({ text: 'x'.repeat(2000), translation: '' }) },
    });
    assert.equal(tooLarge.json().code, 'too_large');
  });

  it('lets only its maker revoke a link, which erases the text', async () => {
    const maker = await server.newDevice();
    const segments = [{ text: 'a merger on Friday', translation: '' }];
    const { id, url } = (await maker.send('POST /share', { segments })).body;
    assert.equal((await (await server.newDevice()).send(`DELETE /share/${id}`)).status, 404);
    assert.equal((await fetch(url)).status, 200);

    assert.equal((await (await maker.register()).send(`DELETE /share/${id}`)).status, 204);
    assert.equal((await fetch(url)).status, 404);
    const { DATA_DIR } = server.settings;
    for (const file of await readdir(DATA_DIR)) {
      assert.ok(!(await readFile(join(DATA_DIR, file))).includes('a merger'), file);
    }
  });

  it('puts PUBLIC_URL in links', async (t) => {
    const behindProxy = await startFakeServer({ environment: { PUBLIC_URL: 'https://a.test/' } });
    t.after(() => behindProxy.close());
    const { body } = await (
      await behindProxy.newDevice()
    ).send('POST /share', { segments: [LINE] });
    assert.equal(body.url, `https://a.test/s/${body.id}`);
  });
});
