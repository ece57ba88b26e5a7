import { z } from 'zod';

import type { CardRecord } from '../sync/cardRecord';

export const DECK_FORMAT = 'live-translation-study-deck';
export const DECK_VERSION = 1;
export const DECK_FILE_ENDING = 'ltsdeck';

export const MAX_FILE_BYTES = 4 * 2 ** 30;
export const MAX_CARDS = 100_000;
export const MAX_ENTRY_BYTES = 32 * 2 ** 20;
export const CARDS_PER_BATCH = 200;

// In order: the manifest; each batch of records, followed by its cards' images; the closing entry.
export const MANIFEST_NAME = 'manifest.json';
export const CLOSING_NAME = 'end.json';
export const BATCH_NAME = /^cards\/\d+\.json$/;
/** Numbered by the card's place in the whole file. */
export const IMAGE_NAME = /^images\/(\d+)\.\w+$/;

/** The two fields that every version will keep. */
export const identitySchema = z.object({ format: z.literal(DECK_FORMAT), version: z.int().min(1) });
export const manifestSchema = identitySchema.extend({ cards: z.int().nonnegative() });

/** `checksum` is the CRC-32 of every batch's and image's bytes, in the file's order. */
export const closingSchema = z.object({ cards: z.int(), images: z.int(), checksum: z.int() });
export type Tally = z.infer<typeof closingSchema>;

export interface PicturedRecord {
  record: CardRecord;
  image: Uint8Array | null;
}
