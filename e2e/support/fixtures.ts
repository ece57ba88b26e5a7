import { test as base, expect } from '@playwright/test';

import { WEB_DIR } from '../../scripts/paths';
import { type FakeServer, startFakeServer } from '../fake-server/startFakeServer';

export { expect };

/** Each test has a fresh server and a fresh install, and fails on an uncaught error in the page. */
export const test = base.extend<{ server: FakeServer; serverSettings: Record<string, string> }>({
  serverSettings: [{}, { option: true }],
  async server({ serverSettings }, use) {
    const server = await startFakeServer({ webDir: WEB_DIR, environment: serverSettings });
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
  async page({ page }, use) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});
