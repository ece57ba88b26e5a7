type Rank = (number | boolean | undefined)[];

/** JSON that is the same for equal values, whatever the order of their keys. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(value, (_key, inner: unknown) =>
    inner && typeof inner === 'object' && !Array.isArray(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );
}

/**
 * The chosen part of whichever value ranks higher. A tie goes by the parts' content, so that every
 * device chooses alike.
 */
export function higherRanked<Value, Part>(
  a: Value,
  b: Value,
  rankOf: (value: Value) => Rank,
  partOf: (value: Value) => Part,
): Part {
  const rival = rankOf(b);
  const lead = rankOf(a)
    .map((score, place) => Number(score ?? 0) - Number(rival[place] ?? 0))
    .find((difference) => difference !== 0);
  const [first, second] = [partOf(a), partOf(b)];
  const isFirst = lead ? lead > 0 : canonicalJson(first) >= canonicalJson(second);
  return isFirst ? first : second;
}

export function fieldsOf<Value, Key extends keyof Value>(
  ...keys: Key[]
): (value: Value) => Pick<Value, Key> {
  return (value) => Object.fromEntries(keys.map((key) => [key, value[key]])) as Pick<Value, Key>;
}
