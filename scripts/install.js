// Plain JavaScript, since it runs before anything that could run TypeScript is installed.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const installedAt = changedAt('node_modules/.package-lock.json');

if (installedAt < changedAt('package-lock.json')) {
  const { status } = spawnSync(`npm ${installedAt ? 'install' : 'ci'} --include=dev`, {
    shell: true,
    // Standard output is left to the command that follows, which may be printing JSON.
    stdio: ['ignore', 2, 2],
    // The server runs on the CPU, so ONNX Runtime's CUDA download is of no use.
    env: { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' },
  });
  process.exitCode = status ?? 1;
}
