import { EngineProcess } from '../process/EngineProcess';
import { outlastRestarts } from './outlastRestarts';
import type { Detection, DetectionJob, SpeechDetector } from './speechDetector';
import type { SpeechDetectorMethods } from './speechDetectorEngine';

/** Apart from the recogniser, so that a pause is noticed while that is busy. */
export class SpeechDetectorProcess
  extends EngineProcess<SpeechDetectorMethods>
  implements SpeechDetector
{
  constructor(modelPath: string) {
    const moduleUrl = new URL('./speechDetectorEngine.ts', import.meta.url);
    super({ name: 'speech detector', moduleUrl, config: modelPath, isEssential: true });
  }

  detect(job: DetectionJob, signal: AbortSignal): Promise<Detection> {
    return outlastRestarts(this, () => this.call('detect', job, { signal }), signal);
  }
}
