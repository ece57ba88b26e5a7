import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ensureHubModel } from '../../../src/engines/models/hub';
import { modelStoreOf } from '../../../src/engines/models/modelStore';
import { type FloatTensor, openSafetensors } from '../../../src/engines/onnx/safetensors';
import { readSettings } from '../../../src/settings';
import { encodeGguf } from './gguf';

const SMOL_LM = {
  repo: 'HuggingFaceTB/SmolLM2-135M-Instruct',
  revision: 'main',
  files: { 'tokenizer.json': null, 'tokenizer_config.json': null, 'model.safetensors': null },
};
const LAYERS = 30;
const HEAD_SIZE = 64;
const CONTROL_TOKENS = 17;
const LAYER_TENSORS = {
  attn_norm: 'input_layernorm',
  attn_q: 'self_attn.q_proj',
  attn_k: 'self_attn.k_proj',
  attn_v: 'self_attn.v_proj',
  attn_output: 'self_attn.o_proj',
  ffn_norm: 'post_attention_layernorm',
  ffn_gate: 'mlp.gate_proj',
  ffn_up: 'mlp.up_proj',
  ffn_down: 'mlp.down_proj',
};

/** llama.cpp rotates neighbouring rows of a head, where the weights pair its two halves. */
function interleaveHalves({ shape, data }: FloatTensor): FloatTensor {
  const [rows = 0, width = 0] = shape;
  const result = new Float32Array(data.length);
  for (let row = 0; row < rows; row++) {
    const inHead = row % HEAD_SIZE;
    const from = row - inHead + (inHead >> 1) + ((inHead % 2) * HEAD_SIZE) / 2;
    result.set(data.subarray(from * width, (from + 1) * width), row * width);
  }
  return { shape, data: result };
}

function* tensorsOf(path: string): Generator<[string, FloatTensor]> {
  const weights = openSafetensors(path);
  yield ['token_embd.weight', weights('model.embed_tokens.weight')];
  yield ['output_norm.weight', weights('model.norm.weight')];
  for (let layer = 0; layer < LAYERS; layer++) {
    for (const [name, source] of Object.entries(LAYER_TENSORS)) {
      const tensor = weights(`model.layers.${layer}.${source}.weight`);
      yield [
        `blk.${layer}.${name}.weight`,
        /_[qk]$/.test(name) ? interleaveHalves(tensor) : tensor,
      ];
    }
  }
}

/**
 * Gives the path of SmolLM2 135M as a GGUF file, to stand in for the translator and the explainer.
 * It loads, chats, streams and obeys grammars as they do, but knows little besides English.
 * `specialTokens` take the places of control tokens that its chats do not use.
 */
export async function ensureStandInModel(name = 'stand-in', specialTokens: string[] = []) {
  const folder = await ensureHubModel(SMOL_LM, modelStoreOf(readSettings(process.env)));
  const path = join(folder, `${name}.gguf`);
  if (existsSync(path)) return path;
  const readJson = async (file: string) => JSON.parse(await readFile(join(folder, file), 'utf8'));
  const { vocab, merges } = (await readJson('tokenizer.json')).model;
  const tokens = Object.keys(vocab).sort((a, b) => vocab[a] - vocab[b]);
  tokens.splice(3, specialTokens.length, ...specialTokens);
  const metadata = {
    'general.architecture': 'llama',
    'llama.context_length': 8192,
    'llama.embedding_length': 576,
    'llama.block_count': LAYERS,
    'llama.feed_forward_length': 1536,
    'llama.attention.head_count': 9,
    'llama.attention.head_count_kv': 3,
    'llama.attention.layer_norm_rms_epsilon': { float: 1e-5 },
    'llama.rope.freq_base': { float: 100_000 },
    'tokenizer.ggml.model': 'gpt2',
    'tokenizer.ggml.pre': 'smollm',
    'tokenizer.ggml.tokens': tokens,
    'tokenizer.ggml.token_type': tokens.map((_, id) => (id < CONTROL_TOKENS ? 3 : 1)),
    'tokenizer.ggml.merges': merges as string[],
    'tokenizer.ggml.bos_token_id': 1,
    'tokenizer.ggml.eos_token_id': 2,
    'tokenizer.chat_template': (await readJson('tokenizer_config.json')).chat_template as string,
  };
  const unfinished = `${path}.${process.pid}`;
  await writeFile(unfinished, encodeGguf(metadata, tensorsOf(join(folder, 'model.safetensors'))));
  await rename(unfinished, path);
  return path;
}
