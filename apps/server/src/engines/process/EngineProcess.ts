import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setPriority } from 'node:os';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { EngineState } from '@lts/protocol';

import type { Engine } from '../engines';
import type { EngineMethods, FromEngine, ToEngine } from './messages';

const MAX_CRASHES_IN_A_ROW = 3;
const RESTART_DELAY_MS = 200;
const BACKGROUND_NICENESS = 19;
const SERVER_TSCONFIG = fileURLToPath(new URL('../../../tsconfig.json', import.meta.url));

export class EngineUnavailableError extends Error {
  override name = 'EngineUnavailableError';
}

export interface EngineProcessOptions {
  name: string;
  /** A module that exports `load(config)`, which resolves to the engine's methods. */
  moduleUrl: URL;
  config: unknown;
  /** Restarted however often it crashes, since the server is useless without it. */
  isEssential?: boolean;
  /** Gets only the CPU time that live work leaves. */
  isBackground?: boolean;
}

interface CallOptions {
  signal?: AbortSignal;
  onProgress?: (progress: never) => void;
}

interface PendingCall extends CallOptions {
  resolve(result: never): void;
  reject(error: Error): void;
}

/** A core dump would put the audio in memory on disk, and only a shell can forbid one. */
function spawnWithoutCoreDumps(): ChildProcess {
  const loader = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  const args = ['--import', loader, fileURLToPath(new URL('./child.ts', import.meta.url))];
  const [command, commandArgs] =
    process.platform === 'win32'
      ? [process.execPath, args]
      : ['/bin/sh', ['-c', 'ulimit -c 0 && exec "$0" "$@"', process.execPath, ...args]];
  // An engine's own output is dropped, since native libraries print their input when they fail.
  return spawn(command, commandArgs, {
    // Otherwise tsx would compile the engine by whatever tsconfig the user's folder holds.
    env: { ...process.env, TSX_TSCONFIG_PATH: SERVER_TSCONFIG },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
}

/** Runs an engine in a child process of its own, and restarts it if it dies. */
export class EngineProcess<Methods extends EngineMethods> implements Engine {
  private child?: ChildProcess;
  private currentState: EngineState = 'loading';
  private crashesInARow = 0;
  private lastCallId = 0;
  private restartTimer?: NodeJS.Timeout;
  private readonly pending = new Map<number, PendingCall>();

  constructor(private readonly options: EngineProcessOptions) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  state(): EngineState {
    return this.currentState;
  }

  /** Resolves once the engine has loaded. If it cannot, this rejects and the state is `none`. */
  async start(): Promise<void> {
    try {
      await this.launch();
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  call<Name extends keyof Methods & string>(
    method: Name,
    input: Parameters<Methods[Name]>[0],
    options: CallOptions = {},
  ): Promise<Awaited<ReturnType<Methods[Name]>>> {
    if (this.currentState !== 'ready') return Promise.reject(this.unavailable());
    if (options.signal?.aborted) return Promise.reject(options.signal.reason as Error);
    const id = ++this.lastCallId;
    const abort = (): void => {
      this.send({ type: 'abort', id });
      this.pending.get(id)?.reject(options.signal?.reason as Error);
    };
    options.signal?.addEventListener('abort', abort);
    return new Promise<Awaited<ReturnType<Methods[Name]>>>((resolve, reject) => {
      this.pending.set(id, { ...options, resolve, reject });
      this.send({ type: 'call', id, method, input });
    }).finally(() => {
      this.pending.delete(id);
      options.signal?.removeEventListener('abort', abort);
    });
  }

  async close(): Promise<void> {
    this.currentState = 'none';
    clearTimeout(this.restartTimer);
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  private launch(): Promise<void> {
    const { name, moduleUrl, config, isBackground } = this.options;
    const child = (this.child = spawnWithoutCoreDumps());
    if (isBackground && child.pid) setPriority(child.pid, BACKGROUND_NICENESS);
    this.send({ type: 'load', moduleUrl: moduleUrl.href, config });
    return new Promise((resolve, reject) => {
      child.on('message', (message: FromEngine) => {
        if (message.type === 'loaded') {
          if (this.currentState !== 'none') this.currentState = 'ready';
          resolve();
        } else if (message.type === 'loadFailed') {
          reject(new Error(`The ${name} did not load: ${message.message}`));
          child.kill('SIGKILL');
        } else this.receive(message);
      });
      child.on('error', reject);
      child.on('exit', () => {
        reject(new Error(`The ${name} stopped while loading.`));
        this.recover();
      });
    });
  }

  private receive(message: Extract<FromEngine, { id: number }>): void {
    const call = this.pending.get(message.id);
    if (message.type === 'progress') call?.onProgress?.(message.progress as never);
    else if (message.type === 'failed') {
      call?.reject(new Error(`The ${this.options.name} failed with ${message.errorName}.`));
    } else {
      this.crashesInARow = 0;
      call?.resolve(message.result as never);
    }
  }

  private recover(): void {
    for (const call of this.pending.values()) call.reject(this.unavailable());
    if (this.currentState === 'none' || this.currentState === 'loading') return;
    this.crashesInARow += 1;
    const givesUp = !this.options.isEssential && this.crashesInARow >= MAX_CRASHES_IN_A_ROW;
    this.currentState = givesUp ? 'none' : 'down';
    console.error(`The ${this.options.name} crashed and ${givesUp ? 'is off' : 'is restarting'}.`);
    if (givesUp) return;
    // A launch that fails ends in another exit, which lands here again.
    this.restartTimer = setTimeout(
      () => void this.launch().catch(() => undefined),
      RESTART_DELAY_MS * Math.min(this.crashesInARow, 50),
    );
  }

  private send(message: ToEngine): void {
    // A failed send means that the child has died, which its exit reports.
    this.child?.send(message, () => undefined);
  }

  private unavailable(): EngineUnavailableError {
    return new EngineUnavailableError(`The ${this.options.name} is not running.`);
  }
}
