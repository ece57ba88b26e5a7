import type { Range } from './analysis';

const HEAD_LENGTH = 3;
const SHORT_LENGTHS = [1, 2, 3];

export function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Finds every one of many texts in a line, at a cost set by the line and not by their number. */
export class SubstringIndex<Value> {
  private readonly values = new Map<string, Value[]>();
  /** The lengths worth trying, by how a text begins. */
  private readonly lengths = new Map<string, number[]>();

  add(text: string, value: Value): void {
    append(this.values, text, value);
    if (text.length <= HEAD_LENGTH) return;
    const head = text.slice(0, HEAD_LENGTH);
    const lengths = this.lengths.get(head) ?? SHORT_LENGTHS;
    if (!lengths.includes(text.length)) this.lengths.set(head, [...lengths, text.length]);
  }

  /** No text is looked for that would start or end at a position that `isSolid`. */
  search(line: string, isSolid: boolean[], visit: (value: Value, range: Range) => void): void {
    for (let from = 0; from < line.length; from++) {
      if (isSolid[from]) continue;
      for (const length of this.lengths.get(line.slice(from, from + HEAD_LENGTH)) ??
        SHORT_LENGTHS) {
        const to = from + length;
        const values = to <= line.length && !isSolid[to] && this.values.get(line.slice(from, to));
        if (!values) continue;
        const range = { from, to };
        for (let at = 0; at < values.length; at++) visit(values[at]!, range);
      }
    }
  }
}
