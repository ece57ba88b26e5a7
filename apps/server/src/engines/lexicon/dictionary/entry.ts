import type { Lang, PartOfSpeech } from '@lts/protocol';

/** What a dictionary says of where and how a sense is used. */
export type Usage =
  | 'polite'
  | 'honorific'
  | 'humble'
  | 'formal'
  | 'casual'
  | 'slang'
  | 'vulgar'
  | 'derogatory'
  | 'humorous'
  | 'childish'
  | 'literary'
  | 'dated'
  | 'rare'
  | 'dialect'
  | 'technical'
  | 'idiom'
  | 'proverb'
  | 'figurative'
  | 'mimetic'
  | 'abbreviation'
  | 'bound'
  | 'kana';

export interface Sense {
  /** English words for it. Those of an English word are its synonyms. */
  glosses: string[];
  pos: PartOfSpeech[];
  usage: Usage[];
  /** English senses only. */
  definition?: string;
  /** How often WordNet's tagged corpus has this sense. */
  uses?: number;
  /** Words for it in each language, where the phrasebook gives them. */
  equivalents?: Record<Lang, string[]>;
  /** From the phrasebook's spoken phrases, not its everyday words. */
  isSetPhrase?: boolean;
  /** Fits a line, with `_` in the phrase's place, when and only when this sense is the likely one. */
  cue?: RegExp;
}

export interface Entry {
  headword: string;
  /** Hiragana, pinyin with tone marks, or empty in English. */
  reading: string;
  /** From 0 (unheard of) to 1 (among the commonest words). */
  commonness: number;
  senses: Sense[];
  /** An idiom's literal sense, in English. */
  literal?: string;
  /** EDICT's conjugation class, or the part-of-speech tag of a Chinese word. */
  wordClass?: string;
  /** The verb that an English noun comes from. */
  verb?: string;
}

/** An entry as a source gives it, with every spelling that finds it. */
export interface SourceEntry extends Entry {
  spellings: string[];
}

const COMMON = 0.5;

export function isCommon(entry: Entry): boolean {
  return entry.commonness >= COMMON;
}

export function isIdiom(entry: Entry): boolean {
  return entry.senses.some(({ usage }) => usage.includes('idiom') || usage.includes('proverb'));
}

export function isFromPhrasebook(entry: Entry): boolean {
  return entry.senses.some((sense) => sense.equivalents);
}
