import type { DictionaryNotes, Explanation, Lang, Ruby, Token, TranslatedBy } from '@lts/protocol';

import type { Schedule } from '../review/schedule';

/** Copied from the line at saving, so that it outlives the Session. */
export interface SourceMoment {
  sourceSessionId: string | null;
  sourceSegmentId: string | null;
  sourceSnippet: string;
  sourcePhraseStart: number;
  sourcePhraseEnd: number;
  sourceTranslation: string;
  sourceTranslationBy: TranslatedBy | null;
  sourceTitle: string;
  sourceSpokenAt: number;
}

export type TypedField = 'phrase' | 'reading' | 'translation' | 'note';

export interface Card extends SourceMoment, Schedule {
  id: string;
  phrase: string;
  normPhrase: string;
  lang: Lang;
  /** Offsets here and in `ruby` are in the phrase. */
  tokens: Token[];
  ruby: Ruby[];
  reading: string | null;
  translation: string;
  /** Null where the user typed the translation, or none has come yet. */
  translationBy: TranslatedBy | null;
  isWordByWord: boolean;
  gloss: string | null;
  notes: DictionaryNotes | null;
  explanation: Explanation | null;
  /** Relative, since a phone moves an app's folder when it updates the app. */
  imageUri: string | null;
  note: string | null;
  /** When the user last typed each field. Nothing from the server overwrites such a field. */
  typedAt: Partial<Record<TypedField, number>>;
  returnCount: number;
  lastReturnedAt: number | null;
  createdAt: number;
  updatedAt: number;
}
