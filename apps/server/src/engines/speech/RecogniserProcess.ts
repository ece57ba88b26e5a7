import { EngineProcess } from '../process/EngineProcess';
import { outlastRestarts } from './outlastRestarts';
import type { Recogniser, Recognition, RecognitionJob, Transcript } from './recogniser';
import type { RecogniserConfig, RecogniserMethods } from './recogniserEngine';

export class RecogniserProcess extends EngineProcess<RecogniserMethods> implements Recogniser {
  constructor(config: RecogniserConfig) {
    const moduleUrl = new URL('./recogniserEngine.ts', import.meta.url);
    super({ name: 'recogniser', moduleUrl, config, isEssential: true });
  }

  recognise(job: RecognitionJob, signal: AbortSignal): Recognition {
    let english!: Recognition['english'];
    const transcript = new Promise<Transcript>((onProgress, reject) => {
      const call = (): Promise<string | null> =>
        this.call('recognise', job, { signal, onProgress });
      english = outlastRestarts(this, call, signal).catch((error: Error) => {
        reject(error);
        return null;
      });
    });
    return { transcript, english };
  }
}
