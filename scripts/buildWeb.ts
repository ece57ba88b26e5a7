import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  mkdirSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

import { APP_DIR, ROOT, WEB_DIR } from './paths';
import { filesUnder, run } from './run';

const STAMP = `${WEB_DIR}.stamp`;

function fingerprintOfSources(): string {
  const appConfig = readdirSync(APP_DIR, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => `apps/mobile/${name}`);
  const folders = [
    'apps/mobile/src',
    'apps/mobile/assets',
    'apps/mobile/public',
    'packages/protocol/src',
  ];
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  for (const file of [
    'package-lock.json',
    ...appConfig,
    ...folders.flatMap((folder) => filesUnder(folder)),
  ]) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

const isCurrent =
  existsSync(WEB_DIR) &&
  existsSync(STAMP) &&
  readFileSync(STAMP, 'utf8') === fingerprintOfSources();

if (!isCurrent) {
  // Expo exports only into the app's own folder.
  run('expo export --platform web --output-dir dist/web', { cwd: APP_DIR });
  rmSync(WEB_DIR, { recursive: true, force: true });
  mkdirSync(dirname(WEB_DIR), { recursive: true });
  renameSync(join(APP_DIR, 'dist/web'), WEB_DIR);
  writeFileSync(STAMP, fingerprintOfSources());
}
