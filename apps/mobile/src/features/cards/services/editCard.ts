import { type CardEdits, editedCard } from '@/domain/cards/edits';
import { PhraseError } from '@/domain/cards/phrase';
import type { Services } from '@/domain/ports/services';

import { cardQueueOf } from './CardQueue';
import { askForMissingParts, completeNewCard } from './completeCard';

/** `edits` holds only the fields that the user changed. */
export async function editCard(
  services: Services,
  id: string,
  edits: Partial<CardEdits>,
): Promise<void> {
  const { before, after } = await services.store.write(async ({ cards }) => {
    const stored = await cards.get(id);
    if (!stored) throw new Error('The card is no longer stored.');
    const card = editedCard(stored, edits, services.now());
    const twin = await cards.withPhrase(card.lang, card.normPhrase);
    if (twin && twin.id !== id) throw new PhraseError('duplicate');
    await cards.update(id, card);
    return { before: stored, after: card };
  });
  if (before.phrase === after.phrase) return askForMissingParts(services, after);
  await cardQueueOf(services).forget(id);
  await completeNewCard(services, after);
  if (before.imageUri) await services.images.remove([before.imageUri]);
}
