import { StoreOpenError } from '@/domain/ports/store';
import { openStore } from '@/infrastructure/sqlite/openStore';

import { memorySql } from '../support/memorySql';
import { aCard, aSegment, aSession } from '../support/samples';

test('a line and a card written in the same tick both commit, and read back whole', async () => {
  const store = await openStore(memorySql());
  const session = aSession();
  const line = aSegment({ sessionId: session.id, followsGap: true });
  const card = aCard({ phrase: "'); DROP TABLE cards; --", typedAt: { note: 5 } });
  await Promise.all([
    store.write(({ sessions }) => sessions.insert(session)),
    store.write(({ segments }) => segments.insert(line)),
    store.write(({ cards }) => cards.insert(card)),
  ]);
  expect(await store.read(({ segments }) => segments.get(line.id))).toEqual(line);
  expect(await store.read(({ cards }) => cards.get(card.id))).toEqual(card);
});

test('a failed write keeps nothing, tells no listener, and is never seen by a read', async () => {
  const store = await openStore(memorySql());
  const listener = jest.fn();
  store.onChange(listener);
  const card = aCard();
  const failed = store.write(async ({ cards, segments }) => {
    await cards.insert(card);
    await segments.insert(aSegment({ sessionId: 'no such Session' }));
  });
  const seen = store.read(({ cards }) => cards.get(card.id));
  await expect(failed).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
  expect(await seen).toBeNull();
  expect(listener).not.toHaveBeenCalled();

  await store.write(({ sessions }) => sessions.insert(aSession()));
  expect(listener).toHaveBeenCalledWith(new Set(['sessions']));
});

test('erasing leaves no trace of the text in the file', async () => {
  const sql = memorySql();
  const store = await openStore(sql);
  const session = aSession({ title: 'secret title' });
  await store.write(async ({ sessions, segments, cards }) => {
    await sessions.insert(session);
    await segments.insert(aSegment({ sessionId: session.id, text: 'secret line' }));
    await cards.insert(aCard({ phrase: 'secret phrase' }));
  });
  expect(sql.database.serialize().includes('secret')).toBe(true);
  await store.eraseAll();
  expect(sql.database.serialize().includes('secret')).toBe(false);
});

test('a database from a newer app is refused', async () => {
  const sql = memorySql();
  await sql.execAsync('PRAGMA user_version = 999');
  await expect(openStore(sql)).rejects.toEqual(new StoreOpenError('newerData'));
});
