import type { Lang, SessionMode, Span, Token, TranslatedBy } from '@lts/protocol';

/** One conversation. Like every time in the app, its times are milliseconds since the epoch. */
export interface Session {
  id: string;
  mode: SessionMode;
  langs: Lang[];
  startedAt: number;
  endedAt: number | null;
  billedSeconds: number;
  title: string;
}

export interface GoldSpan extends Span {
  cardId: string;
}

/** A final line. Partials are never stored. */
export interface Segment {
  id: string;
  sessionId: string;
  /** From the Session's start. */
  tStartMs: number;
  speakerSide: 'a' | 'b' | 'none';
  lang: Lang;
  text: string;
  tokens: Token[];
  suggested: Span;
  translation: string;
  translationLang: Lang | null;
  /** Null until a final translation has come. */
  translationBy: TranslatedBy | null;
  /** Every card heard in the line; where spans overlap, the longest is drawn. */
  gold: GoldSpan[];
  /** Speech may have been missed just before this line. */
  followsGap: boolean;
}
