import { once } from 'node:events';
import { getPriority } from 'node:os';

import type { CallContext } from '../../../src/engines/process/messages';

let abortedCalls = 0;

const methods = {
  double: (samples: Int16Array) => samples.map((sample) => sample * 2),
  quote(text: string) {
    throw new TypeError(`Cannot read ${text}`);
  },
  async hang(_input: null, { signal, report }: CallContext) {
    report('started');
    await once(signal, 'abort');
    abortedCalls += 1;
  },
  describe: (_input: null) => ({ abortedCalls, niceness: getPriority() }),
  crash: (_input: null) => process.abort(),
};

export type ProbeMethods = typeof methods;

export async function load({ fault }: { fault?: string }) {
  if (fault) throw new Error(fault);
  return methods;
}
