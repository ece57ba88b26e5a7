import type { Day } from '../days';

export type CardState = 'new' | 'learning' | 'review' | 'relearning' | 'settled';

/** Again, Hard, Good, Easy. */
export type Grade = 1 | 2 | 3 | 4;

export const GRADES: Grade[] = [1, 2, 3, 4];

export interface Schedule {
  state: CardState;
  due: number;
  stability: number;
  difficulty: number;
  reps: number;
  lapses: number;
  learningSteps: number;
  lastReview: number | null;
  lastReviewDay: Day | null;
  lastGrade: Grade | null;
  settledAt: number | null;
}

export function freshSchedule(now: number): Schedule {
  return {
    state: 'new',
    due: now,
    stability: 0,
    difficulty: 0,
    reps: 0,
    lapses: 0,
    learningSteps: 0,
    lastReview: null,
    lastReviewDay: null,
    lastGrade: null,
    settledAt: null,
  };
}
