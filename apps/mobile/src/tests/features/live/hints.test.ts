import { readHints } from '@/features/live/services/hints';
import { aCard } from '@/tests/support/samples';
import { testServices } from '@/tests/support/testServices';

const cardsNamed = (name: string, count: number, fieldsAt: (at: number) => object) =>
  Array.from({ length: count }, (_, at) => aCard({ phrase: `${name}${at}`, ...fieldsAt(at) }));

async function hintsFrom(...cards: ReturnType<typeof aCard>[]) {
  const services = await testServices();
  await services.store.write((tables) => tables.cards.insert(...cards));
  return (await readHints(services, ['ja', 'en'])).map(({ text }) => text);
}

test('hints are the cards in the Session’s languages, most returned and then newest first', async () => {
  const hints = await hintsFrom(
    aCard({ phrase: 'old', lang: 'en', createdAt: 1 }),
    aCard({ phrase: '新', createdAt: 2 }),
    aCard({ phrase: '納期', createdAt: 0, returnCount: 2 }),
    aCard({ phrase: '报价', lang: 'zh', returnCount: 9 }),
  );
  expect(hints).toEqual(['納期', '新', 'old']);
});

test('100 of the 500 places go to the newest cards', async () => {
  const hints = await hintsFrom(
    ...cardsNamed('returned', 600, (at) => ({ returnCount: 600 - at, createdAt: 0 })),
    ...cardsNamed('new', 150, (at) => ({ createdAt: 1000 - at })),
  );
  expect(hints).toHaveLength(500);
  expect([hints[0], hints[399], hints[400], hints[499]]).toEqual([
    'returned0',
    'returned399',
    'new0',
    'new99',
  ]);
});

test('a card that is both new and often returned takes one place', async () => {
  const hints = await hintsFrom(
    ...cardsNamed('card', 600, (at) => ({ returnCount: at, createdAt: at })),
  );
  expect(new Set(hints).size).toBe(500);
});
