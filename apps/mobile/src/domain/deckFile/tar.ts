import type { IncomingFile } from '../ports/userFiles';
import { DeckFileError } from './deckFileError';

// Plain files in ustar form. The tar libraries want Node's streams, or the whole archive in memory.

const BLOCK = 512;
const NAME = { at: 0, length: 100 };
const SIZE = { at: 124, length: 12 };
const CHECKSUM = { at: 148, length: 8 };
const WINDOW_BYTES = 4 * 2 ** 20;

export interface TarEntry {
  name: string;
  bytes: Uint8Array;
}

const padded = (length: number): number => Math.ceil(length / BLOCK) * BLOCK;
const octal = (value: number, digits: number): string => value.toString(8).padStart(digits, '0');

/** The sum of a header's bytes, with spaces in the checksum's own place. */
function checksumOf(header: Uint8Array): number {
  let sum = 0;
  for (let at = 0; at < BLOCK; at++)
    sum += at >= CHECKSUM.at && at < CHECKSUM.at + CHECKSUM.length ? 0x20 : header[at]!;
  return sum;
}

function writeHeader(header: Uint8Array, { name, bytes }: TarEntry, modifiedAt: number): void {
  const put = (at: number, text: string): void =>
    header.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      at,
    );
  put(NAME.at, name);
  put(100, '0000644\x000000000\x000000000');
  put(SIZE.at, octal(bytes.length, 11));
  put(136, octal(Math.floor(modifiedAt / 1000), 11));
  put(156, '0');
  put(257, 'ustar\x0000');
  put(CHECKSUM.at, `${octal(checksumOf(header), 6)}\0 `);
}

export function packEntries(entries: TarEntry[], modifiedAt: number): Uint8Array<ArrayBuffer> {
  const length = entries.reduce((sum, { bytes }) => sum + BLOCK + padded(bytes.length), 0);
  const packed = new Uint8Array(length);
  let at = 0;
  for (const entry of entries) {
    writeHeader(packed.subarray(at, at + BLOCK), entry, modifiedAt);
    packed.set(entry.bytes, at + BLOCK);
    at += BLOCK + padded(entry.bytes.length);
  }
  return packed;
}

export function archiveEnd(): Uint8Array<ArrayBuffer> {
  return new Uint8Array(2 * BLOCK);
}

function fieldOf(header: Uint8Array, { at, length }: typeof NAME): string {
  return String.fromCharCode(...header.subarray(at, at + length)).split('\0')[0]!;
}

/** Goes through the entries in order, holding a few megabytes of the file at a time. */
export class TarReader {
  private window: Uint8Array = new Uint8Array(0);
  private windowAt = 0;
  private at = 0;

  constructor(
    private readonly file: IncomingFile,
    private readonly maxEntryBytes: number,
  ) {}

  async next(): Promise<TarEntry> {
    const header = await this.take(BLOCK);
    const size = parseInt(fieldOf(header, SIZE), 8);
    const isSound = parseInt(fieldOf(header, CHECKSUM), 8) === checksumOf(header);
    if (!isSound || !(size >= 0 && size <= this.maxEntryBytes)) throw new DeckFileError('damaged');
    return { name: fieldOf(header, NAME), bytes: await this.take(size) };
  }

  private async take(length: number): Promise<Uint8Array> {
    if (this.at + length > this.windowAt + this.window.length) {
      if (this.at + length > this.file.size) throw new DeckFileError('truncated');
      this.window = await this.file.read(this.at, Math.max(length, WINDOW_BYTES));
      this.windowAt = this.at;
    }
    const start = this.at - this.windowAt;
    this.at += padded(length);
    return this.window.slice(start, start + length);
  }
}
