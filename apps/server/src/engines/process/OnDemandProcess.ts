import { EngineProcess, type EngineProcessOptions, EngineUnavailableError } from './EngineProcess';
import type { EngineMethods } from './messages';

/** An engine that is seldom used: its process starts at a call, and ends when it has been idle. */
export class OnDemandProcess<Methods extends EngineMethods> {
  private running?: { engine: EngineProcess<Methods>; started: Promise<void> };
  private callsUnderWay = 0;
  private idleTimer?: NodeJS.Timeout;

  constructor(
    private readonly options: EngineProcessOptions,
    private readonly idleMs: number,
  ) {}

  get pid(): number | undefined {
    return this.running?.engine.pid;
  }

  async call<Name extends keyof Methods & string>(
    method: Name,
    input: Parameters<Methods[Name]>[0],
  ): Promise<Awaited<ReturnType<Methods[Name]>>> {
    clearTimeout(this.idleTimer);
    if (!this.running || this.running.engine.state() === 'none') {
      const engine = new EngineProcess<Methods>(this.options);
      const started = engine.start().catch((error: Error) => {
        console.error(error.message);
        throw new EngineUnavailableError(`The ${this.options.name} is not running.`);
      });
      this.running = { engine, started };
    }
    const { engine, started } = this.running;
    this.callsUnderWay += 1;
    try {
      await started;
      return await engine.call(method, input);
    } finally {
      this.callsUnderWay -= 1;
      if (this.callsUnderWay === 0) {
        this.idleTimer = setTimeout(() => void this.close(), this.idleMs).unref();
      }
    }
  }

  async close(): Promise<void> {
    clearTimeout(this.idleTimer);
    const { running } = this;
    this.running = undefined;
    await running?.engine.close();
  }
}
