import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Tokenizer } from '@huggingface/tokenizers';
import type { Lang } from '@lts/protocol';

interface TokenizerFile {
  model: { vocab: Record<string, number> };
  added_tokens: { id: number; content: string }[];
}

/** Marks of captions rather than speech, such as "(laughs)" and "♪", and control characters. */
const NOT_SPOKEN = /[\p{Cc}"#()*+/<=>@[\\\]^_`{|}~「」『』【】（）《》♩♪♫♬♭♮♯]|--/u;
const FOREIGN_LETTER: Record<Lang, RegExp> = {
  en: /(?!\p{Script=Latin})\p{L}/u,
  zh: /(?![a-zA-Z\p{Script=Han}])\p{L}/u,
  ja: /(?![a-zA-Zー\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}])\p{L}/u,
};

/** Byte-level tokenisers write each unprintable byte as a letter from U+0100 on. */
const UNPRINTABLE_BYTES = Array.from({ length: 256 }, (_, byte) => byte).filter(
  (byte) => byte <= 0x20 || (byte >= 0x7f && byte <= 0xa0) || byte === 0xad,
);
const bytesOfPiece = (piece: string): Uint8Array =>
  Uint8Array.from(piece, (letter) => {
    const code = letter.charCodeAt(0);
    return UNPRINTABLE_BYTES[code - 0x100] ?? code;
  });

/** Whisper's tokens: text first, then the end mark and other instructions, then timestamps. */
export class Vocabulary {
  readonly endOfText: number;
  readonly noSpeech: number;
  readonly firstTimestamp: number;
  private readonly tokenizer: Tokenizer;
  private readonly bytes: Uint8Array[] = [];
  private readonly instructions: Map<string, number>;
  private readonly writable: Record<Lang, Int32Array>;

  constructor(file: TokenizerFile) {
    // Without its added tokens, so that no text can pass for an instruction.
    this.tokenizer = new Tokenizer({ ...file, added_tokens: [], post_processor: null }, {});
    this.instructions = new Map(file.added_tokens.map(({ id, content }) => [content, id]));
    this.endOfText = this.instruction('endoftext');
    // These two go by several names, or by none, but always stand here.
    this.noSpeech = this.instruction('notimestamps') - 1;
    this.firstTimestamp = this.instruction('notimestamps') + 1;
    for (const [piece, id] of Object.entries(file.model.vocab)) {
      if (id < this.endOfText) this.bytes[id] = bytesOfPiece(piece);
    }
    const texts = this.bytes.map((bytes) => Buffer.from(bytes).toString());
    const writableIn = (lang: Lang): Int32Array =>
      Int32Array.from(texts.keys()).filter((id) => {
        const text = texts[id]!;
        const isPartOfLetter = text.includes('\uFFFD');
        if (!text || (isPartOfLetter && lang === 'en')) return false;
        return !NOT_SPOKEN.test(text) && !FOREIGN_LETTER[lang].test(text);
      });
    this.writable = { en: writableIn('en'), ja: writableIn('ja'), zh: writableIn('zh') };
  }

  static read(modelFolder: string): Vocabulary {
    const json = readFileSync(join(modelFolder, 'tokenizer.json'), 'utf8');
    return new Vocabulary(JSON.parse(json) as TokenizerFile);
  }

  instruction(name: string): number {
    const id = this.instructions.get(`<|${name}|>`);
    if (id === undefined) throw new Error(`The tokenizer lacks <|${name}|>.`);
    return id;
  }

  /** The text tokens that a line in this language may use. */
  tokensFor(lang: Lang): Int32Array {
    return this.writable[lang];
  }

  tokensOf(text: string): number[] {
    return this.tokenizer.encode(text).ids;
  }

  /** A letter that was left unfinished is dropped. */
  textOf(tokens: number[]): string {
    const bytes = Buffer.concat(tokens.flatMap((token) => this.bytes[token] ?? []));
    return bytes.toString().replaceAll('\uFFFD', '');
  }
}
