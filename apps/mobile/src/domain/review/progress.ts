import { dayOf, type Moment } from '../days';
import { outcomeOf } from './grading';
import type { CardEvent, History } from './history';
import { freshSchedule, type Grade, type Schedule } from './schedule';

export const RETURNS_TO_SETTLE = 2;
export const STABILITY_DAYS_TO_SETTLE = 60;
const GOOD: Grade = 3;

/** The part of a card that follows from its history. */
export interface Progress extends Schedule {
  returnCount: number;
  lastReturnedAt: number | null;
}

export type SettlingConditions = Record<'hasReturned' | 'isStable' | 'wasRecalled', boolean>;

export function settlingConditions(progress: Progress): SettlingConditions {
  return {
    hasReturned: progress.returnCount >= RETURNS_TO_SETTLE,
    isStable: progress.stability >= STABILITY_DAYS_TO_SETTLE,
    wasRecalled: (progress.lastGrade ?? 0) >= GOOD,
  };
}

export function canReturn({ reps, state }: Pick<Schedule, 'reps' | 'state'>): boolean {
  return reps >= 1 && state !== 'new';
}

function meetsSettling(progress: Progress): boolean {
  return Object.values(settlingConditions(progress)).every(Boolean);
}

function withSchedule({ returnCount, lastReturnedAt }: Progress, schedule: Schedule): Progress {
  return { ...schedule, returnCount, lastReturnedAt };
}

export function afterGrade(before: Progress, grade: Grade, moment: Moment): Progress {
  const graded = withSchedule(before, outcomeOf(before, grade, moment).schedule);
  if (!meetsSettling(graded)) return graded;
  return { ...graded, state: 'settled', settledAt: before.settledAt ?? moment.at };
}

export function afterReset(before: Progress, at: number): Progress {
  return withSchedule(before, freshSchedule(at));
}

/** Only the fields that a return changes. */
export function changesOnReturn(before: Progress, moment: Moment): Partial<Progress> {
  const counted = {
    returnCount: before.returnCount + 1,
    lastReturnedAt: Math.max(before.lastReturnedAt ?? moment.at, moment.at),
  };
  if (before.state === 'settled') return counted;
  if (meetsSettling({ ...before, ...counted })) {
    return { ...counted, state: 'settled', settledAt: moment.at };
  }
  const isDueLater = dayOf({ ...moment, at: before.due }) > dayOf(moment);
  return isDueLater ? { ...counted, due: moment.at } : counted;
}

/** Works a card's progress out afresh. The result is the same on any device, in any time zone. */
export function replay({ createdAt }: { createdAt: number }, history: History): Progress {
  const steps: [CardEvent, (before: Progress) => Progress][] = [];
  for (const review of history.reviews) {
    const moment = { at: review.reviewedAt, utcOffsetMinutes: review.utcOffsetMinutes };
    steps.push([review, (before) => afterGrade(before, review.grade, moment)]);
  }
  for (const reset of history.resets) steps.push([reset, (before) => afterReset(before, reset.at)]);
  for (const heard of history.returns) {
    steps.push([heard, (before) => ({ ...before, ...changesOnReturn(before, heard) })]);
  }
  steps.sort(([a], [b]) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));
  const fresh: Progress = { ...freshSchedule(createdAt), returnCount: 0, lastReturnedAt: null };
  return steps.reduce((before, [, step]) => step(before), fresh);
}
