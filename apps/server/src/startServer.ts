import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { systemClock } from './clock';
import { openDatabase } from './database/openDatabase';
import type { Engine, Engines } from './engines/engines';
import { startEngines } from './engines/startEngines';
import { keepMemoryOutOfCoreDumps } from './keepMemoryOutOfCoreDumps';
import { buildServer } from './server';
import type { Settings } from './settings';

const BUILT_WEB_APP = fileURLToPath(new URL('../../../dist/web', import.meta.url));

export interface RunningServer {
  url: string;
  engines: Engines;
  /** Lets open streams finish their last line first. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  webDir = BUILT_WEB_APP,
): Promise<RunningServer> {
  await keepMemoryOutOfCoreDumps();
  // The database first, so that a wrong address is told before a long download.
  const database = await openDatabase(settings);
  const engines = await startEngines(settings);
  const app = await buildServer({
    settings,
    database,
    engines,
    clock: systemClock,
    webDir: existsSync(webDir) ? webDir : undefined,
  });
  return {
    url: await app.listen({ port: settings.PORT, host: settings.HOST }),
    engines,
    async close() {
      await app.close();
      await Promise.all(Object.values(engines).map((engine: Engine) => engine.close()));
      await database.destroy();
    },
  };
}
