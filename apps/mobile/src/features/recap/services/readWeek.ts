import { addDays } from 'date-fns/addDays';

import { localDay } from '@/domain/days';
import type { OftenHeard } from '@/domain/ports/historyTables';
import type { Tables } from '@/domain/ports/store';
import type { Activity } from '@/domain/ports/studyQueries';

const PHRASES_SHOWN = 5;

export interface Week extends Activity {
  returnCount: number;
  oftenHeard: OftenHeard[];
}

/** Returns go by their recorded day, so that the recap agrees with the calendar after travel. */
export async function readWeek({ cards, returns }: Tables, start: Date): Promise<Week> {
  const [firstDay, lastDay] = [localDay(start.getTime()), localDay(addDays(start, 6).getTime())];
  const [activity, counts, oftenHeard] = await Promise.all([
    cards.activityBetween(start.getTime(), addDays(start, 7).getTime()),
    returns.countByDay(firstDay, lastDay),
    returns.oftenHeard(firstDay, lastDay, PHRASES_SHOWN),
  ]);
  const returnCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return { ...activity, returnCount, oftenHeard };
}
