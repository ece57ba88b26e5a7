import { LRUCache } from 'lru-cache';

import type { Meaning } from '../../engines';

const REMEMBERED_WORDS = 8000;

/** The meaning model. It remembers the dictionary's own words, and never what someone said. */
export class Embedder {
  private readonly remembered = new LRUCache<string, Float32Array>({ max: REMEMBERED_WORDS });

  private readonly byLine = new WeakMap<object, Map<string, Float32Array>>();

  constructor(private readonly meaning: Meaning) {}

  /** A stretch of a line. It is remembered only for as long as the line itself is held. */
  async speech(text: string, line: object): Promise<Float32Array> {
    const known = this.byLine.get(line) ?? new Map<string, Float32Array>();
    this.byLine.set(line, known);
    if (!known.has(text)) known.set(text, (await this.meaning.embed([text]))[0]!);
    return known.get(text)!;
  }

  async dictionaryWords(texts: string[]): Promise<Float32Array[]> {
    const vectors = new Map(texts.map((text) => [text, this.remembered.get(text)]));
    const missing = [...vectors.keys()].filter((text) => !vectors.get(text));
    (await this.meaning.embed(missing)).forEach((vector, at) => {
      vectors.set(missing[at]!, vector);
      this.remembered.set(missing[at]!, vector);
    });
    return texts.map((text) => vectors.get(text)!);
  }
}
