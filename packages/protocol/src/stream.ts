import { z } from 'zod';

import { MAX_PHRASE_CODE_POINTS } from './cards';
import { engineStateSchema } from './health';
import { LANGS, langSchema, spanSchema, tokenSchema, translatedBySchema } from './language';

export const SAMPLE_RATE_HZ = 16000;
export const MAX_FRAME_BYTES = 32000;
export const MAX_AUDIO_AHEAD_MS = 2000;
export const MAX_HINTS = 500;

export const sessionModeSchema = z.enum(['listen', 'f2f']);
export type SessionMode = z.infer<typeof sessionModeSchema>;

export const hintSchema = z.object({
  lang: langSchema,
  text: z.string().max(MAX_PHRASE_CODE_POINTS * 2),
});
export type Hint = z.infer<typeof hintSchema>;

export const startMessageSchema = z.object({
  type: z.literal('start'),
  token: z.string().max(500),
  mode: sessionModeSchema,
  sourceLangs: z.array(langSchema).min(1).max(LANGS.length),
  targetLangs: z.array(langSchema).max(LANGS.length),
  hints: z.array(hintSchema).max(MAX_HINTS).default([]),
});
export type StartMessage = z.infer<typeof startMessageSchema>;

export const clientMessageSchema = z.discriminatedUnion('type', [
  startMessageSchema,
  z.object({ type: z.literal('stop') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const closeReasonSchema = z.enum([
  'stopped',
  'no_balance',
  'idle',
  'busy',
  'restarting',
  'unauthorized',
  'bad_request',
  'engine_down',
]);
export type CloseReason = z.infer<typeof closeReasonSchema>;

const segmentMessageSchema = z.object({
  type: z.literal('segment'),
  id: z.string(),
  tStartMs: z.number(),
  lang: langSchema,
  text: z.string(),
  isFinal: z.boolean(),
  /** On finals only. */
  tokens: z.array(tokenSchema).optional(),
  /** On finals only: the phrase that one tap saves. */
  suggested: spanSchema.optional(),
});
export type SegmentMessage = z.infer<typeof segmentMessageSchema>;

const translationMessageSchema = z.object({
  type: z.literal('translation'),
  id: z.string(),
  lang: langSchema,
  text: z.string(),
  isFinal: z.boolean(),
  by: translatedBySchema,
});
export type TranslationMessage = z.infer<typeof translationMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  segmentMessageSchema,
  /** A partial turned out to be noise, so no final will replace it. */
  z.object({ type: z.literal('retract'), id: z.string() }),
  translationMessageSchema,
  z.object({
    type: z.literal('tick'),
    billedSeconds: z.number(),
    secondsLeft: z.number(),
    /** The length of the audio that has arrived, which shows a link too slow for speech. */
    receivedMs: z.number(),
    /** Lets the app say what the reader will get as soon as that changes. */
    translator: engineStateSchema,
  }),
  z.object({
    type: z.literal('closed'),
    reason: closeReasonSchema,
    message: z.string().optional(),
  }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
