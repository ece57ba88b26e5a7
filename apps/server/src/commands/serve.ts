import type { Settings } from '../settings';
import { startServer } from '../startServer';

export async function serve(settings: Settings): Promise<void> {
  console.log(`Loading models from ${settings.MODELS_DIR}`);
  const server = await startServer(settings);
  // The handlers stay, since npm and the terminal may each pass on the same signal.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`\nLive Translation Study is ready at ${server.url}\n`);
  await stopSignal;
  console.log('Stopping once open streams have their last line.');
  await server.close();
}
