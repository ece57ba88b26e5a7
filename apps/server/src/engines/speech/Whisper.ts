import { SAMPLE_RATE_HZ } from '@lts/protocol';
import { type InferenceSession, Tensor } from 'onnxruntime-node';

import { openSession } from '../onnx/openSession';
import { type Tensors, TokenTree } from './decoding/TokenTree';
import { Vocabulary } from './decoding/Vocabulary';
import type { WhisperFiles } from './ensureSpeechModels';

/** The encoder makes 50 frames a second, and a timestamp names one of them. */
export const SAMPLES_PER_FRAME = 320;
export const FULL_WINDOW_SECONDS = 30;
const TARGET_PEAK = 0.5;

/** Decides when a run of a graph may go ahead. */
export type Gate = <Result>(run: () => Promise<Result>) => Promise<Result>;

/** Whisper's features depend on loudness, so quiet and loud speakers are brought to one level. */
function toWindow(samples: Int16Array, seconds: number): Tensor {
  const frames = Math.ceil(
    (Math.min(seconds, FULL_WINDOW_SECONDS) * SAMPLE_RATE_HZ) / SAMPLES_PER_FRAME,
  );
  const window = new Float32Array(frames * SAMPLES_PER_FRAME);
  const gain = TARGET_PEAK / samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 1);
  samples.forEach((sample, at) => (window[at] = sample * gain));
  return new Tensor(window, [1, 1, window.length]);
}

export class Whisper {
  private constructor(
    readonly vocabulary: Vocabulary,
    private readonly encoderStages: InferenceSession[],
    private readonly decoder: InferenceSession,
  ) {}

  static async open(files: WhisperFiles, threads: number): Promise<Whisper> {
    return new Whisper(
      Vocabulary.read(files.modelFolder),
      await Promise.all(files.encoderStages.map((path) => openSession(path, threads))),
      await openSession(files.decoder, threads),
    );
  }

  /** Encodes the samples, followed by silence up to `windowSeconds`. */
  async hear(samples: Int16Array, windowSeconds: number, gate: Gate): Promise<TokenTree> {
    let tensors: Tensors = { samples: toWindow(samples, windowSeconds) };
    for (const stage of this.encoderStages) tensors = await gate(() => stage.run(tensors));
    return new TokenTree(tensors, (inputs) => gate(() => this.decoder.run(inputs)));
  }
}
