import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import fc from 'fast-check';
import { InferenceSession, Tensor } from 'onnxruntime-node';

import { evenedLinearLayers } from '../../src/engines/onnx/evenedLinear';
import { Graph } from '../../src/engines/onnx/Graph';
import { attention, blockLinear, embedding, linear, quantise } from '../../src/engines/onnx/layers';
import { openSafetensors } from '../../src/engines/onnx/safetensors';

process.env.ORT_DISABLE_TELEMETRY = '1';

const folder = mkdtempSync(join(tmpdir(), 'onnx-test-'));
after(() => rmSync(folder, { recursive: true }));

const wave = (length: number, step: number) =>
  Float32Array.from({ length }, (_, at) => Math.sin(at * step));

async function run(graph: Graph, feeds: Record<string, Tensor>) {
  const session = await InferenceSession.create(graph.encode(), { intraOpNumThreads: 1 });
  return (await session.run(feeds)).result!.data as Float32Array;
}

function assertClose(actual: Float32Array, expected: ArrayLike<number>, tolerance: number) {
  assert.equal(actual.length, expected.length);
  actual.forEach((value, at) => assert.ok(Math.abs(value - expected[at]!) < tolerance, `at ${at}`));
}

function writeSafetensors(name: string, dtype: string, data: Buffer, claimedBytes = data.length) {
  const header = Buffer.from(
    JSON.stringify({ w: { dtype, shape: [3], data_offsets: [0, claimedBytes] } }),
  );
  const length = Buffer.alloc(8);
  length.writeUInt32LE(header.length);
  writeFileSync(join(folder, name), Buffer.concat([length, header, data]));
  return join(folder, name);
}

test('safetensors of full and half precision are read', () => {
  const full = Buffer.from(Float32Array.of(1, -2.5, 0).buffer);
  const half = Buffer.from(Uint16Array.of(0x3c00, 0xc100, 0).buffer);
  for (const path of [writeSafetensors('a', 'F32', full), writeSafetensors('b', 'F16', half)]) {
    assert.deepEqual([...openSafetensors(path)('w').data], [1, -2.5, 0]);
  }
});

test('a damaged weights file is named', () => {
  const cut = openSafetensors(writeSafetensors('cut', 'F32', Buffer.alloc(4), 12));
  assert.throws(() => cut('w'), /cut is cut short/);
  assert.throws(() => cut('other'), /no tensor named other/);
  writeFileSync(join(folder, 'page'), '<!doctype html><title>Sign in</title>');
  assert.throws(() => openSafetensors(join(folder, 'page')), /not a safetensors file/);
});

test('quantising is off by at most half a step', () => {
  const values = fc.float32Array({ min: -8, max: 8, noNaN: true, minLength: 16, maxLength: 16 });
  fc.assert(
    fc.property(values, (data) => {
      const { levels, scales } = quantise(data, 8, 63);
      return data.every((value, at) => {
        const scale = scales[at >> 3]!;
        return Math.abs(levels[at]! * scale - value) <= scale * 0.501 + 1e-30;
      });
    }),
    { seed: 1 },
  );
});

for (const layer of [linear, blockLinear]) {
  test(`${layer.name} agrees with plain multiplication`, async () => {
    const [weight, bias, input] = [wave(5 * 128, 0.37), wave(5, 1), wave(2 * 128, 0.38)];
    const graph = new Graph();
    const weights = { weight: { shape: [5, 128], data: weight }, bias: { shape: [5], data: bias } };
    graph.output('result', layer(graph, graph.input('x', 'float32', [2, 128]), weights));
    const expected = Array.from({ length: 10 }, (_, at) =>
      weight
        .subarray((at % 5) * 128, ((at % 5) + 1) * 128)
        .reduce((sum, w, k) => sum + w * input[Math.floor(at / 5) * 128 + k]!, bias[at % 5]!),
    );
    assertClose(await run(graph, { x: new Tensor(input, [2, 128]) }), expected, 0.25);
  });
}

test('evening out keeps one huge value from coarsening the other rows', async () => {
  const [weight, bias, input] = [wave(5 * 128, 0.37), wave(5, 1), wave(2 * 128, 0.38)];
  input[200] = 400;
  const expected = bias.map((start, row) =>
    input.subarray(0, 128).reduce((sum, x, k) => sum + x * weight[row * 128 + k]!, start),
  );
  const firstRowBy = async (layer: typeof linear) => {
    const graph = new Graph();
    const weights = { weight: { shape: [5, 128], data: weight }, bias: { shape: [5], data: bias } };
    graph.output('result', layer(graph, graph.input('x', 'float32', [1, 2, 128]), weights));
    return (await run(graph, { x: new Tensor(input, [1, 2, 128]) })).subarray(0, 5);
  };
  assertClose(await firstRowBy(evenedLinearLayers()), expected, 0.4);
  const plain = await firstRowBy(linear);
  assert.throws(() => assertClose(plain, expected, 2));
});

test('attention over embedded tokens ignores padding', async () => {
  const table = wave(3 * 8, 0.9);
  const graph = new Graph();
  const ids = graph.input('ids', 'int32', [1, 2]);
  const query = embedding(graph, ids, { shape: [3, 8], data: table });
  const padding = graph.input('padding', 'int32', [1, 2]);
  graph.output('result', attention(graph, { query, key: query, value: query, heads: 2, padding }));
  const result = await run(graph, {
    ids: new Tensor(Int32Array.of(2, 1), [1, 2]),
    padding: new Tensor(Int32Array.of(1, 0), [1, 2]),
  });
  assertClose(result.subarray(8), table.subarray(16), 0.01);
});
