/** The cosine of two vectors of unit length: 1 for the same meaning, near 0 for unrelated ones. */
export function similarity(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at]! * b[at]!;
  return sum;
}

/** The direction of the vectors' mean, at unit length. */
export function centre(vectors: Float32Array[]): Float32Array {
  const sum = new Float32Array(vectors[0]!.length);
  for (const vector of vectors) for (let at = 0; at < sum.length; at++) sum[at]! += vector[at]!;
  const length = Math.sqrt(similarity(sum, sum));
  return sum.map((value) => value / length);
}
