import { Graph, type Value } from '../onnx/Graph';
import { attention, embedding, layerNorm, linear, type LinearWeights } from '../onnx/layers';
import type { FloatTensor, Weights } from '../onnx/safetensors';
import { readVocabulary } from './vocabulary';

const LAYERS = 12;
const HEADS = 12;
const EPSILON = 1e-12;

function rowsOf(table: FloatTensor, rows: number[]): FloatTensor {
  const width = table.shape[1]!;
  const data = new Float32Array(rows.length * width);
  rows.forEach((row, at) =>
    data.set(table.data.subarray(row * width, (row + 1) * width), at * width),
  );
  return { shape: [rows.length, width], data };
}

/** BERT's encoder: token ids in, one vector a token out. */
export function buildGraph(weights: Weights, modelFolder: string): Graph {
  const graph = new Graph();
  const layer = (name: string): Required<LinearWeights> => ({
    weight: weights(`${name}.weight`),
    bias: weights(`${name}.bias`),
  });
  const dense = (name: string, input: Value): Value => linear(graph, input, layer(name));
  const addAndNorm = (name: string, a: Value, b: Value): Value =>
    layerNorm(graph, graph.op('Add', [a, b]), layer(`${name}.LayerNorm`), EPSILON);

  const ids = graph.input('ids', 'int32', ['batch', 'length']);
  const padding = graph.input('mask', 'int32', ['batch', 'length']);
  const positions = graph.input('positions', 'int32', ['length']);

  const words = weights('embeddings.word_embeddings.weight');
  const types = weights('embeddings.token_type_embeddings.weight');
  const positionTable = weights('embeddings.position_embeddings.weight');
  let hidden = addAndNorm(
    'embeddings',
    embedding(graph, ids, rowsOf(words, readVocabulary(modelFolder).keptRows)),
    graph.op('Add', [
      graph.op('Gather', [graph.constant(positionTable.data, positionTable.shape), positions]),
      graph.constant(types.data.subarray(0, types.shape[1])),
    ]),
  );

  for (let index = 0; index < LAYERS; index++) {
    const name = `encoder.layer.${index}`;
    const attended = attention(graph, {
      query: dense(`${name}.attention.self.query`, hidden),
      key: dense(`${name}.attention.self.key`, hidden),
      value: dense(`${name}.attention.self.value`, hidden),
      heads: HEADS,
      padding,
    });
    const output = `${name}.attention.output`;
    hidden = addAndNorm(output, hidden, dense(`${output}.dense`, attended));
    const widened = graph.op('Gelu', [dense(`${name}.intermediate.dense`, hidden)]);
    hidden = addAndNorm(`${name}.output`, hidden, dense(`${name}.output.dense`, widened));
  }
  graph.output('vectors', hidden);
  return graph;
}
