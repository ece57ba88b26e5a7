import { z } from 'zod';

export const LANGS = ['ja', 'en', 'zh'] as const;
export const langSchema = z.enum(LANGS);
export type Lang = z.infer<typeof langSchema>;

/** UTF-16 offsets, end exclusive. */
export const spanSchema = z.object({
  start: z.number().int().nonnegative(),
  end: z.number().int().nonnegative(),
});
export type Span = z.infer<typeof spanSchema>;

export const partOfSpeechSchema = z.enum([
  'noun',
  'name',
  'pronoun',
  'number',
  'verb',
  'adjective',
  'adverb',
  'determiner',
  'preposition',
  'conjunction',
  'interjection',
  'particle',
  'auxiliary',
  'prefix',
  'suffix',
  'punctuation',
  'other',
]);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

/** A word of a text. Tokens are in order and cover everything but white space. */
export const tokenSchema = spanSchema.extend({
  /** The dictionary form: lower case in English, simplified in Chinese. */
  lemma: z.string(),
  /** As the word stands: hiragana, pinyin with tone marks, or empty in English. */
  reading: z.string(),
  pos: partOfSpeechSchema,
});
export type Token = z.infer<typeof tokenSchema>;

export const rubySchema = spanSchema.extend({ reading: z.string() });
export type Ruby = z.infer<typeof rubySchema>;

/** What made a translation: the translator, the recogniser, or key words from the dictionaries. */
export const translatedBySchema = z.enum(['model', 'speech', 'dictionary']);
export type TranslatedBy = z.infer<typeof translatedBySchema>;
