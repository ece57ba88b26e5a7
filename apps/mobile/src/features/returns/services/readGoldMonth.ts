import { endOfMonth } from 'date-fns/endOfMonth';

import { dateOfDay, type Day, localDay } from '@/domain/days';
import type { ReturnOfPhrase } from '@/domain/ports/historyTables';
import type { Tables } from '@/domain/ports/store';

export interface GoldMonth {
  firstDay: Day;
  counts: Record<Day, number>;
  /** The chosen day if it is gold, else the month's last gold day, if it has one. */
  openDay: Day | null;
  heard: ReturnOfPhrase[];
}

export async function readGoldMonth(
  { returns }: Tables,
  firstDay: Day,
  chosenDay: Day | null,
): Promise<GoldMonth> {
  const lastDay = localDay(endOfMonth(dateOfDay(firstDay)).getTime());
  const counts = await returns.countByDay(firstDay, lastDay);
  const openDay =
    chosenDay && counts[chosenDay] ? chosenDay : (Object.keys(counts).sort().at(-1) ?? null);
  return { firstDay, counts, openDay, heard: openDay ? await returns.onDay(openDay) : [] };
}
