import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

const BIN = join(import.meta.dirname, '../../../bin/live-translation-study.js');
const folder = mkdtempSync(join(tmpdir(), 'cli-'));
const refusingHub = createServer((_, response) => response.writeHead(403).end());
await once(refusingHub.listen(0, '127.0.0.1'), 'listening');
const hubPort = String(refusingHub.address().port);
after(() => {
  refusingHub.close();
  rmSync(folder, { recursive: true });
});

function cli(args, settings = {}) {
  const env = {
    PATH: process.env.PATH,
    DATA_DIR: folder,
    MODELS_DIR: folder,
    PORT: '0',
    HF_ENDPOINT: `http://127.0.0.1:${hubPort}`,
    ...settings,
  };
  return new Promise((resolve) =>
    execFile(process.execPath, [BIN, ...args], { env, cwd: folder }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

test('--help names each command and setting', async () => {
  const { code, stdout } = await cli(['serve', '--help']);
  assert.equal(code, 0);
  for (const name of ['serve', 'grant EMAIL KIND', 'DATABASE_URL', 'TRANSLATOR'])
    assert.ok(stdout.includes(name), name);
});

for (const [fault, args, settings, message] of [
  ['an unknown command', ['sing'], {}, /no command "sing"/],
  ['a missing operand', ['grant', 'a@example.org'], {}, /Usage: .* grant EMAIL KIND/],
  ['an unknown account', ['grant', 'a@example.org', 'pack1h'], {}, /No account/],
  [
    'wrong settings',
    ['serve'],
    { PORT: 'eighty', TEST_PURCHASES: 'yes' },
    /PORT[^]*TEST_PURCHASES/,
  ],
  ['a port that is taken', ['serve'], { PORT: hubPort }, /EADDRINUSE.*Set another PORT/],
  [
    'a recognition model that cannot be had',
    ['serve'],
    {},
    /Could not get openai\/whisper-small.*save /,
  ],
]) {
  test(`${fault} is named, and the exit code is 1`, async () => {
    const { code, stderr } = await cli(args, settings);
    assert.match(stderr, message);
    assert.equal(code, 1);
  });
}
