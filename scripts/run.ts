import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';

import { ROOT } from './paths';

const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a command line from the project's root, and ends this script if it fails. */
export function run(command: string, { cwd = ROOT, env = {} } = {}): void {
  console.error(`\n> ${command}`);
  const { status } = spawnSync(command, {
    cwd,
    env: { ...process.env, ...EXPO_SETTINGS, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Paths from the project's root, in order. */
export function filesUnder(folder: string, suffix = ''): string[] {
  return readdirSync(join(ROOT, folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(suffix))
    .map((entry) => relative(ROOT, join(entry.parentPath, entry.name)))
    .sort();
}

/** Node 20's test runner takes no patterns, so the files are listed for it. */
export function runNodeTests(folders: string[], suffix: string, env = {}, flags = ''): void {
  const files = folders.flatMap((folder) => filesUnder(folder, suffix)).join(' ');
  run(`tsx --tsconfig e2e/tsconfig.json --test --test-reporter=spec ${flags} ${files}`, { env });
}
