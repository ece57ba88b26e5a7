import { SAMPLE_RATE_HZ } from '@lts/protocol';
import { Tensor } from 'onnxruntime-node';

import { openSession } from '../onnx/openSession';
import { type Detection, type DetectionJob, FRAME_SAMPLES } from './speechDetector';

/** Silero takes each frame with the end of the frame before. */
const CONTEXT_SAMPLES = 64;
const STATE_SHAPE = [2, 1, 128];

export type SpeechDetectorMethods = { detect(job: DetectionJob): Promise<Detection> };

export async function load(modelPath: string): Promise<SpeechDetectorMethods> {
  const session = await openSession(modelPath, 1);
  const sr = new Tensor(BigInt64Array.of(BigInt(SAMPLE_RATE_HZ)), []);
  return {
    async detect({ samples, memory }) {
      let state: Tensor = new Tensor(memory?.state ?? new Float32Array(256), STATE_SHAPE);
      const input = new Float32Array(CONTEXT_SAMPLES + FRAME_SAMPLES);
      if (memory) input.set(memory.context, FRAME_SAMPLES);
      const probabilities: number[] = [];
      for (let start = 0; start < samples.length; start += FRAME_SAMPLES) {
        input.copyWithin(0, FRAME_SAMPLES);
        for (let at = 0; at < FRAME_SAMPLES; at++) {
          input[CONTEXT_SAMPLES + at] = samples[start + at]! / 32768;
        }
        const result = await session.run({
          input: new Tensor(input, [1, input.length]),
          state,
          sr,
        });
        probabilities.push(result.output!.data[0] as number);
        state = result.stateN!;
      }
      const context = input.slice(FRAME_SAMPLES);
      return { probabilities, memory: { state: state.data as Float32Array, context } };
    },
  };
}
