import type { Card } from '../cards/card';
import type { Wording } from '../returns/wording';

export interface DeckTotals {
  cardCount: number;
  settledCount: number;
}

export interface Activity {
  listenedSeconds: number;
  savedCount: number;
  settledCount: number;
}

export interface Candidate extends Pick<Card, 'id' | 'reps' | 'state' | 'sourceSessionId'> {
  /** Its return in the Session asked about, if it has one. */
  returnId: string | null;
}

/** What Review, Home, the recap and the matcher ask of the cards. */
export interface StudyQueries {
  countDue(before: number): Promise<number>;
  /** Most returned first, then longest due. A card waits for its step unless no other is left. */
  nextDueId(now: number, before: number): Promise<string | null>;
  totals(): Promise<DeckTotals>;
  activityBetween(start: number, end: number): Promise<Activity>;
  candidates(cardIds: string[], sessionId: string): Promise<Candidate[]>;
  /** The cards that were added or reworded after `revision`, in that order. */
  wordingsAfter(revision: number, limit: number): Promise<(Wording & { revision: number })[]>;
}
