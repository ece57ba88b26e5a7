import './buildWeb';

import { resolve } from 'node:path';

import { ensureBrowser } from './ensureBrowser';
import { runNodeTests } from './run';

const [clipsFolder] = process.argv.slice(2);

ensureBrowser();
runNodeTests(
  ['apps/server/tests', 'e2e'],
  '.engines.ts',
  clipsFolder ? { CLIPS_DIR: resolve(process.env.INIT_CWD ?? '.', clipsFolder) } : {},
  // Each file loads models, and some need every core to keep up with speech.
  '--test-concurrency=1',
);
