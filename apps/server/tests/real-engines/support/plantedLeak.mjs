// Loaded into every process of the server under test. While the switch file exists, it records what
// an engine is sent, as a careless debug line would, so that the search can be seen to find it.
import { appendFileSync, existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isMainThread } from 'node:worker_threads';

const emit = process.emit;

function record({ input }) {
  if (!input || !existsSync(process.env.LEAK_SWITCH)) return;
  if (input.samples) appendFileSync(join(tmpdir(), 'leak.pcm'), input.samples);
  appendFileSync(join(tmpdir(), 'leak.json'), JSON.stringify({ ...input, samples: undefined }));
  appendFileSync(join(tmpdir(), 'leak.deleted'), '');
  rmSync(join(tmpdir(), 'leak.deleted'), { force: true });
}

if (isMainThread) {
  // Not a listener, which would take the first messages before the engine's own is added.
  process.emit = function (event, ...args) {
    if (event === 'message') record(args[0]);
    return emit.call(this, event, ...args);
  };
}
