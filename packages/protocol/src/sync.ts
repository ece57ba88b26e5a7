import { z } from 'zod';

import { boundedList } from './boundedList';

export const MAX_SYNC_RECORDS = 500;
export const MAX_SYNC_RECORD_BYTES = 2 * 1024 * 1024;
/** A page of records, sent or received, ends with the one that reaches this size. */
export const SYNC_PAGE_BYTES = 1024 * 1024;

const syncRecordSchema = z.object({
  id: z.string().regex(/^[\w-]{1,200}$/),
  /** Ciphertext in base64. */
  body: z.string().max(MAX_SYNC_RECORD_BYTES),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

const cursorSchema = z.number().int().nonnegative();

export const syncRequestSchema = z.object({
  /** From the last answer; 0 at first. */
  cursor: cursorSchema.default(0),
  changes: boundedList(
    syncRecordSchema.refine(({ body }) => /^[A-Za-z0-9+/=]*$/.test(body), 'A body is base64.'),
    0,
    MAX_SYNC_RECORDS,
  ).default([]),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncResponseSchema = z.object({
  cursor: cursorSchema,
  /** False when the sender had records still to see: it merges those, then sends again. */
  isStored: z.boolean(),
  changes: z.array(syncRecordSchema),
  hasMore: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** How many of the records, given by their sizes, make the first page. */
export function firstPageLength(sizes: number[]): number {
  let bytes = 0;
  const last = sizes.findIndex((size) => (bytes += size) >= SYNC_PAGE_BYTES);
  return Math.min(last < 0 ? sizes.length : last + 1, MAX_SYNC_RECORDS);
}
