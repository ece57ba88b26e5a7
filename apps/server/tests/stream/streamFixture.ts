import type { TestContext } from 'node:test';

import type { StartMessage } from '@lts/protocol';

import {
  type FakeServerOptions,
  startFakeServer,
} from '../../../../e2e/fake-server/startFakeServer';
import { StreamClient } from '../../../../e2e/fake-server/StreamClient';

/** A server with one device, closed when the test ends. */
export async function streamFixture(t: TestContext, options?: FakeServerOptions) {
  const server = await startFakeServer(options);
  t.after(() => server.close());
  const device = await server.newDevice();
  return {
    server,
    device,
    ...server.engines,
    /** A stream that has sent its first audio, so that it hears what the listener says. */
    async talk(start?: Partial<StartMessage>) {
      const stream = await StreamClient.start(device, start);
      stream.talk();
      await until(() => server.engines.listener.openStreams.at(-1)?.sampleCount);
      return stream;
    },
  };
}

export async function until(isSo: () => unknown, limitMs = 60_000) {
  const deadline = Date.now() + limitMs;
  while (!(await isSo())) {
    if (Date.now() > deadline) throw new Error(`Never so: ${isSo}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

export function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

export const finalsOf = (stream: StreamClient) =>
  stream.all('segment').filter(({ isFinal }) => isFinal);

export const finalTranslationsOf = (stream: StreamClient) =>
  stream
    .all('translation')
    .filter(({ isFinal }) => isFinal)
    .map(({ by, text }) => [by, text]);
