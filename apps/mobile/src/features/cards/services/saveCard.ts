import type { Span } from '@lts/protocol';

import { capturedCard } from '@/domain/cards/capture';
import type { Card } from '@/domain/cards/card';
import type { Services } from '@/domain/ports/services';

import { completeNewCard } from './completeCard';

export interface SavedCard {
  card: Card;
  /** False where the deck already had this phrase, whose card this is. */
  isNew: boolean;
}

/** Commits the card, and only then asks the server for its parts. */
export async function saveCard(
  services: Services,
  segmentId: string,
  span: Span,
): Promise<SavedCard> {
  const saved = await services.store.write(async ({ cards, segments, sessions }) => {
    const segment = await segments.get(segmentId);
    const session = segment && (await sessions.get(segment.sessionId));
    if (!session) throw new Error('The line is no longer stored.');
    const card = capturedCard({
      id: services.newId(),
      now: services.now(),
      nativeLang: services.profile.get().nativeLang,
      session,
      segment,
      span,
    });
    const existing = await cards.withPhrase(card.lang, card.normPhrase);
    if (!existing) await cards.insert(card);
    return { card: existing ?? card, isNew: !existing };
  });
  if (saved.isNew) await completeNewCard(services, saved.card);
  return saved;
}
