import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { FastifyInstance } from 'fastify';

import { systemClock } from './clock';
import { openDatabase } from './database/openDatabase';
import type { Engine, Engines } from './engines/engines';
import { loadingEngines } from './engines/loadingEngines';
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

async function listen(app: FastifyInstance, { PORT, HOST }: Settings): Promise<string> {
  await app.ready();
  return app.listen({ port: PORT, host: HOST }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot listen on ${HOST}:${PORT} (${error.code}). Set another PORT or HOST.`);
  });
}

/** Answers requests while the models load, and resolves once it can listen to speech. */
export async function startServer(
  settings: Settings,
  webDir = BUILT_WEB_APP,
): Promise<RunningServer> {
  await keepMemoryOutOfCoreDumps();
  // The database and the port first, so that a wrong address is told before a long download.
  const database = await openDatabase(settings);
  const engines = loadingEngines(settings);
  const app = await buildServer({
    settings,
    database,
    engines,
    clock: systemClock,
    webDir: existsSync(webDir) ? webDir : undefined,
  });
  async function close(): Promise<void> {
    await app.close();
    await Promise.all(Object.values(engines).map((engine: Engine) => engine.close()));
    await database.destroy();
  }

  try {
    const url = await listen(app, settings);
    Object.assign(engines, await startEngines(settings));
    return { url, engines, close };
  } catch (error) {
    await close();
    throw error;
  }
}
