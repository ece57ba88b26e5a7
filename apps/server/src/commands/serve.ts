import { once } from 'node:events';
import { createServer } from 'node:net';

import type { Settings } from '../settings';
import { startServer } from '../startServer';

/** A port that is taken should be told before the models load, not after. */
async function checkAddress({ PORT, HOST }: Settings): Promise<void> {
  const probe = createServer().listen(PORT, HOST);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot listen on ${HOST}:${PORT} (${error.code}). Set another PORT or HOST.`);
  });
  await once(probe.close(), 'close');
}

export async function serve(settings: Settings): Promise<void> {
  await checkAddress(settings);
  console.log(`Loading models from ${settings.MODELS_DIR}`);
  const server = await startServer(settings);
  // The handlers stay, since npm and the terminal may each pass on the same signal.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`\nLive Translation Study is ready at ${server.url}\n`);
  await stopSignal;
  console.log('Stopping once open streams have their last line.');
  await server.close();
}
