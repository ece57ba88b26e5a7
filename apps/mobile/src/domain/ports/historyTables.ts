import type { Lang } from '@lts/protocol';

import type { Day } from '../days';
import type { CardEvent, Reset, ReturnEvent, Review } from '../review/history';
import type { Rows } from './rows';

interface EventTable<Event extends CardEvent> extends Rows<Event> {
  /** Oldest first. */
  ofCards(cardIds: string[]): Promise<Event[]>;
}

export type ReviewTable = EventTable<Review>;

export type ResetTable = EventTable<Reset>;

export interface ReturnOfPhrase extends ReturnEvent {
  phrase: string;
  lang: Lang;
}

export interface OftenHeard extends Pick<ReturnOfPhrase, 'cardId' | 'phrase' | 'lang'> {
  count: number;
}

export interface ReturnTable extends EventTable<ReturnEvent> {
  count(): Promise<number>;
  latest(limit: number): Promise<ReturnOfPhrase[]>;
  /** Latest first. */
  onDay(day: Day): Promise<ReturnOfPhrase[]>;
  /** Both ends are included; days without a return are left out. */
  countByDay(first: Day, last: Day): Promise<Record<Day, number>>;
  oftenHeard(first: Day, last: Day, limit: number): Promise<OftenHeard[]>;
  /** Takes the card's gold off every line of the Session. */
  clearGold(heard: Pick<ReturnEvent, 'cardId' | 'sessionId'>): Promise<void>;
  /** Keeps the days, and forgets what was said. */
  blankLinesOf(sessionId: string): Promise<void>;
}
