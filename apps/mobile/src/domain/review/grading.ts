import { fsrs, State } from 'ts-fsrs';

import { DAY_MS, dayOf, daysBetween, HOUR_MS, MINUTE_MS, type Moment } from '../days';
import type { CardState, Grade, Schedule } from './schedule';

const scheduler = fsrs({ request_retention: 0.9, enable_fuzz: false });

const FSRS_STATES: Record<CardState, State> = {
  new: State.New,
  learning: State.Learning,
  review: State.Review,
  relearning: State.Relearning,
  // Only another device, which had not yet heard of the settling, can have graded such a card.
  settled: State.Review,
};
const CARD_STATES = ['new', 'learning', 'review', 'relearning'] as const;
const AGAIN: Grade = 1;
/** More than any change of the clocks. */
const MIDNIGHT_MARGIN_MS = 2 * HOUR_MS;

export interface Outcome {
  schedule: Schedule;
  elapsedDays: number;
  /** Zero for a learning step, which is counted in minutes. */
  scheduledDays: number;
}

/** Keeps a due time on its day even if the clocks change before then. */
function clearOfMidnight(due: number, utcOffsetMinutes: number): number {
  const timeOfDay = (due + utcOffsetMinutes * MINUTE_MS) % DAY_MS;
  const kept = Math.min(Math.max(timeOfDay, MIDNIGHT_MARGIN_MS), DAY_MS - MIDNIGHT_MARGIN_MS);
  return due - timeOfDay + kept;
}

export function outcomeOf(before: Schedule, grade: Grade, moment: Moment): Outcome {
  const day = dayOf(moment);
  const elapsedDays = Math.max(0, daysBetween(before.lastReviewDay ?? day, day));
  const { card } = scheduler.next(
    {
      state: FSRS_STATES[before.state],
      due: before.due,
      stability: before.stability,
      difficulty: before.difficulty,
      reps: before.reps,
      lapses: before.lapses,
      learning_steps: before.learningSteps,
      elapsed_days: 0,
      scheduled_days: 0,
      // ts-fsrs counts UTC days, so it gets a time that lies the right number of local days back.
      last_review: moment.at - elapsedDays * DAY_MS,
    },
    moment.at,
    grade,
  );
  const due = card.due.getTime();
  return {
    elapsedDays,
    scheduledDays: card.scheduled_days,
    schedule: {
      state: grade === AGAIN ? 'relearning' : CARD_STATES[card.state],
      due: card.scheduled_days > 0 ? clearOfMidnight(due, moment.utcOffsetMinutes) : due,
      stability: card.stability,
      difficulty: card.difficulty,
      reps: card.reps,
      lapses: before.lapses + (grade === AGAIN ? 1 : 0),
      learningSteps: card.learning_steps,
      lastReview: moment.at,
      lastReviewDay: day,
      lastGrade: grade,
      settledAt: null,
    },
  };
}
