import { readFile } from 'node:fs/promises';

import { encodeWav, type Lang } from '@lts/protocol';
import { Tensor } from 'onnxruntime-node';

import { openSession } from '../onnx/openSession';
import { phonemesOf, type Utterance } from './phonemes/phonemesOf';

const SAMPLE_RATE = 24_000;
const THREADS = 2;
const STYLE_WIDTH = 256;
/** A little under natural pace, for a learner to follow. */
const SPEED = 0.95;
/** The model takes 510 sounds at most, and its memory grows with their number. */
const RUN_OF_WORDS = /\S.{0,160}(?= |$)|\S{161}/gu;
const QUIET = 0.004;
const MARGIN_SAMPLES = SAMPLE_RATE * 0.1;

export interface VoiceFiles {
  modelPath: string;
  tokenizerPath: string;
  voicePaths: Record<Lang, string>;
}

export type VoiceMethods = {
  /** Null where the phrase holds nothing that can be read aloud. */
  speak(utterance: Utterance): Promise<Uint8Array | null>;
};

function withoutLongSilence(wave: Float32Array): Float32Array {
  const isLoud = (value: number): boolean => Math.abs(value) > QUIET;
  const start = Math.max(0, wave.findIndex(isLoud) - MARGIN_SAMPLES);
  return wave.subarray(start, wave.findLastIndex(isLoud) + MARGIN_SAMPLES);
}

export async function load(files: VoiceFiles): Promise<VoiceMethods> {
  const session = await openSession(files.modelPath, THREADS);
  const { vocab } = (
    JSON.parse(await readFile(files.tokenizerPath, 'utf8')) as {
      model: { vocab: Record<string, number> };
    }
  ).model;

  async function synthesise(phonemes: string, lang: Lang): Promise<Float32Array> {
    const ids = [...phonemes].flatMap((sound) => vocab[sound] ?? []);
    // A voice holds one style for each length of input.
    const styles = new Float32Array(new Uint8Array(await readFile(files.voicePaths[lang])).buffer);
    const style = styles.slice((ids.length - 1) * STYLE_WIDTH, ids.length * STYLE_WIDTH);
    const { waveform } = await session.run({
      input_ids: new Tensor(BigInt64Array.from([0, ...ids, 0], BigInt), [1, ids.length + 2]),
      style: new Tensor(style, [1, STYLE_WIDTH]),
      speed: new Tensor(Float32Array.of(SPEED)),
    });
    return withoutLongSilence(waveform!.data as Float32Array);
  }

  return {
    async speak(utterance) {
      const waves: number[][] = [];
      for (const run of phonemesOf(utterance).match(RUN_OF_WORDS) ?? []) {
        waves.push(Array.from(await synthesise(run, utterance.lang)));
      }
      if (waves.length === 0) return null;
      const samples = Int16Array.from(
        waves.flat(),
        (value) => Math.max(-1, Math.min(1, value)) * 0x7fff,
      );
      return encodeWav({ samples, sampleRate: SAMPLE_RATE });
    },
  };
}
