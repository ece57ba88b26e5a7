import type { Hint, Lang } from '@lts/protocol';

/** What an earlier pass over the same utterance read. Only the recogniser knows its tokens. */
export interface Draft {
  lang: Lang;
  tokens: number[];
}

export interface RecognitionJob {
  samples: Int16Array;
  /** How many of the samples come before the speech ends. */
  speechLength: number;
  /** Places in the samples where another language might begin. */
  pauses: number[];
  langs: Lang[];
  /** The language of the line before, which settles a close call. */
  previousLang?: Lang;
  hints: Hint[];
  draft?: Draft;
  /** A partial is made quickly, and gives way to all other work. */
  isPartial: boolean;
  wantsEnglish: boolean;
}

export interface Transcript extends Draft {
  text: string;
  /** The mean log-probability of its tokens. */
  confidence: number;
  /** The model's own estimate, from 0 to 1, that nobody spoke. */
  noSpeech: number;
  /** It went on for longer than anyone could have talked, and was stopped. */
  isRunaway: boolean;
}

/** Whisper reads one language at a time, and would drop or translate the other. */
export interface LanguageChange {
  /** One of the job's `pauses`. */
  changesAt: number;
}

/** One of the ways in which the recogniser would put a line into English. */
export interface EnglishWording {
  text: string;
  logProb: number;
}

export interface Recognition {
  heard: Promise<Transcript | LanguageChange>;
  /** Follows a transcript, and never rejects. Empty if it was not wanted, or the line is English. */
  english: Promise<EnglishWording[]>;
}

export interface Recogniser {
  recognise(job: RecognitionJob, signal: AbortSignal): Recognition;
}
