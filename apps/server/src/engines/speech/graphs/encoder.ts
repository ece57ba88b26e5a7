import { evenedLinearLayers } from '../../onnx/evenedLinear';
import { Graph, type Value } from '../../onnx/Graph';
import { attention } from '../../onnx/layers';
import type { Weights } from '../../onnx/safetensors';
import { readWhisperConfig, type WhisperConfig } from '../whisperConfig';
import { logMel } from './logMel';
import { WhisperLayers } from './WhisperLayers';

/** A run cannot be interrupted, so the encoder is cut into stages between which it can give way. */
export const ENCODER_STAGES = 4;

/** Only as many positions as there is audio: the window is not padded to 30 s. */
function embedAudio(graph: Graph, layers: WhisperLayers, config: WhisperConfig): Value {
  const convolve = (name: string, input: Value, stride: number): Value => {
    const kernel = [layers.constant(`${name}.weight`), layers.constant(`${name}.bias`)];
    const convolved = graph.op('Conv', [input, ...kernel], { strides: [stride], pads: [1, 1] });
    return graph.op('Gelu', [convolved]);
  };
  const samples = graph.input('samples', 'float32', [1, 1, 'length']);
  const features = convolve('encoder.conv1', logMel(graph, samples, config.num_mel_bins), 1);
  const frames = graph.op('Transpose', [convolve('encoder.conv2', features, 2)], {
    perm: [0, 2, 1],
  });
  const positions = graph.op('Slice', [
    layers.constant('encoder.embed_positions.weight'),
    graph.integers(0),
    graph.op('Shape', [frames], { start: 1, end: 2 }),
  ]);
  return graph.op('Add', [frames, positions]);
}

/** The keys and values that the decoder attends to, made once instead of for each token. */
function outputAudioMemory(
  graph: Graph,
  layers: WhisperLayers,
  config: WhisperConfig,
  hidden: Value,
): void {
  const encoded = layers.norm('encoder.layer_norm', hidden);
  const inHeads = graph.integers(0, 0, config.decoder_attention_heads, -1);
  for (let layer = 0; layer < config.decoder_layers; layer++) {
    for (const kind of ['k', 'v']) {
      const projected = layers.linear(`decoder.layers.${layer}.encoder_attn.${kind}_proj`, encoded);
      const split = graph.op('Reshape', [projected, inHeads]);
      graph.output(`audio_${kind}${layer}`, graph.op('Transpose', [split], { perm: [0, 2, 1, 3] }));
    }
  }
}

/** Each stage's outputs are the next one's inputs, and the last one's are the decoder's. */
export function buildGraph(weights: Weights, modelFolder: string, stage: number): Graph {
  const config = readWhisperConfig(modelFolder);
  const graph = new Graph();
  const layers = new WhisperLayers(graph, weights, evenedLinearLayers());
  const firstLayerOf = (at: number): number =>
    Math.round((at * config.encoder_layers) / ENCODER_STAGES);

  let hidden =
    stage === 0
      ? embedAudio(graph, layers, config)
      : graph.input(`hidden${stage}`, 'float32', [1, 'frames', config.d_model]);
  for (let layer = firstLayerOf(stage); layer < firstLayerOf(stage + 1); layer++) {
    const name = `encoder.layers.${layer}`;
    hidden = layers.attentionBlock(`${name}.self_attn`, hidden, (query, normed) =>
      attention(graph, {
        query,
        key: layers.linear(`${name}.self_attn.k_proj`, normed),
        value: layers.linear(`${name}.self_attn.v_proj`, normed),
        heads: config.encoder_attention_heads,
      }),
    );
    hidden = layers.feedForwardBlock(name, hidden);
  }
  if (stage === ENCODER_STAGES - 1) outputAudioMemory(graph, layers, config, hidden);
  else graph.output(`hidden${stage + 1}`, hidden);
  return graph;
}
