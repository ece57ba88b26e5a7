import type { Lang } from '@lts/protocol';

import type { Entry } from '../dictionary/entry';
import type { Grammar, GrammarPoint } from './grammar';
import type { Piece, Word } from './word';

/** All that differs from one language to the next. */
export interface Language {
  lang: Lang;
  split(folded: string): Piece[];
  /** The entries that these words may be, taken together. */
  entriesOf(run: Word[], next?: Word): Entry[];
  grammar: Grammar;
  /** Which word a piece of grammar, such as a negative, belongs to. */
  grammarBinds: 'previous' | 'next';
  /** Grammar that shows inside a word: a past tense, a potential form. */
  inflectionOf(word: Word): GrammarPoint | undefined;
  /** Whether a sentence asks something by its word order alone. */
  opensQuestion(words: Word[]): boolean;
  /** The smaller words inside a long one; when forced, inside a short one too. */
  innerWords(word: Word, isForced: boolean): Word[];
}

export type Languages = Record<Lang, Language>;
