import { DAY_MS, MINUTE_MS } from '@/domain/days';
import { outcomeOf } from '@/domain/review/grading';
import { freshSchedule, type Grade, type Schedule } from '@/domain/review/schedule';

import { SAMPLE_TIME } from '../../support/samples';

const graded = (before: Schedule, grade: Grade, at: number) =>
  outcomeOf(before, grade, { at, utcOffsetMinutes: 0 });

// The expected numbers are FSRS-6's, from the tests of ts-fsrs and py-fsrs (MIT).
describe('agrees with FSRS-6', () => {
  test.each([
    [1, 0.212, 6.4133, 0, 'relearning'],
    [2, 1.2931, 5.11217071, 0, 'learning'],
    [3, 2.3065, 2.11810397, 0, 'learning'],
    [4, 8.2956, 1, 8, 'review'],
  ] as const)('a first grade of %i', (grade, stability, difficulty, days, state) => {
    const { schedule, scheduledDays } = graded(freshSchedule(SAMPLE_TIME), grade, SAMPLE_TIME);
    expect(schedule).toMatchObject({ stability, difficulty, state, reps: 1 });
    expect(scheduledDays).toBe(days);
  });

  test('intervals, with each review at its due time', () => {
    let schedule = freshSchedule(SAMPLE_TIME);
    const days = ([3, 3, 3, 3, 3, 3, 1, 1, 3, 3, 3, 3, 3] as const).map((grade) => {
      const outcome = graded(schedule, grade, schedule.due);
      schedule = outcome.schedule;
      return outcome.scheduledDays;
    });
    expect(days).toEqual([0, 2, 11, 46, 163, 498, 0, 0, 2, 4, 7, 12, 21]);
  });

  test('memory, with reviews at given times', () => {
    let [schedule, at] = [freshSchedule(SAMPLE_TIME), SAMPLE_TIME];
    [0, 0, 1, 3, 8, 21].forEach((days, index) => {
      at += days * DAY_MS;
      schedule = graded(schedule, index === 0 ? 1 : 3, at).schedule;
    });
    expect(schedule.stability).toBeCloseTo(53.62691, 4);
    expect(schedule.difficulty).toBeCloseTo(6.3574867, 4);
  });
});

test('every Again means relearning and exactly one more lapse', () => {
  for (const earlier of [[], [3], [4], [4, 1]] as Grade[][]) {
    const before = earlier.reduce(
      (schedule, grade) => graded(schedule, grade, schedule.due).schedule,
      freshSchedule(SAMPLE_TIME),
    );
    const { schedule } = graded(before, 1, before.due);
    expect(schedule).toMatchObject({ state: 'relearning', lapses: before.lapses + 1 });
    expect(schedule.due - before.due).toBeLessThanOrEqual(10 * MINUTE_MS);
  }
});

test('a clock set back counts as no time passed', () => {
  const { schedule } = graded(freshSchedule(SAMPLE_TIME), 4, SAMPLE_TIME);
  expect(graded(schedule, 3, SAMPLE_TIME - 30 * DAY_MS).elapsedDays).toBe(0);
});
