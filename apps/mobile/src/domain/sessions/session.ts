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

export interface SessionSummary extends Session {
  /** Of the cards saved from it. */
  phraseCount: number;
}

export interface ShareLink {
  id: string;
  sessionId: string;
  /** The server that holds the text, which may no longer be the one in Settings. */
  serverAddress: string;
  url: string;
  createdAt: number;
  /** Asked for; the server may not have been told yet. */
  revoked: boolean;
}

/** A new Session is named for this. Its words would be a worse name, since cards quote and sync it. */
export function partOfDay(time: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(time).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
