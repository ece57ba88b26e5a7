import type { Card } from '@/domain/cards/card';
import { localDay } from '@/domain/days';
import { ANKI_HEADER, ankiRow } from '@/domain/deckFile/ankiText';
import { DeckWriter } from '@/domain/deckFile/DeckWriter';
import { CARDS_PER_BATCH, DECK_FILE_ENDING } from '@/domain/deckFile/format';
import type { Services } from '@/domain/ports/services';
import { readCardRecords } from '@/features/sync/services/deckRecords';

/** Told the share of the work that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

type Listed = Pick<Card, 'id' | 'imageUri'>;

async function inBatches(
  index: Listed[],
  onProgress: OnProgress,
  work: (batch: Listed[]) => Promise<void>,
): Promise<void> {
  for (let at = 0; at < index.length; at += CARDS_PER_BATCH) {
    await work(index.slice(at, at + CARDS_PER_BATCH));
    onProgress((at + CARDS_PER_BATCH) / index.length);
  }
}

/** False, with no file made, for an empty deck. */
export async function exportDeck(services: Services, onProgress: OnProgress): Promise<boolean> {
  const { store, images, userFiles, now } = services;
  const index = await store.read(({ cards }) => cards.imageIndex());
  if (index.length === 0) return false;
  const name = `deck-${localDay(now())}.${DECK_FILE_ENDING}`;
  const file = userFiles.create(name, 'application/octet-stream');
  const writer = new DeckWriter(file, now());

  await writer.begin(index.length);
  await inBatches(index, onProgress, async (batch) => {
    const ids = batch.map(({ id }) => id);
    const pictured = batch.flatMap(({ id, imageUri }) => (imageUri ? { id, imageUri } : []));
    const [records, pictures] = await Promise.all([
      store.read((tables) => readCardRecords(tables, ids)),
      images.read(pictured.map(({ imageUri }) => imageUri)),
    ]);
    const pictureOf = new Map(pictured.map(({ id }, at) => [id, pictures[at]]));
    await writer.add(
      records.map((record) => ({ record, image: pictureOf.get(record.card.id) ?? null })),
    );
  });
  await writer.finish();
  await file.handOver();
  return true;
}

/** False, with no file made, for an empty deck. */
export async function exportForAnki(services: Services, onProgress: OnProgress): Promise<boolean> {
  const { store, userFiles, now } = services;
  const index = await store.read(({ cards }) => cards.imageIndex());
  if (index.length === 0) return false;
  const file = userFiles.create(`deck-${localDay(now())}-anki.txt`, 'text/plain');
  const append = (text: string): Promise<void> => file.append(new TextEncoder().encode(text));

  await append(ANKI_HEADER);
  await inBatches(index, onProgress, async (batch) => {
    const found = await store.read(({ cards }) => cards.withIds(batch.map(({ id }) => id)));
    await append(found.map(ankiRow).join(''));
  });
  await file.handOver();
  return true;
}
