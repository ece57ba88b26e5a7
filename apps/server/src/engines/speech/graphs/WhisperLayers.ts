import type { Graph, Value } from '../../onnx/Graph';
import { layerNorm, type linear } from '../../onnx/layers';
import type { FloatTensor, Weights } from '../../onnx/safetensors';

const NORM_EPSILON = 1e-5;

/** The layers that Whisper's encoder and decoder share, by their names in the checkpoint. */
export class WhisperLayers {
  constructor(
    private readonly graph: Graph,
    private readonly weights: Weights,
    private readonly linearLayer: typeof linear,
  ) {}

  tensor(name: string): FloatTensor {
    return this.weights(`model.${name}`);
  }

  constant(name: string): Value {
    const { data, shape } = this.tensor(name);
    return this.graph.constant(data, shape);
  }

  linear(name: string, input: Value): Value {
    return this.linearLayer(this.graph, input, {
      weight: this.tensor(`${name}.weight`),
      bias: name.endsWith('k_proj') ? undefined : this.tensor(`${name}.bias`),
    });
  }

  norm(name: string, input: Value): Value {
    const weights = { weight: this.tensor(`${name}.weight`), bias: this.tensor(`${name}.bias`) };
    return layerNorm(this.graph, input, weights, NORM_EPSILON);
  }

  /** `attend` receives the normalised input, and the query made from it. */
  attentionBlock(
    name: string,
    input: Value,
    attend: (query: Value, normed: Value) => Value,
  ): Value {
    const normed = this.norm(`${name}_layer_norm`, input);
    const attended = attend(this.linear(`${name}.q_proj`, normed), normed);
    return this.graph.op('Add', [input, this.linear(`${name}.out_proj`, attended)]);
  }

  feedForwardBlock(layer: string, input: Value): Value {
    const widened = this.linear(`${layer}.fc1`, this.norm(`${layer}.final_layer_norm`, input));
    const narrowed = this.linear(`${layer}.fc2`, this.graph.op('Gelu', [widened]));
    return this.graph.op('Add', [input, narrowed]);
  }
}
