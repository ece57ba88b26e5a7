import type { FloatTensor } from '../../../src/engines/onnx/safetensors';

type Value = string | number | { float: number } | string[] | number[];

const [UINT32, INT32, FLOAT32, STRING, ARRAY] = [4, 5, 6, 8, 9];
const [F32_TENSOR, Q8_TENSOR] = [0, 8];
const ALIGNMENT = 32;
const Q8_BLOCK = 32;

const u32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const text = (value: string) => Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);
const aligned = (bytes: Buffer) =>
  Buffer.concat([bytes], Math.ceil(bytes.length / ALIGNMENT) * ALIGNMENT);

function encodeValue(value: Value): Buffer[] {
  if (typeof value === 'string') return [u32(STRING), text(value)];
  if (typeof value === 'number') return [u32(UINT32), u32(value)];
  if ('float' in value) return [u32(FLOAT32), Buffer.from(Float32Array.of(value.float).buffer)];
  const items = value.map((item) => (typeof item === 'string' ? text(item) : u32(item)));
  return [
    u32(ARRAY),
    u32(typeof value[0] === 'string' ? STRING : INT32),
    u64(value.length),
    ...items,
  ];
}

/** Blocks of a 16-bit float scale, rounded up so that no value overflows, and 32 bytes. */
function quantise(data: Float32Array): Buffer {
  const bytes = Buffer.alloc((data.length / Q8_BLOCK) * (2 + Q8_BLOCK));
  for (let start = 0, at = 0; start < data.length; start += Q8_BLOCK, at += 2 + Q8_BLOCK) {
    let least = 2 ** -14;
    for (let i = 0; i < Q8_BLOCK; i++) least = Math.max(least, Math.abs(data[start + i]!) / 127);
    const exponent = Math.floor(Math.log2(least));
    const fraction = Math.ceil((least / 2 ** exponent - 1) * 1024);
    const scale = (1 + fraction / 1024) * 2 ** exponent;
    bytes.writeUInt16LE((exponent + 15) * 1024 + fraction, at);
    for (let i = 0; i < Q8_BLOCK; i++) bytes[at + 2 + i] = Math.round(data[start + i]! / scale);
  }
  return bytes;
}

/** The pieces of a GGUF 3 file, with its matrices in Q8_0. */
export function encodeGguf(
  metadata: Record<string, Value>,
  tensors: Iterable<[string, FloatTensor]>,
): Buffer[] {
  const entries = Object.entries(metadata).map(([key, value]) => [text(key), encodeValue(value)]);
  const [infos, bodies]: [Buffer[], Buffer[]] = [[], []];
  let offset = 0;
  for (const [name, { shape, data }] of tensors) {
    const isMatrix = shape.length > 1;
    const body = aligned(isMatrix ? quantise(data) : Buffer.from(data.buffer));
    infos.push(text(name), u32(shape.length), ...[...shape].reverse().map(u64));
    infos.push(u32(isMatrix ? Q8_TENSOR : F32_TENSOR), u64(offset));
    bodies.push(body);
    offset += body.length;
  }
  const counts = [u32(3), u64(bodies.length), u64(entries.length)];
  const head = Buffer.concat([Buffer.from('GGUF'), ...counts, ...entries.flat(2), ...infos]);
  return [aligned(head), ...bodies];
}
