import type { EngineMethods, FromEngine, ToEngine } from './messages';

let methods: EngineMethods = {};
const running = new Map<number, AbortController>();

function send(message: FromEngine): void {
  process.send?.(message);
}

async function load(moduleUrl: string, config: unknown): Promise<void> {
  try {
    const engine = (await import(moduleUrl)) as { load(config: unknown): Promise<EngineMethods> };
    methods = await engine.load(config);
    send({ type: 'loaded' });
  } catch (error) {
    send({ type: 'loadFailed', message: (error as Error).message });
  }
}

async function call(id: number, method: string, input: unknown): Promise<void> {
  const controller = new AbortController();
  running.set(id, controller);
  try {
    const result: unknown = await methods[method]!(input as never, {
      signal: controller.signal,
      report: (progress) => send({ type: 'progress', id, progress }),
    });
    send({ type: 'result', id, result });
  } catch (error) {
    // The name alone, since a message may quote what someone said.
    send({ type: 'failed', id, errorName: (error as Error).name });
  } finally {
    running.delete(id);
  }
}

process.on('message', (message: ToEngine) => {
  if (message.type === 'load') void load(message.moduleUrl, message.config);
  else if (message.type === 'call') void call(message.id, message.method, message.input);
  else running.get(message.id)?.abort();
});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
// A signal to the whole group must not stop an engine before open streams have their last line.
process.on('SIGINT', () => undefined);
process.on('SIGTERM', () => undefined);
