import { z } from 'zod';

import { langSchema, rubySchema, tokenSchema, translatedBySchema } from './language';

export const MAX_PHRASE_CODE_POINTS = 80;
export const MAX_LINE_LENGTH = 2000;

const phraseSchema = z
  .string()
  .max(MAX_LINE_LENGTH)
  .regex(/[\p{L}\p{N}]/u, 'A phrase needs at least one letter or digit.')
  .refine(
    (phrase) => [...phrase.trim()].length <= MAX_PHRASE_CODE_POINTS,
    `A phrase has at most ${MAX_PHRASE_CODE_POINTS} characters.`,
  );

/** A phrase and the line it was heard in. */
export const phraseInLineSchema = z.object({
  phrase: phraseSchema,
  lang: langSchema,
  snippet: z.string().max(MAX_LINE_LENGTH),
  phraseStart: z.number().int().nonnegative().optional(),
});
export type PhraseInLine = z.infer<typeof phraseInLineSchema>;

/** Offsets are in the phrase. */
export const lookupResponseSchema = z.object({
  ruby: z.array(rubySchema),
  gloss: z.string(),
  tokens: z.array(tokenSchema),
});
export type LookupResponse = z.infer<typeof lookupResponseSchema>;

export const translateRequestSchema = phraseInLineSchema.extend({
  /** May be a whole line. */
  phrase: z.string().max(MAX_LINE_LENGTH).regex(/\S/, 'The phrase is blank.'),
  nativeLang: langSchema,
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

/** What the dictionaries say of a phrase, in the reader's language. Empty where they say nothing. */
export const dictionaryNotesSchema = z.object({
  /** The dictionary form, where the phrase is one entry. */
  headword: z.object({ text: z.string(), reading: z.string() }).nullable(),
  /** The sense meant in this line. */
  sense: z.string(),
  otherSenses: z.array(z.string()),
  /** How the phrase is built; `grammar` is in plain words. */
  pieces: z.array(
    z.object({ text: z.string(), reading: z.string(), meaning: z.string(), grammar: z.string() }),
  ),
  /** An idiom's literal sense. */
  literal: z.string(),
  tone: z.array(z.string()),
});
export type DictionaryNotes = z.infer<typeof dictionaryNotesSchema>;

export const translateResponseSchema = z.object({
  text: z.string(),
  by: translatedBySchema,
  /** True where `text` lists the words' meanings and is no translation of the whole. */
  isWordByWord: z.boolean(),
  gloss: z.string(),
  notes: dictionaryNotesSchema,
});
export type TranslateResponse = z.infer<typeof translateResponseSchema>;

export const explainRequestSchema = phraseInLineSchema.extend({
  nativeLang: langSchema,
  requestId: z.string().min(1).max(100),
  /** An IANA name, such as Asia/Tokyo. */
  timeZone: z.string().max(100),
});
export type ExplainRequest = z.infer<typeof explainRequestSchema>;

export const explanationSchema = z.object({
  /** The parts below, joined. */
  text: z.string(),
  usage: z.string(),
  example: z.string(),
  exampleTranslation: z.string(),
});
export type Explanation = z.infer<typeof explanationSchema>;

export const imageRequestSchema = phraseInLineSchema.extend({ cardId: z.string().min(1).max(100) });
export type ImageRequest = z.infer<typeof imageRequestSchema>;

export const speakRequestSchema = phraseInLineSchema.pick({ phrase: true, lang: true });
export type SpeakRequest = z.infer<typeof speakRequestSchema>;
