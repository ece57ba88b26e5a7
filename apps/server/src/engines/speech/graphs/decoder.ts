import { Graph, type Value } from '../../onnx/Graph';
import { attention, blockLinear, embedding } from '../../onnx/layers';
import type { Weights } from '../../onnx/safetensors';
import { readWhisperConfig } from '../whisperConfig';
import { WhisperLayers } from './WhisperLayers';

/**
 * Scores what follows each of several tokens. The caller says which earlier tokens each one sees,
 * so one run serves a whole tree of readings, and reads the weights once for all of them.
 */
export function buildGraph(weights: Weights, modelFolder: string): Graph {
  const config = readWhisperConfig(modelFolder);
  const { d_model: width, decoder_attention_heads: heads } = config;
  const graph = new Graph();
  const layers = new WhisperLayers(graph, weights, blockLinear);
  const tokenTable = layers.tensor('decoder.embed_tokens.weight');
  const tokenMask = graph.input('token_mask', 'float32', [1, 1, 'new', 'all']);
  const audioMask = graph.input('audio_mask', 'float32', [1, 1, 'new', 'frames']);

  let hidden = graph.op('Add', [
    embedding(graph, graph.input('tokens', 'int32', [1, 'new']), tokenTable),
    graph.op('Gather', [
      layers.constant('decoder.embed_positions.weight'),
      graph.input('positions', 'int32', [1, 'new']),
    ]),
  ]);
  for (let layer = 0; layer < config.decoder_layers; layer++) {
    const name = `decoder.layers.${layer}`;
    const withPast = (kind: string, normed: Value): Value => {
      const fresh = layers.linear(`${name}.self_attn.${kind}_proj`, normed);
      graph.output(`new_${kind}${layer}`, fresh);
      const past = graph.input(`past_${kind}${layer}`, 'float32', [1, 'past', width]);
      return graph.op('Concat', [past, fresh], { axis: 1 });
    };
    const audio = (kind: string): Value =>
      graph.input(`audio_${kind}${layer}`, 'float32', [1, heads, 'frames', width / heads]);

    hidden = layers.attentionBlock(`${name}.self_attn`, hidden, (query, normed) => {
      const [key, value] = [withPast('k', normed), withPast('v', normed)];
      return attention(graph, { query, key, value, heads, scoreBias: tokenMask });
    });
    hidden = layers.attentionBlock(`${name}.encoder_attn`, hidden, (query) =>
      attention(graph, { query, key: audio('k'), value: audio('v'), heads, scoreBias: audioMask }),
    );
    hidden = layers.feedForwardBlock(name, hidden);
  }
  const logits = blockLinear(graph, layers.norm('decoder.layer_norm', hidden), {
    weight: tokenTable,
  });
  graph.output('log_probs', graph.op('LogSoftmax', [logits]));
  return graph;
}
