import type { Services } from '@/domain/ports/services';
import { nextSequence } from '@/domain/review/history';
import { freshSchedule } from '@/domain/review/schedule';

import { readHistory } from './cardHistory';

/** Makes the card new again. Its content and its gold history stay. */
export function resetProgress({ store, now, newId }: Services, cardId: string): Promise<void> {
  return store.write(async (tables) => {
    const at = now();
    const sequence = nextSequence(await readHistory(tables, cardId), at);
    await tables.resets.insert({ id: newId(), cardId, sequence, at });
    await tables.cards.update(cardId, { ...freshSchedule(at), updatedAt: at });
  });
}
