import type { Hint, Lang, ShareRequest } from '@lts/protocol';

import type { GoldSpan, Segment, Session, SessionSummary, ShareLink } from '../sessions/session';
import type { Rows } from './rows';

export interface SessionTable extends Rows<Session> {
  newest(limit: number): Promise<SessionSummary[]>;
  summary(id: string): Promise<SessionSummary | null>;
  unfinished(): Promise<Session[]>;
}

/** A line's position is its place in its Session, from 0. */
export interface SegmentTable extends Rows<Segment> {
  countIn(sessionId: string): Promise<number>;
  positionOf(sessionId: string, id: string): Promise<number | null>;
  slice(sessionId: string, fromPosition: number, count: number): Promise<Segment[]>;
  lastStartMs(sessionId: string): Promise<number | null>;
  goldOf(ids: string[]): Promise<Map<string, GoldSpan[]>>;
  /** Lines of finished Sessions whose translation never came. */
  untranslated(limit: number): Promise<Segment[]>;
  sharedTextOf(sessionId: string): Promise<ShareRequest['segments']>;
}

export interface ShareLinkTable extends Rows<ShareLink> {
  /** Newest first; of every Session where none is named. */
  list(sessionId?: string): Promise<ShareLink[]>;
}

/** What conversations ask of the deck. */
export interface SessionCardQueries {
  mostReturnedHints(langs: Lang[], limit: number): Promise<Hint[]>;
  newestHints(langs: Lang[], limit: number): Promise<Hint[]>;
  retitleQuotesOf(sessionId: string, title: string, now: number): Promise<void>;
  blankQuotesOf(sessionId: string, now: number): Promise<void>;
}
