import fc from 'fast-check';

import { DeckFileError } from '@/domain/deckFile/deckFileError';
import { DeckWriter } from '@/domain/deckFile/DeckWriter';
import { CARDS_PER_BATCH, DECK_FORMAT, MAX_FILE_BYTES } from '@/domain/deckFile/format';
import { packEntries } from '@/domain/deckFile/tar';
import type { CardRecord } from '@/domain/sync/cardRecord';
import { deleteCard } from '@/features/cards/services/deleteCard';
import { exportDeck } from '@/features/deck/services/exportDeck';
import { importDeck } from '@/features/deck/services/importDeck';
import { readCardRecords } from '@/features/sync/services/deckRecords';
import { incomingFile, memoryUserFiles } from '@/tests/support/memoryUserFiles';
import { anImage, aStudiedCard, insertStudied } from '@/tests/support/studiedCards';
import { testServices } from '@/tests/support/testServices';

type Device = Awaited<ReturnType<typeof testServices>>;

const bringIn = (device: Device, bytes: Uint8Array, size?: number) =>
  importDeck(device, incomingFile(bytes, size), () => {});

async function deckOf({ store, images }: Device) {
  const index = await store.read(({ cards }) => cards.imageIndex());
  return {
    records: await store.read(readCardRecords),
    pictures: await images.read(index.map(({ imageUri }) => imageUri ?? '')),
    fileCount: (await images.names()).length,
  };
}

/** Every third card has no image. */
async function exportedDevice(cardCount: number) {
  const device = await testServices();
  const records = Array.from({ length: cardCount }, (_, serial) => aStudiedCard(serial));
  const named = records
    .map(({ card }, n) => ({ id: card.id, name: `${n}.webp`, bytes: anImage(n) }))
    .filter((_, n) => n % 3 !== 2);
  await device.images.write(named);
  await device.store.write(async (tables) => {
    await insertStudied(tables, records);
    await tables.cards.nameImages(named.map(({ id, name }) => ({ id, name })));
  });
  await exportDeck(device, () => {});
  return { device, records, bytes: device.userFiles.handedOver[0].bytes };
}

async function fileOf(records: unknown[]) {
  const files = memoryUserFiles();
  const file = files.create('deck');
  const writer = new DeckWriter(file, 0);
  await writer.begin(records.length);
  await writer.add(records.map((record) => ({ record: record as CardRecord, image: anImage(1) })));
  await writer.finish();
  await file.handOver();
  return files.handedOver[0].bytes;
}

const manifestOnly = (manifest: object) =>
  packEntries([{ name: 'manifest.json', bytes: Buffer.from(JSON.stringify(manifest)) }], 0);

const EMPTY = { records: [], pictures: [], fileCount: 0 };

test('a deck of several batches comes back whole, and a second import adds nothing', async () => {
  const count = CARDS_PER_BATCH + 5;
  const { device, bytes } = await exportedDevice(count);
  const fresh = await testServices();
  expect(await bringIn(fresh, bytes)).toEqual({ added: count, changed: 0 });
  expect(await bringIn(fresh, bytes)).toEqual({ added: 0, changed: 0 });
  expect(JSON.stringify(await deckOf(fresh))).toBe(JSON.stringify(await deckOf(device)));
});

test('an import brings back a deleted card with its image', async () => {
  const { device, records, bytes } = await exportedDevice(2);
  await deleteCard(device, records[0].card.id);
  expect(await bringIn(device, bytes)).toEqual({ added: 1, changed: 0 });
  expect(await deckOf(device)).toMatchObject({ pictures: [anImage(0), anImage(1)], fileCount: 2 });
});

test('an empty deck makes no file', async () => {
  const device = await testServices();
  expect(await exportDeck(device, () => {})).toBe(false);
  expect(device.userFiles.handedOver).toEqual([]);
});

test('a bad file is refused by its cause, and changes nothing', async () => {
  const { bytes } = await exportedDevice(CARDS_PER_BATCH + 1);
  const misspelt = Buffer.from(bytes);
  misspelt.write('Sunday', bytes.lastIndexOf('Monday'));
  const smudged = Buffer.from(bytes);
  smudged[smudged.lastIndexOf('WEBP') + 10] ^= 1;
  const cases: [string, Uint8Array, number?][] = [
    ['truncated', bytes.subarray(0, 0)],
    ['truncated', bytes.subarray(0, 300)],
    ['truncated', bytes.subarray(0, bytes.length - 3000)],
    ['truncated', Buffer.from(bytes).fill(0, bytes.length / 2)],
    ['foreign', Buffer.from('phrase,translation\n根回し,groundwork\n')],
    ['foreign', manifestOnly({ format: 'another-app', version: 1 })],
    ['newer', manifestOnly({ format: DECK_FORMAT, version: 2 })],
    ['oversized', manifestOnly({ format: DECK_FORMAT, version: 1, cards: 100_001 })],
    ['oversized', bytes, MAX_FILE_BYTES + 1],
    ['damaged', misspelt],
    ['damaged', smudged],
  ];
  const device = await testServices();
  for (const [fault, file, size] of cases) {
    await expect(bringIn(device, file, size)).rejects.toMatchObject({ fault });
    expect(await deckOf(device)).toEqual(EMPTY);
  }
});

test('a full disk part of the way through changes nothing', async () => {
  const { bytes } = await exportedDevice(CARDS_PER_BATCH + 1);
  const device = await testServices();
  const { write } = device.images;
  jest
    .spyOn(device.images, 'write')
    .mockImplementationOnce(write)
    .mockRejectedValue(new Error('Full'));
  await expect(bringIn(device, bytes)).rejects.toThrow('Full');
  expect(await deckOf(device)).toEqual(EMPTY);
});

test('an image that is still being written when a fault is found is removed too', async () => {
  const { bytes } = await exportedDevice(2);
  const smudged = Buffer.from(bytes);
  smudged[smudged.lastIndexOf('WEBP') + 10] ^= 1;
  const device = await testServices();
  const { write } = device.images;
  let writing;
  device.images.write = (files) =>
    (writing = new Promise((resolve) => setTimeout(resolve)).then(() => write(files)));
  await expect(bringIn(device, smudged)).rejects.toMatchObject({ fault: 'damaged' });
  await writing;
  expect(await deckOf(device)).toEqual(EMPTY);
});

/** Gives whether the file was taken. A refusal must name its cause and leave the device empty. */
async function takenOrRefused(device: Device, bytes: Uint8Array) {
  try {
    await bringIn(device, bytes);
    return true;
  } catch (error) {
    expect(error).toBeInstanceOf(DeckFileError);
    expect(await deckOf(device)).toEqual(EMPTY);
    return false;
  }
}

test('fuzz: a file with bytes changed, dropped or added gives the same deck, or none', async () => {
  const { device, bytes } = await exportedDevice(3);
  const deck = JSON.stringify(await deckOf(device));
  const splice = fc.tuple(fc.nat(bytes.length), fc.nat(600), fc.uint8Array(), fc.boolean());
  await fc.assert(
    fc.asyncProperty(splice, async ([at, dropped, added, keepsLength]) => {
      const rest = bytes.subarray(at + (keepsLength ? added.length : dropped));
      const fresh = await testServices();
      if (await takenOrRefused(fresh, Buffer.concat([bytes.subarray(0, at), added, rest])))
        expect(JSON.stringify(await deckOf(fresh))).toBe(deck);
    }),
    { seed: 15, numRuns: 200 },
  );
});

test('fuzz: a sound file with any value in any field is taken or refused by name', async () => {
  const pair = [aStudiedCard(0), aStudiedCard(1)];
  const { card, reviews, returns } = pair[1];
  const borrowed = [card.id, card.phrase, reviews[0].id, returns[0].id, returns[0].sessionId];
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(...borrowed, 1e300, -1, 0));
  const holder = fc.constantFrom(
    (record) => record,
    (record) => record.card,
    (record) => record.reviews[3],
    (record) => record.resets[0],
    (record) => record.returns[0],
  );
  await fc.assert(
    fc.asyncProperty(holder, fc.nat(), value, async (holderIn, field, next) => {
      const records = JSON.parse(JSON.stringify(pair));
      const changed = holderIn(records[0]);
      changed[Object.keys(changed)[field % Object.keys(changed).length]] = next;
      await takenOrRefused(await testServices(), await fileOf(records));
    }),
    { seed: 16, numRuns: 400 },
  );
});

test('a file in which two cards claim one review is taken or refused by name', async () => {
  const [first, second] = [aStudiedCard(0), aStudiedCard(1)];
  const bytes = await fileOf([first, { ...second, reviews: first.reviews }]);
  await takenOrRefused(await testServices(), bytes);
});
