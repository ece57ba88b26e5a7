import {
  dictionaryNotesSchema,
  explanationSchema,
  langSchema,
  rubySchema,
  tokenSchema,
  translatedBySchema,
} from '@lts/protocol';
import { z } from 'zod';

import type { Card } from '../cards/card';
import { faultOfPhrase } from '../cards/phrase';
import type { Reset, ReturnEvent, Review } from '../review/history';
import { normalise } from '../text/normalise';

/** Without its image, which is a file of one device. */
export type RecordedCard = Omit<Card, 'imageUri'>;

/** One card with all that has happened to it: the unit of sync, export and import. */
export interface CardRecord {
  card: RecordedCard;
  /** Its other ids, from the devices that saved the same phrase. */
  aliases: string[];
  reviews: Omit<Review, 'cardId'>[];
  resets: Omit<Reset, 'cardId'>[];
  returns: Omit<ReturnEvent, 'cardId'>[];
  /** Grades that were undone and returns that were withdrawn. */
  removedEventIds: string[];
}

const MAX_TEXT_LENGTH = 20_000;
const LATEST_TIME = Date.UTC(9000, 0);

export const recordIdSchema = z.string().regex(/^[\w-]{1,200}$/);
const id = recordIdSchema;
const text = z.string().max(MAX_TEXT_LENGTH);
const time = z.number().min(0).max(LATEST_TIME);
const count = z.int().nonnegative();
const day = z.iso.date();
const grade = z.literal([1, 2, 3, 4]);
const utcOffsetMinutes = z.number().min(-1440).max(1440);
const event = z.object({ id, sequence: time });

const cardSchema = z
  .object({
    id,
    phrase: text.refine((phrase) => !faultOfPhrase(phrase)),
    normPhrase: text,
    lang: langSchema,
    tokens: z.array(tokenSchema),
    ruby: z.array(rubySchema),
    reading: text.nullable(),
    translation: text,
    translationBy: translatedBySchema.nullable(),
    isWordByWord: z.boolean(),
    gloss: text.nullable(),
    notes: dictionaryNotesSchema.nullable(),
    explanation: explanationSchema.nullable(),
    note: text.nullable(),
    typedAt: z.partialRecord(z.enum(['phrase', 'reading', 'translation', 'note']), time),
    sourceSessionId: id.nullable(),
    sourceSegmentId: id.nullable(),
    sourceSnippet: text,
    sourcePhraseStart: count,
    sourcePhraseEnd: count,
    sourceTranslation: text,
    sourceTranslationBy: translatedBySchema.nullable(),
    sourceTitle: text,
    sourceSpokenAt: time,
    state: z.enum(['new', 'learning', 'review', 'relearning', 'settled']),
    due: time,
    stability: z.number().nonnegative(),
    difficulty: z.number().min(0).max(10),
    reps: count,
    lapses: count,
    learningSteps: count,
    lastReview: time.nullable(),
    lastReviewDay: day.nullable(),
    lastGrade: grade.nullable(),
    settledAt: time.nullable(),
    returnCount: count,
    lastReturnedAt: time.nullable(),
    createdAt: time,
    updatedAt: time,
  })
  // ts-fsrs throws on any other memory state, which would block the review queue.
  .refine(({ stability, difficulty }) =>
    difficulty === 0 ? stability === 0 : difficulty >= 1 && stability >= 0.001,
  )
  .overwrite((card) => ({ ...card, normPhrase: normalise(card.phrase) }));

export const cardRecordSchema: z.ZodType<CardRecord> = z.object({
  card: cardSchema,
  aliases: z.array(id),
  reviews: z.array(
    event.extend({
      reviewedAt: time,
      utcOffsetMinutes,
      grade,
      elapsedDays: z.number().nonnegative(),
      scheduledDays: z.number().nonnegative(),
    }),
  ),
  resets: z.array(event.extend({ at: time })),
  returns: z.array(
    event.extend({
      at: time,
      utcOffsetMinutes,
      day,
      sessionId: id,
      segmentId: id,
      line: text,
      phraseStart: count,
      phraseEnd: count,
    }),
  ),
  removedEventIds: z.array(id),
});

export function idsOf({ card, aliases }: CardRecord): string[] {
  return [card.id, ...aliases];
}

/** The same record, under the one of its ids that a device uses. */
export function underId(record: CardRecord, ownId: string): CardRecord {
  const aliases = idsOf(record).filter((other) => other !== ownId);
  return { ...record, card: { ...record.card, id: ownId }, aliases };
}

export function phraseKeyOf({ card }: CardRecord): string {
  return `${card.lang}:${card.normPhrase}`;
}
