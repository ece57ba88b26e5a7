import type { TokenNode } from '../../src/engines/speech/decoding/TokenTree';

/** A decoder that gives the listed log-probabilities after a run of tokens, and -20 to the rest. */
export function decoderOf(size: number, next: (tokens: number[]) => Record<number, number>) {
  const decoder = {
    runs: 0,
    async evaluate(leaves: TokenNode[]) {
      const fresh = leaves.flatMap((leaf) => leaf.path()).filter((node) => !node.logProbs);
      if (fresh.length > 0) decoder.runs += 1;
      for (const node of fresh) {
        const tokens = node.path().map(({ token }) => token);
        node.logProbs = Object.assign(new Float32Array(size).fill(-20), next(tokens.slice(1)));
      }
    },
  };
  return decoder;
}
