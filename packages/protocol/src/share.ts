import { z } from 'zod';

import { boundedList } from './boundedList';
import { MAX_LINE_LENGTH } from './cards';
import { translatedBySchema } from './language';

export const MAX_SHARED_SEGMENTS = 10000;

/** Strict, so that nothing but text can ride along. */
export const shareRequestSchema = z.strictObject({
  segments: boundedList(
    z.strictObject({
      text: z.string().max(MAX_LINE_LENGTH),
      translation: z.string().max(MAX_LINE_LENGTH * 2),
      by: translatedBySchema.optional(),
    }),
    1,
    MAX_SHARED_SEGMENTS,
  ),
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

export const shareResponseSchema = z.object({ id: z.string(), url: z.string() });
export type ShareResponse = z.infer<typeof shareResponseSchema>;
