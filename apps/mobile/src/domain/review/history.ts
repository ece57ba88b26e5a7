import type { Day, Moment } from '../days';
import type { Grade } from './schedule';

export interface CardEvent {
  id: string;
  cardId: string;
  /** Orders a card's events. It is the time of writing, but still rises if the clock is set back. */
  sequence: number;
}

export interface Review extends CardEvent {
  reviewedAt: number;
  utcOffsetMinutes: number;
  grade: Grade;
  elapsedDays: number;
  scheduledDays: number;
}

export interface Reset extends CardEvent {
  at: number;
}

/** The day record: when a studied phrase was heard again, and in which words. */
export interface ReturnEvent extends CardEvent, Moment {
  day: Day;
  sessionId: string;
  segmentId: string;
  /** Empty once the user has blanked it. */
  line: string;
  phraseStart: number;
  phraseEnd: number;
}

/** All that has happened to a card. Each list is a set, in any order. */
export interface History {
  reviews: Review[];
  resets: Reset[];
  returns: ReturnEvent[];
}

export function nextSequence({ reviews, resets, returns }: History, now: number): number {
  return [...reviews, ...resets, ...returns].reduce(
    (next, { sequence }) => Math.max(next, sequence + 1),
    now,
  );
}
