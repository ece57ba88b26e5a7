import crc32 from 'crc-32';

import { imageKindOf } from '../cards/imageKind';
import type { OutgoingFile } from '../ports/userFiles';
import {
  CLOSING_NAME,
  DECK_FORMAT,
  DECK_VERSION,
  MANIFEST_NAME,
  type PicturedRecord,
  type Tally,
} from './format';
import { archiveEnd, packEntries, type TarEntry } from './tar';

function jsonEntry(name: string, value: unknown): TarEntry {
  return { name, bytes: new TextEncoder().encode(JSON.stringify(value)) };
}

export class DeckWriter {
  private readonly tally: Tally = { cards: 0, images: 0, checksum: 0 };

  constructor(
    private readonly file: OutgoingFile,
    private readonly now: number,
  ) {}

  begin(cards: number): Promise<void> {
    const exportedAt = new Date(this.now).toISOString();
    const manifest = { format: DECK_FORMAT, version: DECK_VERSION, exportedAt, cards };
    return this.write([jsonEntry(MANIFEST_NAME, manifest)]);
  }

  add(batch: PicturedRecord[]): Promise<void> {
    const { tally } = this;
    const records = jsonEntry(
      `cards/${tally.cards}.json`,
      batch.map(({ record }) => record),
    );
    const images = batch.flatMap(({ image }, index) => {
      const kind = image && imageKindOf(image);
      return kind ? [{ name: `images/${tally.cards + index}.${kind}`, bytes: image }] : [];
    });
    tally.cards += batch.length;
    tally.images += images.length;
    const entries = [records, ...images];
    for (const { bytes } of entries) tally.checksum = crc32.buf(bytes, tally.checksum);
    return this.write(entries);
  }

  async finish(): Promise<void> {
    await this.write([jsonEntry(CLOSING_NAME, this.tally)]);
    await this.file.append(archiveEnd());
  }

  private write(entries: TarEntry[]): Promise<void> {
    return this.file.append(packEntries(entries, this.now));
  }
}
