import type { Engines } from '../../apps/server/src/engines/engines';
import { openDatabase } from '../../apps/server/src/database/openDatabase';
import { buildServer } from '../../apps/server/src/server';
import { readSettings } from '../../apps/server/src/settings';
import { type BalanceSwitch, setBalance } from './balanceSwitches';
import { Faults } from './Faults';
import { createScriptedEngines } from './scriptedEngines';
import { SettableClock } from './SettableClock';
import { SocketFaults } from './SocketFaults';
import { TestClient } from './TestClient';
import { createTestStorage, type TestStorage } from './testDatabase';

export interface FakeServerOptions {
  webDir?: string;
  port?: number;
  /** Settings as variables. Test purchases are on and rate limits off unless they say otherwise. */
  environment?: Record<string, string>;
  /** Engines to serve in place of the scripted ones. The caller closes them. */
  engines?: Partial<Engines>;
  /** A database that other copies share. The caller removes it. */
  storage?: TestStorage['environment'];
}

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;

/** The real server, in this process, with scripted engines and fault switches. */
export async function startFakeServer(options: FakeServerOptions = {}) {
  const ownStorage = options.storage ? null : await createTestStorage();
  const settings = readSettings({
    TEST_PURCHASES: 'on',
    RATE_LIMITS: 'off',
    ...(options.storage ?? ownStorage?.environment),
    ...options.environment,
  });
  const database = await openDatabase(settings);
  const clock = new SettableClock();
  const engines = createScriptedEngines();
  const faults = new Faults();
  const app = await buildServer({
    settings,
    database,
    clock,
    engines: { ...engines, ...options.engines },
    webDir: options.webDir,
  });
  faults.attach(app);
  const sockets = new SocketFaults(app);
  const url = await app.listen({ port: options.port ?? 0, host: '127.0.0.1' });

  return {
    url,
    app,
    settings,
    database,
    clock,
    engines,
    faults,
    sockets,
    /** The bodies of the requests that a route, such as `POST /share`, has received. */
    requestsTo: (route: string) =>
      faults.seen.filter((seen) => seen.route === route).map(({ body }) => body),
    newDevice: (deviceId?: string) => TestClient.newDevice(url, deviceId),
    setBalance: (balance: BalanceSwitch, token?: string) =>
      setBalance(database, clock.nowMs(), balance, token),
    async close() {
      sockets.drop();
      const closed = app.close();
      // A browser keeps spare connections open, and a held request never ends.
      app.server.closeAllConnections();
      await closed;
      await database.destroy();
      await ownStorage?.remove();
    },
  };
}
