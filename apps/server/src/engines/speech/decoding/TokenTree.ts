import { type InferenceSession, Tensor } from 'onnxruntime-node';

/** Tensors by name, going into or out of a graph. */
export type Tensors = InferenceSession.ReturnType;

const HIDDEN = -1e9;
const FIRST_CAPACITY = 64;
const MAX_UNNEEDED_SLOTS = 16;

/** A token, in the context of those before it. */
export class TokenNode {
  readonly position: number;
  /** Of each possible next token, once the decoder has seen this one. */
  logProbs?: Float32Array;
  private readonly children = new Map<number, TokenNode>();

  constructor(
    readonly token: number,
    readonly parent?: TokenNode,
    /** The frames of audio that it hears, end exclusive. */
    readonly frames: [number, number] = parent?.frames ?? [0, Infinity],
  ) {
    this.position = parent ? parent.position + 1 : 0;
  }

  /** The node that these tokens lead to. */
  follow(...tokens: number[]): TokenNode {
    return tokens.reduce<TokenNode>((node, token) => {
      if (!node.children.has(token)) node.children.set(token, new TokenNode(token, node));
      return node.children.get(token)!;
    }, this);
  }

  /** From the root down to this node. */
  path(): TokenNode[] {
    return [...(this.parent?.path() ?? []), this];
  }
}

/**
 * The decoder's memory for one piece of audio. All readings of it (in each language, each branch
 * of a search, its translation) share their common beginnings, and no token is computed twice.
 */
export class TokenTree {
  /** Each judged token's keys and values, by layer. */
  private readonly memories = new Map<TokenNode, [name: string, values: Float32Array][]>();
  /** Where some of those stand in `past`, which the decoder is given. */
  private readonly slots = new Map<TokenNode, number>();
  private readonly past = new Map<string, Float32Array>();
  private readonly frameCount: number;
  private readonly width: number;

  constructor(
    private readonly audio: Tensors,
    private readonly runDecoder: (inputs: Tensors) => Promise<Tensors>,
  ) {
    const [, heads, frames, headWidth] = audio.audio_k0!.dims as [1, number, number, number];
    this.frameCount = frames;
    this.width = heads * headWidth;
    for (const name of Object.keys(audio)) {
      this.past.set(name.replace('audio_', ''), new Float32Array(FIRST_CAPACITY * this.width));
    }
  }

  /** Fills in `logProbs` for these nodes and all before them, in one run at most. */
  async evaluate(leaves: TokenNode[]): Promise<void> {
    const nodes = [...new Set(leaves.flatMap((leaf) => leaf.path()))];
    const fresh = nodes.filter((node) => !node.logProbs);
    if (fresh.length === 0) return;
    this.arrangePast(nodes.filter((node) => node.logProbs));
    const outputs = await this.runDecoder(this.inputsFor(fresh));

    fresh.forEach((node, row) => {
      const rowOf = (name: string): Float32Array => {
        const values = outputs[name]!.data as Float32Array;
        const size = values.length / fresh.length;
        return values.subarray(row * size, (row + 1) * size);
      };
      node.logProbs = rowOf('log_probs');
      this.memories.set(
        node,
        Array.from(this.past.keys(), (name) => [name, rowOf(`new_${name}`)]),
      );
    });
  }

  private inputsFor(fresh: TokenNode[]): Tensors {
    const { width, frameCount } = this;
    const used = this.slots.size;
    const rows = fresh.length;
    const slots = used + rows;
    const tokenMask = new Float32Array(rows * slots).fill(HIDDEN);
    const audioMask = new Float32Array(rows * frameCount).fill(HIDDEN);
    fresh.forEach((node, row) => {
      for (const seen of node.path()) {
        tokenMask[row * slots + (this.slots.get(seen) ?? used + fresh.indexOf(seen))] = 0;
      }
      audioMask.subarray(row * frameCount, (row + 1) * frameCount).fill(0, ...node.frames);
    });
    const column = (field: 'token' | 'position'): Tensor =>
      new Tensor(
        Int32Array.from(fresh, (node) => node[field]),
        [1, rows],
      );
    const past = [...this.past].map(([name, values]): [string, Tensor] => [
      `past_${name}`,
      new Tensor(values.subarray(0, used * width), [1, used, width]),
    ]);
    return {
      ...this.audio,
      ...Object.fromEntries(past),
      tokens: column('token'),
      positions: column('position'),
      token_mask: new Tensor(tokenMask, [1, 1, rows, slots]),
      audio_mask: new Tensor(audioMask, [1, 1, rows, frameCount]),
    };
  }

  /** A run copies all of the past, so branches that were given up are cleared out of it. */
  private arrangePast(needed: TokenNode[]): void {
    if (this.slots.size > needed.length + MAX_UNNEEDED_SLOTS) this.slots.clear();
    for (const node of needed.filter((each) => !this.slots.has(each))) {
      const offset = this.slots.size * this.width;
      this.slots.set(node, this.slots.size);
      for (const [name, values] of this.memories.get(node)!) {
        let kept = this.past.get(name)!;
        if (offset === kept.length) {
          const larger = new Float32Array(2 * offset);
          larger.set(kept);
          this.past.set(name, (kept = larger));
        }
        kept.set(values, offset);
      }
    }
  }
}
