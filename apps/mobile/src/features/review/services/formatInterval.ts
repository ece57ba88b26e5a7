import { DAY_MS, MINUTE_MS } from '@/domain/days';
import type { Strings } from '@/strings';

const DAYS_PER_MONTH = 30.4;
const DAYS_PER_YEAR = 365;
/** Below this, months would hide the gap between two grades. */
const MOST_DAYS = 100;

export function formatInterval(days: number, { review }: Strings): string {
  if (days < 1) return review.minutes(Math.round((days * DAY_MS) / MINUTE_MS));
  if (days < MOST_DAYS) return review.days(Math.round(days));
  if (days < DAYS_PER_YEAR) return review.months(Number((days / DAYS_PER_MONTH).toFixed(1)));
  return review.years(Number((days / DAYS_PER_YEAR).toFixed(1)));
}
