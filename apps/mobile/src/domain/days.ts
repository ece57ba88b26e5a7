import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A date on the learner's own calendar, as 2027-01-31. Days sort as text. */
export type Day = string;

/** A time with the clock that it was read from, so that its day stays the same after travel. */
export interface Moment {
  at: number;
  /** 540 in Tokyo. */
  utcOffsetMinutes: number;
}

export function momentAt(at: number): Moment {
  return { at, utcOffsetMinutes: 0 - new Date(at).getTimezoneOffset() };
}

function clockText({ at, utcOffsetMinutes }: Moment): string {
  return new Date(at + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
}

export function dayOf(moment: Moment): Day {
  return clockText(moment).slice(0, 10);
}

/** The day that a time falls on where the device is now. */
export function localDay(at: number): Day {
  return dayOf(momentAt(at));
}

export function nextMidnight(now: number): number {
  return startOfDay(addDays(now, 1)).getTime();
}

export function daysBetween(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

/** The day's first local moment, for date-fns to format or count from. */
export function dateOfDay(day: Day): Date {
  return parseISO(day);
}

/** A date that shows, here and now, what the clock showed at that moment. */
export function clockOf(moment: Moment): Date {
  return parseISO(clockText(moment));
}
