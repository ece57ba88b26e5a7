import crc32 from 'crc-32';
import { z } from 'zod';

import { imageKindOf } from '../cards/imageKind';
import type { IncomingFile } from '../ports/userFiles';
import { cardRecordSchema } from '../sync/cardRecord';
import { DeckFileError, type DeckFileFault } from './deckFileError';
import {
  BATCH_NAME,
  CARDS_PER_BATCH,
  CLOSING_NAME,
  closingSchema,
  DECK_VERSION,
  identitySchema,
  IMAGE_NAME,
  MANIFEST_NAME,
  manifestSchema,
  MAX_CARDS,
  MAX_ENTRY_BYTES,
  MAX_FILE_BYTES,
  type PicturedRecord,
  type Tally,
} from './format';
import { type TarEntry, TarReader } from './tar';

/** Holds the closing entry, even where a tool has padded the archive to tar's usual 10 KB. */
const TAIL_BYTES = 16_384;

const batchSchema = z.array(z.unknown()).max(CARDS_PER_BATCH).pipe(z.array(cardRecordSchema));

function parsed<Value>(schema: z.ZodType<Value>, { bytes }: TarEntry, fault: DeckFileFault): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new DeckFileError(fault);
  }
}

async function peek(file: IncomingFile, offset: number, length: number): Promise<string> {
  return String.fromCharCode(...(await file.read(Math.max(0, offset), length)));
}

export class DeckReader {
  private readonly tally: Tally = { cards: 0, images: 0, checksum: 0 };

  private constructor(
    private readonly tar: TarReader,
    /** As the manifest has it; for showing progress. */
    readonly cardCount: number,
    private entry: TarEntry,
  ) {}

  /** Refuses at once a file whose two ends show what is wrong with it. */
  static async open(file: IncomingFile): Promise<DeckReader> {
    if (file.size > MAX_FILE_BYTES) throw new DeckFileError('oversized');
    const opening = `${MANIFEST_NAME}\0`;
    if (!opening.startsWith(await peek(file, 0, opening.length)))
      throw new DeckFileError('foreign');

    const tar = new TarReader(file, MAX_ENTRY_BYTES);
    const manifest = await tar.next();
    const { version } = parsed(identitySchema, manifest, 'foreign');
    if (version > DECK_VERSION) throw new DeckFileError('newer');
    const { cards } = parsed(manifestSchema, manifest, 'damaged');
    if (cards > MAX_CARDS) throw new DeckFileError('oversized');
    const tail = await peek(file, file.size - TAIL_BYTES, TAIL_BYTES);
    if (!tail.includes(`${CLOSING_NAME}\0`)) throw new DeckFileError('truncated');
    return new DeckReader(tar, cards, await tar.next());
  }

  /** Null once the whole file has been read and found sound. */
  async nextBatch(): Promise<PicturedRecord[] | null> {
    const { tally } = this;
    if (!BATCH_NAME.test(this.entry.name)) return this.checkClosing();
    const records = parsed(batchSchema, this.entry, 'damaged');
    const batch: PicturedRecord[] = records.map((record) => ({ record, image: null }));
    tally.checksum = crc32.buf(this.entry.bytes, tally.checksum);

    for (;;) {
      this.entry = await this.tar.next();
      const place = IMAGE_NAME.exec(this.entry.name)?.[1];
      if (place === undefined) break;
      const owner = batch[Number(place) - tally.cards];
      if (!owner || !imageKindOf(this.entry.bytes)) throw new DeckFileError('damaged');
      owner.image = this.entry.bytes;
      tally.images++;
      tally.checksum = crc32.buf(owner.image, tally.checksum);
    }
    tally.cards += batch.length;
    if (tally.cards > this.cardCount) throw new DeckFileError('damaged');
    return batch;
  }

  private checkClosing(): null {
    const closing = parsed(closingSchema, this.entry, 'damaged');
    const figures = Object.keys(this.tally) as (keyof Tally)[];
    if (figures.some((name) => closing[name] !== this.tally[name]))
      throw new DeckFileError('damaged');
    return null;
  }
}
