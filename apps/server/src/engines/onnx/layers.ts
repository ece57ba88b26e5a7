import type { Graph, Value } from './Graph';
import type { FloatTensor } from './safetensors';

/** Sums of products of 8-bit weights can saturate on AVX2; those of 7-bit weights cannot. */
const SEVEN_BIT_LIMIT = 63;
const EIGHT_BIT_LIMIT = 127;
const BLOCK_SIZE = 128;

export interface LinearWeights {
  /** `[outputs, inputs]`, as PyTorch stores it. */
  weight: FloatTensor;
  bias?: FloatTensor;
}

/** Rounds each run of `groupSize` values to whole numbers within ±`limit`, with a scale per run. */
export function quantise(
  data: Float32Array,
  groupSize: number,
  limit: number,
): { levels: Int8Array; scales: Float32Array } {
  const levels = new Int8Array(data.length);
  const scales = new Float32Array(data.length / groupSize);
  for (let start = 0; start < data.length; start += groupSize) {
    let largest = 0;
    for (let at = start; at < start + groupSize; at++) {
      largest = Math.max(largest, Math.abs(data[at]!));
    }
    const scale = (scales[start / groupSize] = largest / limit || 1);
    for (let at = start; at < start + groupSize; at++) levels[at] = Math.round(data[at]! / scale);
  }
  return { levels, scales };
}

/** A quantised linear layer that is fastest on many rows at once, as in an encoder. */
export function linear(graph: Graph, input: Value, { weight, bias }: LinearWeights): Value {
  const [outputs, inputs] = weight.shape as [number, number];
  const { levels, scales } = quantise(weight.data, inputs, SEVEN_BIT_LIMIT);
  const transposed = new Int8Array(levels.length);
  for (let row = 0; row < outputs; row++) {
    for (let column = 0; column < inputs; column++) {
      transposed[column * outputs + row] = levels[row * inputs + column]!;
    }
  }
  return graph.op('DynamicQuantizeMatMul', [
    input,
    graph.constant(transposed, [inputs, outputs]),
    graph.constant(scales),
    ...(bias ? ['', graph.constant(bias.data)] : []),
  ]);
}

/**
 * A quantised linear layer that is fastest on a few rows, as in a decoder. No row affects
 * another's result. The number of inputs must be a multiple of 128.
 */
export function blockLinear(graph: Graph, input: Value, { weight, bias }: LinearWeights): Value {
  const [outputs, inputs] = weight.shape as [number, number];
  const { levels, scales } = quantise(weight.data, BLOCK_SIZE, EIGHT_BIT_LIMIT);
  const unsigned = new Uint8Array(levels.buffer).map((byte) => byte ^ 0x80);
  return graph.op(
    'MatMulNBits',
    [
      input,
      graph.constant(unsigned, [outputs, inputs / BLOCK_SIZE, BLOCK_SIZE]),
      graph.constant(scales, [outputs, inputs / BLOCK_SIZE]),
      ...(bias ? ['', '', graph.constant(bias.data)] : []),
    ],
    { K: inputs, N: outputs, bits: 8, block_size: BLOCK_SIZE, accuracy_level: 4 },
  );
}

/** Looks up rows of a table that is stored at a quarter of its size. */
export function embedding(graph: Graph, ids: Value, table: FloatTensor): Value {
  const [rows, width] = table.shape as [number, number];
  const { levels, scales } = quantise(table.data, width, EIGHT_BIT_LIMIT);
  const found = graph.op('Gather', [graph.constant(levels, table.shape), ids]);
  return graph.op('Mul', [
    graph.op('Cast', [found], { to: { type: 'float32' } }),
    graph.op('Gather', [graph.constant(scales, [rows, 1]), ids]),
  ]);
}

export function layerNorm(
  graph: Graph,
  input: Value,
  { weight, bias }: Required<LinearWeights>,
  epsilon: number,
): Value {
  return graph.op(
    'LayerNormalization',
    [input, graph.constant(weight.data), graph.constant(bias.data)],
    { epsilon: { float: epsilon } },
  );
}

export interface AttentionInputs {
  /** `[batch, length, width]` */
  query: Value;
  /** Like the query, or split into heads: `[batch, heads, length, width / heads]`. */
  key: Value;
  value: Value;
  heads: number;
  /** Int32 `[batch, key length]`: 1 for a token, 0 for padding. */
  padding?: Value;
  /** `[1, 1, query length, key length]`, added to the scores. */
  scoreBias?: Value;
}

export function attention(graph: Graph, inputs: AttentionInputs): Value {
  const { query, key, value, heads, padding = '', scoreBias = '' } = inputs;
  return graph.op('MultiHeadAttention', [query, key, value, '', padding, scoreBias], {
    num_heads: heads,
  });
}
