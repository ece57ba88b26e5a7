import { nextMidnight } from '@/domain/days';
import type { ReturnOfPhrase } from '@/domain/ports/historyTables';
import type { Tables } from '@/domain/ports/store';
import type { DeckTotals } from '@/domain/ports/studyQueries';

const LATEST_RETURNS = 3;

export interface Overview extends DeckTotals {
  dueCount: number;
  returnCount: number;
  latest: ReturnOfPhrase[];
}

export async function readOverview({ cards, returns }: Tables, now: number): Promise<Overview> {
  const [totals, dueCount, returnCount, latest] = await Promise.all([
    cards.totals(),
    cards.countDue(nextMidnight(now)),
    returns.count(),
    returns.latest(LATEST_RETURNS),
  ]);
  return { ...totals, dueCount, returnCount, latest };
}
