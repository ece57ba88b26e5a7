import { mergeIntoDeck } from '@/features/sync/services/mergeIntoDeck';
import { readCardRecords } from '@/features/sync/services/readCardRecords';

import { aCard, SAMPLE_TIME } from '../../support/samples';
import { testServices } from '../../support/testServices';

test('two cards that a correction makes one keep the shadowing scores of both', async () => {
  const { store, sql } = await testServices();
  const [right, misheard] = [aCard({ phrase: '納期' }), aCard({ phrase: '農機' })];
  await store.write(async (tables) => {
    await tables.cards.insert(right, misheard);
    await tables.shadowAttempts.insert(
      { id: 'a', cardId: right.id, score: 70, at: 1 },
      { id: 'b', cardId: misheard.id, score: 90, at: 2 },
    );
    const [record] = await readCardRecords(tables, [misheard.id]);
    const correction = { phrase: '納期', normPhrase: '納期', typedAt: { phrase: SAMPLE_TIME + 1 } };
    await mergeIntoDeck(tables, [{ ...record, card: { ...record.card, ...correction } }]);
  });
  const [card, ...others] = await sql.getAllAsync('SELECT id FROM cards', []);
  expect(others).toEqual([]);
  const attempts = await store.read(({ shadowAttempts }) => shadowAttempts.ofCard(card.id));
  expect(attempts.map(({ score }) => score)).toEqual([90, 70]);
});
