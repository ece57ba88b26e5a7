import type { Range } from './analysis';

const HEAD_LENGTH = 3;

export function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Finds every one of many texts in a line, at a cost set by the line and not by their number. */
export class SubstringIndex<Value> {
  private readonly values = new Map<string, Value[]>();
  /** The lengths of the longer texts, by how they begin. */
  private readonly lengths = new Map<string, number[]>();

  add(text: string, value: Value): void {
    append(this.values, text, value);
    if (text.length <= HEAD_LENGTH) return;
    const head = text.slice(0, HEAD_LENGTH);
    if (!this.lengths.get(head)?.includes(text.length)) append(this.lengths, head, text.length);
  }

  search(line: string, visit: (value: Value, range: Range) => void): void {
    const lookUp = (from: number, to: number): void => {
      if (to > line.length) return;
      this.values.get(line.slice(from, to))?.forEach((value) => visit(value, { from, to }));
    };
    for (let from = 0; from < line.length; from++) {
      for (let length = 1; length <= HEAD_LENGTH; length++) lookUp(from, from + length);
      const lengths = this.lengths.get(line.slice(from, from + HEAD_LENGTH));
      lengths?.forEach((length) => lookUp(from, from + length));
    }
  }
}
