import { setImmediate } from 'node:timers/promises';

import { Tokenizer } from '@huggingface/tokenizers';
import { type InferenceSession, Tensor } from 'onnxruntime-node';

import type { Meaning } from '../engines';
import { openSession } from '../onnx/openSession';
import type { MeaningFiles } from './prepareMeaning';
import { centre } from './vectors';
import { readVocabulary } from './vocabulary';

/** The length that the model was trained on. */
const MAX_TOKENS = 128;
const MAX_CHARACTERS = 1000;
/** Bounds the working memory, and how long a run keeps other calls waiting. */
const TOKENS_PER_BATCH = 256;
const THREADS = 2;

async function embedBatch(session: InferenceSession, rows: number[][]): Promise<Float32Array[]> {
  const length = Math.max(...rows.map((row) => row.length));
  const ids = new Int32Array(rows.length * length);
  const mask = new Int32Array(ids.length);
  rows.forEach((row, index) => {
    ids.set(row, index * length);
    mask.fill(1, index * length, index * length + row.length);
  });
  const { vectors } = await session.run({
    ids: new Tensor(ids, [rows.length, length]),
    mask: new Tensor(mask, [rows.length, length]),
    positions: new Tensor(Int32Array.from({ length }, (_, at) => at)),
  });
  const data = vectors!.data as Float32Array;
  const width = vectors!.dims[2]!;
  return rows.map((row, index) =>
    centre(
      row.map((_, at) => {
        const start = (index * length + at) * width;
        return data.subarray(start, start + width);
      }),
    ),
  );
}

/** Groups rows of like length, by index, so that little of a batch is padding. */
function batchesOf(rows: number[][]): number[][] {
  const longestFirst = [...rows.keys()].sort((a, b) => rows[b]!.length - rows[a]!.length);
  const batches: number[][] = [];
  while (longestFirst.length > 0) {
    const length = rows[longestFirst[0]!]!.length;
    const room = longestFirst.slice(0, Math.floor(TOKENS_PER_BATCH / length));
    const alike = room.filter((index) => rows[index]!.length * 2 >= length);
    batches.push(longestFirst.splice(0, alike.length));
  }
  return batches;
}

/** Loads the meaning model into this process. */
export async function loadMeaning({ modelFolder, graphPath }: MeaningFiles): Promise<Meaning> {
  const session = await openSession(graphPath, THREADS);
  const tokenizer = new Tokenizer(readVocabulary(modelFolder).tokenizer, {});
  const encode = (text: string): number[] => {
    const { ids } = tokenizer.encode(text.slice(0, MAX_CHARACTERS));
    return ids.length > MAX_TOKENS ? [...ids.slice(0, MAX_TOKENS - 1), ids.at(-1)!] : ids;
  };
  return {
    async embed(texts) {
      const rows = texts.map(encode);
      const vectors = new Array<Float32Array>(rows.length);
      for (const batch of batchesOf(rows)) {
        // A run blocks the thread, so waiting calls get their turn between batches.
        await setImmediate();
        const results = await embedBatch(
          session,
          batch.map((index) => rows[index]!),
        );
        batch.forEach((index, at) => (vectors[index] = results[at]!));
      }
      return vectors;
    },
  };
}
