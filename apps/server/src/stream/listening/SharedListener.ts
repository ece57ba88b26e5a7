import type { EngineState } from '@lts/protocol';

import type { Engine, Listener, Listening, ListeningOptions } from '../../engines/engines';
import type { Recogniser } from '../../engines/speech/recogniser';
import type { SpeechDetector } from '../../engines/speech/speechDetector';
import { SpeechListening } from './SpeechListening';
import { Workload } from './Workload';

/** Shares the engines among streams. Each stream stays with the recogniser that had most room. */
export class SharedListener implements Listener {
  private readonly engines: Engine[];
  private readonly workloads: Workload[];

  constructor(
    private readonly detector: SpeechDetector & Engine,
    recognisers: (Recogniser & Engine)[],
    maxStreamsEach: number,
  ) {
    this.engines = [detector, ...recognisers];
    this.workloads = recognisers.map((recogniser) => new Workload(recogniser, maxStreamsEach));
  }

  state(): EngineState {
    return (
      this.engines.map((engine) => engine.state()).find((state) => state !== 'ready') ?? 'ready'
    );
  }

  listen(options: ListeningOptions): Listening | null {
    const [workload] = this.workloads
      .filter((candidate) => candidate.hasRoom())
      .sort((a, b) => a.streams.size - b.streams.size);
    if (!workload) return null;
    const listening = new SpeechListening(this.detector, workload, options);
    workload.streams.add(listening);
    return {
      push: (samples) => listening.push(samples),
      finish: () => listening.finish(),
      release: () => {
        workload.streams.delete(listening);
        listening.release();
      },
    };
  }

  async close(): Promise<void> {
    await Promise.all(this.engines.map((engine) => engine.close()));
  }
}
