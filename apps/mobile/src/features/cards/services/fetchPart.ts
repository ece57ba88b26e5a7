import { translationOfLine } from '@/domain/cards/capture';
import type { Card } from '@/domain/cards/card';
import { imageKindOf } from '@/domain/cards/imageKind';
import { type CardPart, fromLookup, fromTranslation, phraseInLine } from '@/domain/cards/parts';
import { type Backend, BackendError } from '@/domain/ports/backend';
import type { Services } from '@/domain/ports/services';

interface Asking {
  services: Services;
  backend: Backend;
  card: Card;
  requestId: string;
}

/** Is given the card as it stands when the answer comes, which the user may have edited since. */
type Filling = (card: Card) => Partial<Card> | Promise<Partial<Card>>;

const ASKERS: Record<CardPart, (asking: Asking) => Promise<Filling>> = {
  async reading({ backend, card }) {
    const answer = await backend.lookUp(phraseInLine(card));
    return (current) => fromLookup(current, answer);
  },

  async meaning({ services, backend, card }) {
    const { nativeLang } = services.profile.get();
    const answer = await backend.translate({ ...phraseInLine(card), nativeLang });
    return (current) => fromTranslation(current, answer);
  },

  async line({ services, backend, card }) {
    const { lang, sourceSnippet: line, sourceSegmentId } = card;
    if (!line) return () => ({});
    const { nativeLang } = services.profile.get();
    // A line is often saved from a moment before its own translation arrives.
    const segment = await services.store.read(({ segments }) =>
      segments.get(sourceSegmentId ?? ''),
    );
    let changes = segment && translationOfLine(segment, nativeLang);
    if (!changes?.sourceTranslationBy || changes.sourceTranslationBy === 'dictionary') {
      const { text, by } = await backend.translate({
        phrase: line,
        lang,
        snippet: line,
        nativeLang,
      });
      changes = { sourceTranslation: text, sourceTranslationBy: by };
    }
    return (current) => (current.sourceSnippet === line ? changes : {});
  },

  async image({ services, backend, card }) {
    if (card.imageUri) return () => ({});
    const { bytes } = await backend.image({ ...phraseInLine(card), cardId: card.id });
    const kind = imageKindOf(bytes);
    if (!kind) throw new BackendError(502, 'not_our_server');
    return async (current) => {
      if (current.imageUri) return {};
      const name = `${services.newId()}.${kind}`;
      await services.images.write([{ name, bytes }]);
      return { imageUri: name };
    };
  },

  async explanation({ services, backend, card, requestId }) {
    if (card.explanation) return () => ({});
    const explanation = await backend.explain({
      ...phraseInLine(card),
      nativeLang: services.profile.get().nativeLang,
      requestId,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    return () => ({ explanation });
  },
};

/** Asks for one part and stores it, unless the card was deleted or its phrase corrected meanwhile. */
export async function fetchPart(
  services: Services,
  backend: Backend,
  request: { id: string; cardId: string; part: CardPart },
): Promise<void> {
  const card = await services.store.read(({ cards }) => cards.get(request.cardId));
  if (!card) return;
  const fill = await ASKERS[request.part]({ services, backend, card, requestId: request.id });
  await services.store.write(async ({ cards }) => {
    const current = await cards.get(card.id);
    if (current?.phrase !== card.phrase) return;
    const changes = await fill(current);
    if (Object.keys(changes).length > 0)
      await cards.update(card.id, { ...changes, updatedAt: services.now() });
  });
}
