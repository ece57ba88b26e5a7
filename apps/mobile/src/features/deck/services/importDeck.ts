import { imageKindOf } from '@/domain/cards/imageKind';
import { DeckFileError } from '@/domain/deckFile/deckFileError';
import { DeckReader } from '@/domain/deckFile/DeckReader';
import type { PicturedRecord } from '@/domain/deckFile/format';
import type { Services } from '@/domain/ports/services';
import type { Tables } from '@/domain/ports/store';
import type { IncomingFile } from '@/domain/ports/userFiles';
import { type Imported, importCardRecords } from '@/features/sync/services/deckRecords';

import { awaitedLater } from './awaitedLater';
import type { OnProgress } from './exportDeck';

export type ImportCounts = Pick<Imported, 'added' | 'changed'>;

/** A card keeps the image it has, and takes none that shows a phrase since corrected. */
async function imagesToAdd(
  { cards }: Tables,
  batch: PicturedRecord[],
  { cardIdOf }: Imported,
  newId: Services['newId'],
): Promise<{ id: string; name: string; bytes: Uint8Array }[]> {
  const pictured = new Map(
    batch.flatMap(({ record: { card }, image }) =>
      image ? [[cardIdOf(card.id), { phrase: card.phrase, bytes: image }]] : [],
    ),
  );
  return (await cards.lackingImage([...pictured.keys()])).flatMap(({ id, phrase }) => {
    const { bytes, phrase: drawn } = pictured.get(id)!;
    return drawn === phrase ? [{ id, name: `${newId()}.${imageKindOf(bytes)}`, bytes }] : [];
  });
}

/** All or nothing: a fault found at the file's very end undoes every batch before it. */
export async function importDeck(
  { store, images, newId }: Services,
  file: IncomingFile,
  onProgress: OnProgress,
): Promise<ImportCounts> {
  const reader = await DeckReader.open(file);
  const written: string[] = [];
  const counts = { added: 0, changed: 0 };
  let cardsRead = 0;
  let imagesWritten = Promise.resolve();

  async function importBatch(tables: Tables, batch: PicturedRecord[]): Promise<void> {
    const records = batch.map(({ record }) => record);
    const imported = await importCardRecords(tables, records);
    const added = await imagesToAdd(tables, batch, imported, newId);
    written.push(...added.map(({ name }) => name));
    await imagesWritten;
    imagesWritten = awaitedLater(images.write(added));
    await tables.cards.nameImages(added.map(({ id, name }) => ({ id, name })));
    counts.added += imported.added;
    counts.changed += imported.changed;
    cardsRead += batch.length;
    onProgress(cardsRead / reader.cardCount);
  }

  try {
    await store.write(async (tables) => {
      // While one batch's rows go in, the next batch is read and the last one's images are written.
      let next = reader.nextBatch();
      for (let batch; (batch = await next);) {
        next = awaitedLater(reader.nextBatch());
        await importBatch(tables, batch);
      }
      await imagesWritten;
    });
  } catch (error) {
    await imagesWritten.catch(() => undefined);
    await images.remove(written);
    // Records that are sound one by one can still clash, as where two cards claim one review.
    throw /constraint failed/.test(String(error)) ? new DeckFileError('damaged') : error;
  }
  return counts;
}
