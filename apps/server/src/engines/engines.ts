import type {
  DictionaryNotes,
  EngineState,
  Explanation,
  Hint,
  ImageRequest,
  Lang,
  LookupResponse,
  PhraseInLine,
  Span,
  SpeakRequest,
  Token,
  TranslateRequest,
  TranslateResponse,
} from '@lts/protocol';

import type { EnglishWording } from './speech/recogniser';

/** One interface per job. Routes and streams know engines by these alone. */
export interface Engines {
  listener: Listener;
  lexicon: Lexicon;
  translator: Translator;
  explainer: Explainer;
  illustrator: Illustrator;
  voice: Voice;
}

export interface Engine {
  state(): EngineState;
  close(): Promise<void>;
}

export interface HeardLine {
  id: string;
  tStartMs: number;
  lang: Lang;
  text: string;
}

/** Gives the recogniser's own translations of a line, the likeliest first. It may have none. */
export type ToEnglish = () => Promise<EnglishWording[]>;

export interface ListeningOptions {
  sourceLangs: Lang[];
  hints: Hint[];
  /** Asked for each line: whether to start the recogniser's own English translation at once. */
  wantsEnglish(): boolean;
  onPartial(line: HeardLine): void;
  /** In spoken order. */
  onFinal(line: HeardLine, toEnglish: ToEnglish): void;
  onRetracted(id: string): void;
  /** The recogniser is lost for good; nothing more will be heard. */
  onFailure(): void;
}

export interface Listening {
  push(samples: Int16Array): void;
  /** Ends the audio, and resolves once the last utterance has been reported. */
  finish(): Promise<void>;
  /** Drops all that is held for this stream. */
  release(): void;
}

/** Audio in, lines out. */
export interface Listener extends Engine {
  /** Null when one more stream would slow the others. */
  listen(options: ListeningOptions): Listening | null;
}

export interface Meaning {
  /** One vector of unit length for each text, comparable across languages. */
  embed(texts: string[]): Promise<Float32Array[]>;
}

/** Tokens and dictionaries. */
export interface Lexicon extends Engine, Meaning {
  analyse(text: string, lang: Lang): Promise<{ tokens: Token[]; suggested: Span }>;
  /** A line's key words with their meanings; empty where it has none. */
  keyWords(text: string, lang: Lang, readerLang: Lang): Promise<string>;
  lookUp(request: PhraseInLine): Promise<LookupResponse>;
  /** The best translation and notes that the dictionaries can give. */
  describe(request: TranslateRequest): Promise<TranslateResponse>;
}

export interface TranslationJob {
  text: string;
  lang: Lang;
  targetLang: Lang;
  /** The lines before a live line, or the line around a phrase. */
  context: string[];
  /** The context that the stream's next line will have, for the translator to read while idle. */
  nextContext?: string[];
  /** Live work goes ahead of card work. */
  isLive: boolean;
  signal?: AbortSignal;
  /** Receives all the text written so far. */
  onText?: (text: string) => void;
}

export interface Translator extends Engine {
  translate(job: TranslationJob): Promise<string>;
}

export interface Explainer extends Engine {
  explain(request: TranslateRequest, notes: DictionaryNotes): Promise<Omit<Explanation, 'text'>>;
}

export interface Illustrator extends Engine {
  draw(request: ImageRequest): Promise<{ bytes: Uint8Array; contentType: string }>;
}

export interface Voice extends Engine {
  /** A PCM16 WAV file. */
  speak(request: SpeakRequest): Promise<Uint8Array>;
}
