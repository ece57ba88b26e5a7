import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { TestContext } from 'node:test';
import { fileURLToPath } from 'node:url';

import pidtree from 'pidtree';

import { readSettings } from '../../../src/settings';
import { until } from '../../stream/streamFixture';

const COMMAND = fileURLToPath(
  new URL('../../../../../bin/live-translation-study.js', import.meta.url),
);
const ALLOW_CORES = ['sh', '-c', 'ulimit -c "$(ulimit -H -c)"; exec "$0" "$@"'];
const STRACE = [
  'strace',
  '-f',
  '-qq',
  '--seccomp-bpf',
  '-e',
  'trace=?open,openat,connect',
  '-e',
  'signal=none',
];

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path, { throwIfNoEntry: false })?.isFile());

/**
 * The real command, with core dumps allowed, and with a home, a working folder and a temporary
 * folder of its own. Where strace runs, it also notes each file and connection that is opened.
 */
export async function startWatchedServer(t: TestContext, environment: Record<string, string>) {
  const folder = mkdtempSync(join(tmpdir(), 'lts-test-'));
  const [home, tracePath] = [join(folder, 'home'), join(folder, 'trace')];
  const leakSwitch = join(folder, 'leak-switch');
  mkdirSync(join(home, 'tmp'), { recursive: true });
  const { MODELS_DIR } = readSettings(process.env);
  const isTraced = spawnSync(STRACE[0], [...STRACE.slice(1), 'true']).status === 0;
  const [program, ...args] = [
    ...(isTraced ? [...STRACE, '-o', tracePath] : []),
    ...[...ALLOW_CORES, process.execPath, COMMAND, 'serve'],
  ];
  const child = spawn(program, args, {
    cwd: home,
    env: {
      ...process.env,
      HOME: home,
      TMPDIR: join(home, 'tmp'),
      DATA_DIR: join(home, 'data'),
      DATABASE_URL: '',
      MODELS_DIR,
      PORT: '0',
      NODE_OPTIONS: `--import ${new URL('./plantedLeak.mjs', import.meta.url)}`,
      LEAK_SWITCH: leakSwitch,
      ...environment,
    },
  });
  let log = '';
  for (const output of [child.stdout, child.stderr]) output.on('data', (data) => (log += data));
  const exited = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  // Killing strace would leave the server running. The engines end with the server.
  const serverPid = async () => {
    const tree = await pidtree(child.pid!, { root: true, advanced: true });
    return isTraced ? tree.find(({ ppid }) => ppid === child.pid)!.pid : child.pid!;
  };
  t.after(async () => {
    if (isRunning()) process.kill(await serverPid(), 'SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  });
  const address = () => /ready at (\S+)/.exec(log)?.[1];
  await until(() => address() || !isRunning(), 600_000);
  if (!isRunning()) throw new Error(log);

  const pid = await serverPid();
  let watchedFrom = { ms: 0, traceLength: 0 };
  const trace = () => (isTraced ? readFileSync(tracePath, 'utf8') : '');

  return {
    url: address()!,
    pid,
    home,
    leakSwitch,
    isTraced,
    exited,
    log: () => log,
    enginePids: () => pidtree(pid),
    startWatching: () => (watchedFrom = { ms: Date.now(), traceLength: trace().length }),
    /** Every file that is its own, and those in the shared models folder that have changed. */
    files: () => [
      ...filesIn(home),
      ...filesIn(MODELS_DIR).filter((path) => statSync(path).mtimeMs >= watchedFrom.ms),
    ],
    connections: () =>
      trace()
        .slice(watchedFrom.traceLength)
        .match(/connect\(.*AF_INET.*/g) ?? [],
    openedForWriting() {
      const opens = trace()
        .slice(watchedFrom.traceLength)
        .matchAll(/"([^"]+)", O_(?:WRONLY|RDWR)/g);
      return [...new Set([...opens].map(([, path]) => resolve(home, path)))];
    },
  };
}
