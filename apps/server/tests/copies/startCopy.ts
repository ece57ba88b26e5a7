import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { FakeServerOptions } from '../../../../e2e/fake-server/startFakeServer';

export type Copy = Awaited<ReturnType<typeof startCopy>>;

/** The fake server in a process of its own. */
export async function startCopy(options: Omit<FakeServerOptions, 'engines'>) {
  const child = fork(new URL('./serveCopy.ts', import.meta.url), [JSON.stringify(options)], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);
  return {
    url: url as string,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
