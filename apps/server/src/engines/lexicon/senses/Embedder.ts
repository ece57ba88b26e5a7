import { LRUCache } from 'lru-cache';

import type { Meaning } from '../../engines';

const REMEMBERED_WORDS = 8000;

/** The meaning model. It remembers the dictionary's own words, and never what someone said. */
export class Embedder {
  private readonly remembered = new LRUCache<string, Float32Array>({ max: REMEMBERED_WORDS });

  constructor(private readonly meaning: Meaning) {}

  speech(texts: string[]): Promise<Float32Array[]> {
    return this.meaning.embed(texts);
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
