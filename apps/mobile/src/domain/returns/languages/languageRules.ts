import type { Analysis, Range, Word } from '../analysis';

export interface RespelledText {
  text: string;
  /** The positions in this text that have none in the line, such as inside a kanji's reading. */
  isSolid: boolean[];
  /** Where a range of this text lies in the line. */
  place(range: Range): Range;
}

/** Another way of writing a text, in which two spellings of one phrase come out alike. */
export interface Respelling {
  /** Respelled phrases shorter than this sound like too many others to be looked for. */
  shortest: number;
  of(text: Analysis): RespelledText;
  isSamePhrase(phrase: Analysis, line: Analysis, range: Range): boolean;
}

/** How a language's phrases change with tense and number. */
export interface Inflection {
  /** The phrase's words, without the endings that any other may replace. */
  core(words: Word[]): Word[];
  /** Whether these words of a phrase or a line have no other forms, as they are used there. */
  isFixed(text: Analysis, words: Word[]): boolean;
  /** Any two forms of one word have a key in common. */
  keys(word: Word): string[];
  /** Whether the words heard are the core in some form. Both lists are of one length. */
  isForm(core: Word[], heard: Word[], line: Analysis): boolean;
  /** Whether a form that fits the core is still at odds with how this phrase was used. */
  isOtherUse?(phrase: Analysis, heard: Word[], line: Analysis): boolean;
  /** The last word of the ending that follows the word at `index`; `index` itself if none does. */
  lastOfEnding(line: Analysis, index: number): number;
}

export interface LanguageRules {
  /** Whether `part` of a longer word still stands for itself, as 会議 does in 会議室. */
  standsInside?(word: Word, part: Range): boolean;
  /** Whether the range ends inside a word that the tokenizer did not know, and so took apart. */
  cutsUnlistedWord?(line: Analysis, range: Range, phrase: Analysis): boolean;
  /** Whether the same letters are plainly something else here. */
  isOtherWord(phrase: Analysis, line: Analysis, range: Range): boolean;
  /** Up to this many letters on one side of a comma belong to another clause. */
  longestFragment: number;
  respelling?: Respelling;
  inflection?: Inflection;
}
