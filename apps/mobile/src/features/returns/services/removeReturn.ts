import type { Services } from '@/domain/ports/services';
import type { ReturnEvent } from '@/domain/review/history';
import { replayCard } from '@/features/review/services/cardHistory';

/** Takes back a wrong return, with its count, its due date, any settling and its Session's gold. */
export function removeReturn({ store, now }: Services, mistaken: ReturnEvent): Promise<void> {
  return store.write(async (tables) => {
    await tables.returns.remove(mistaken.id);
    await tables.returns.clearGold(mistaken);
    await replayCard(tables, mistaken.cardId, now());
  });
}
