import { closeSync, openSync, readSync } from 'node:fs';

export interface FloatTensor {
  shape: number[];
  data: Float32Array;
}

/** Reads one named tensor of a model. */
export type Weights = (name: string) => FloatTensor;

interface HeaderEntry {
  dtype: string;
  shape: number[];
  data_offsets: [number, number];
}

const LENGTH_BYTES = 8;
const MAX_HEADER_BYTES = 100_000_000;

function readRange(path: string, position: number, length: number): ArrayBuffer {
  const bytes = new Uint8Array(length);
  const file = openSync(path, 'r');
  try {
    if (readSync(file, bytes, 0, length, position) < length)
      throw new Error(`${path} is cut short.`);
    return bytes.buffer;
  } finally {
    closeSync(file);
  }
}

function halfToFloat(bits: number): number {
  const exponent = (bits >> 10) & 0x1f;
  const fraction = (bits & 0x3ff) / 0x400;
  const size = exponent === 0 ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15);
  return bits & 0x8000 ? -size : size;
}

function toFloats(dtype: string, bytes: ArrayBuffer): Float32Array {
  if (dtype === 'F32') return new Float32Array(bytes);
  if (dtype === 'F16') return new Float32Array(new Uint16Array(bytes)).map(halfToFloat);
  if (dtype === 'BF16') {
    return new Float32Array(
      new Uint32Array(new Uint16Array(bytes)).map((bits) => bits << 16).buffer,
    );
  }
  throw new Error(`Weights of type ${dtype} are not supported; F32, F16 and BF16 are.`);
}

/** Tensors are read when asked for, so the whole file is never in memory. */
export function openSafetensors(path: string): Weights {
  const headerBytes = Number(new DataView(readRange(path, 0, LENGTH_BYTES)).getBigUint64(0, true));
  if (headerBytes > MAX_HEADER_BYTES) throw new Error(`${path} is not a safetensors file.`);
  const header = JSON.parse(
    Buffer.from(readRange(path, LENGTH_BYTES, headerBytes)).toString(),
  ) as Record<string, HeaderEntry | undefined>;
  return (name) => {
    const entry = header[name];
    if (!entry) throw new Error(`${path} has no tensor named ${name}.`);
    const [start, end] = entry.data_offsets;
    const bytes = readRange(path, LENGTH_BYTES + headerBytes + start, end - start);
    return { shape: entry.shape, data: toFloats(entry.dtype, bytes) };
  };
}
