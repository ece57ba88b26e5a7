import type { Services } from '@/domain/ports/services';

import { cardQueueOf } from './CardQueue';

export async function deleteCard(services: Services, id: string): Promise<void> {
  const imageUri = await services.store.write(async ({ cards }) => {
    const card = await cards.get(id);
    await cards.remove(id);
    return card?.imageUri;
  });
  await cardQueueOf(services).forget(id);
  if (imageUri) await services.images.remove([imageUri]);
}

/**
 * Removes the images that no card names, which a sync or a killed app leaves behind. Images are
 * written only inside the store's turn, so none is caught half saved.
 */
export async function sweepImages({ store, images }: Services): Promise<void> {
  const stored = await images.names();
  if (stored.length === 0) return;
  const index = await store.read(({ cards }) => cards.imageIndex());
  const named = new Set(index.map(({ imageUri }) => imageUri));
  await images.remove(stored.filter((name) => !named.has(name)));
}
