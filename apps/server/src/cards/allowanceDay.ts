import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

import { Refusal } from '../refusal';

export interface AllowanceDay {
  /** yyyy-MM-dd */
  date: string;
  endsAtMs: number;
}

const dateOf = (day: Date): string => format(day, 'yyyy-MM-dd');

export function requireTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new Refusal(400, 'bad_request', 'timeZone must be an IANA name, such as Asia/Tokyo.');
  }
}

/**
 * The day that an allowance starting now belongs to. Each calendar date has one allowance, so a
 * caller who names a zone where the last one's date has not ended gets the next date's.
 */
export function nextAllowanceDay(
  nowMs: number,
  timeZone: string,
  lastDate: string | null,
): AllowanceDay {
  let day = new TZDate(nowMs, timeZone);
  while (lastDate && dateOf(day) <= lastDate) day = addDays(day, 1);
  return { date: dateOf(day), endsAtMs: startOfDay(addDays(day, 1)).getTime() };
}
