import { readFileSync } from 'node:fs';
import { join } from 'node:path';

interface TokenizerFile {
  model: { vocab: [piece: string, score: number][] };
}

/** Pieces that Japanese, English or Chinese text can hold. Other single letters spell out the rest. */
const USEFUL_PIECE = /^▁?(?:.|[ -~\p{sc=Common}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]*)$/u;

/**
 * The model's tokenizer without the pieces of other scripts, which are half of
 * its memory. `keptRows` gives each remaining piece's row in the embedding table.
 */
export function readVocabulary(modelFolder: string): { tokenizer: object; keptRows: number[] } {
  const text = readFileSync(join(modelFolder, 'tokenizer.json'), 'utf8');
  const file = JSON.parse(text) as TokenizerFile;
  const { vocab } = file.model;
  const keptRows = [...vocab.keys()].filter((row) => USEFUL_PIECE.test(vocab[row]![0]));
  const model = { ...file.model, vocab: keptRows.map((row) => vocab[row]) };
  // With no added tokens, "<mask>" in a user's text cannot name a row that is gone.
  return { tokenizer: { ...file, model, added_tokens: [] }, keptRows };
}
