import type { Graph, Value } from './Graph';
import { linear, type LinearWeights } from './layers';

const GROUP = 16;
/** About as far as GELU goes below zero. */
const LOWEST_PEAK = 0.17;

/** The Walsh–Hadamard transform of each group. It is a rotation, so it keeps dot products. */
function rotateGroups(values: Float32Array): Float32Array {
  const rotated = values.map((value) => value / Math.sqrt(GROUP));
  for (let gap = 1; gap < GROUP; gap *= 2) {
    for (let at = 0; at < rotated.length; at++) {
      if (at & gap) continue;
      const other = rotated[at + gap]!;
      rotated[at + gap] = rotated[at]! - other;
      rotated[at]! += other;
    }
  }
  return rotated;
}

const ROTATION = rotateGroups(
  Float32Array.from({ length: GROUP * GROUP }, (_, at) => Number(at % (GROUP + 1) === 0)),
);

/**
 * `linear` rounds all of its input on one scale, which a few huge values make too coarse for the
 * rest. These layers spread such values out first. Inputs are `[1, rows, a multiple of 16]`.
 */
export function evenedLinearLayers(): typeof linear {
  const rotations = new Map<Value, Value>();

  function rotatedLinear(graph: Graph, input: Value, { weight, bias }: LinearWeights): Value {
    if (!rotations.has(input)) {
      const groups = graph.op('Reshape', [input, graph.integers(-1, GROUP)]);
      const rotated = graph.op('MatMul', [groups, graph.constant(ROTATION, [GROUP, GROUP])]);
      rotations.set(input, graph.op('Reshape', [rotated, graph.integers(1, -1, weight.shape[1]!)]));
    }
    return linear(graph, rotations.get(input)!, {
      weight: { ...weight, data: rotateGroups(weight.data) },
      bias,
    });
  }

  return (graph, input, { weight, bias }) => {
    const [outputs, inputs] = weight.shape as [number, number];
    if (outputs >= inputs) return rotatedLinear(graph, input, { weight, bias });
    // A narrowing layer follows GELU, after which some rows peak thirty times higher than others.
    const peaks = graph.op('Max', [
      graph.op('ReduceMax', [input], { axes: [-1] }),
      graph.constant(Float32Array.of(LOWEST_PEAK)),
    ]);
    const levelled = rotatedLinear(graph, graph.op('Div', [input, peaks]), { weight });
    const product = graph.op('Mul', [levelled, peaks]);
    return bias ? graph.op('Add', [product, graph.constant(bias.data)]) : product;
  };
}
