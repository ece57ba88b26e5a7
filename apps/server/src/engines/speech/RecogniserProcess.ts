import { EngineProcess } from '../process/EngineProcess';
import { outlastRestarts } from './outlastRestarts';
import type { Recogniser, Recognition, RecognitionJob } from './recogniser';
import type { RecogniserConfig, RecogniserMethods } from './recogniserEngine';

export class RecogniserProcess extends EngineProcess<RecogniserMethods> implements Recogniser {
  constructor(config: RecogniserConfig) {
    const moduleUrl = new URL('./recogniserEngine.ts', import.meta.url);
    super({ name: 'recogniser', moduleUrl, config, isEssential: true });
  }

  recognise(job: RecognitionJob, signal: AbortSignal): Recognition {
    let english!: Recognition['english'];
    const heard: Recognition['heard'] = new Promise((onProgress, reject) => {
      const call = (): Recognition['english'] =>
        this.call('recognise', job, { signal, onProgress });
      english = outlastRestarts(this, call, signal).catch((error: Error) => {
        reject(error);
        return [];
      });
    });
    return { heard, english };
  }
}
