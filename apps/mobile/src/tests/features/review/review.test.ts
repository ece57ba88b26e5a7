import { DAY_MS, MINUTE_MS } from '@/domain/days';
import { readOverview } from '@/features/home/services/readOverview';
import { readWeek } from '@/features/recap/services/readWeek';
import { readGoldMonth } from '@/features/returns/services/readGoldMonth';
import { gradeCard, undoGrade } from '@/features/review/services/gradeCard';
import { readTurn, type ShownCard } from '@/features/review/services/readTurn';
import { resetProgress } from '@/features/review/services/resetProgress';

import { aCardWith, type Happening, WELL_KNOWN } from '../../support/histories';
import { learnerWith } from '../../support/study';

const NOW = Date.UTC(2027, 0, 15, 12);
const withPast = (phrase: string, ...past: Happening[]) => aCardWith({ phrase }, past, NOW);

type Learner = Awaited<ReturnType<typeof learnerWith>>;
const turnOf = ({ store, now }: Learner, shown?: ShownCard) =>
  store.read((tables) => readTurn(tables, now(), shown));

test('the most returned come first, then the longest due', async () => {
  const learner = await learnerWith(
    withPast('new'),
    withPast('later', [1, 4]),
    withPast('overdue', [30, 4]),
    withPast('once', [3, 4], [2, 'once']),
    withPast('twice', [3, 4], [2, 'twice'], [1, 'twice']),
  );
  const order = [];
  for (let turn = await turnOf(learner); turn.card; turn = await turnOf(learner)) {
    order.push([turn.card.phrase, turn.dueCount]);
    await learner.grade(turn.card.id, 4);
  }
  expect(order).toEqual([
    ['twice', 4],
    ['once', 3],
    ['overdue', 2],
    ['new', 1],
  ]);
});

test('a card waits for its step unless nothing else is left, and displaces none that is on show', async () => {
  const [missed, other] = [withPast('missed', [3, 4], [2, 'missed']), withPast('other')];
  const learner = await learnerWith(missed, other);
  await learner.grade(missed.card.id, 1);
  expect((await turnOf(learner)).card?.phrase).toBe('other');
  learner.clock.set(NOW + 11 * MINUTE_MS);
  expect((await turnOf(learner, other.card)).card?.phrase).toBe('other');
  expect((await turnOf(learner)).card?.phrase).toBe('missed');
  learner.clock.set(NOW);
  await learner.grade(other.card.id, 4);
  expect((await turnOf(learner)).card?.phrase).toBe('missed');
});

test('a double tap grades once, and undo puts everything back', async () => {
  const { card, ...history } = withPast('due', [8, 4]);
  const learner = await learnerWith({ card, ...history });
  const [first, second] = await Promise.all([3, 3].map(() => gradeCard(learner, card, 3)));
  expect([first!.review.elapsedDays, second]).toEqual([8, null]);
  expect((await learner.cardOf(card.id)).reps).toBe(2);
  await undoGrade(learner, first!.review);
  expect(await learner.cardOf(card.id)).toEqual({ ...card, updatedAt: NOW });
});

test.each([
  [3, 2, WELL_KNOWN, true],
  [4, 2, WELL_KNOWN, true],
  [2, 2, WELL_KNOWN, false],
  [3, 1, WELL_KNOWN, false],
  [3, 2, [[3, 3]] as Happening[], false],
] as const)('grade %i after %i returns and %j settles: %s', async (grade, count, past, settles) => {
  const heard: Happening[] = [
    [2, 'a'],
    [1, 'a'],
  ];
  const known = withPast('a', ...past, ...heard.slice(0, count));
  const learner = await learnerWith(known);
  expect((await learner.grade(known.card.id, grade)).hasSettled).toBe(settles);
  learner.clock.set(NOW + 36_500 * DAY_MS);
  expect((await turnOf(learner)).dueCount).toBe(settles ? 0 : 1);
});

test('reset makes a settled card new, and keeps its gold history', async () => {
  const known = withPast('a', ...WELL_KNOWN, [3, 'a'], [2, 'a'], [1, 3]);
  const learner = await learnerWith(known);
  await resetProgress(learner, known.card.id);
  const fresh = { state: 'new', reps: 0, settledAt: null, returnCount: 2 };
  expect((await turnOf(learner)).card).toMatchObject(fresh);
  expect(await learner.returnsOf(known.card.id)).toHaveLength(2);
});

test('Home, Review, the calendar, the recap and a line read no whole table', async () => {
  const known = withPast('根回し', [3, 4], [2, '根回し']);
  const learner = await learnerWith(known);
  const { database } = learner.sql;
  const prepare = jest.spyOn(database, 'prepare');
  await learner.store.read(async (tables) => {
    await readOverview(tables, NOW);
    await readTurn(tables, NOW);
    await readGoldMonth(tables, '2027-01-01', null);
    await readWeek(tables, new Date(NOW - 5 * DAY_MS));
  });
  await undoGrade(learner, (await learner.grade(known.card.id, 3)).review);
  await (await learner.converse()).hear('根回し');

  const steps = [...prepare.mock.calls].flatMap(([source]) => {
    const params = [...source.matchAll(/\?/g)].map(() => 1);
    const plan = database.prepare(`EXPLAIN QUERY PLAN ${source}`).all(params);
    return (plan as { detail: string }[]).map(({ detail }) => detail);
  });
  expect(steps).toContain('SCAN cards USING COVERING INDEX cardsInQueue');
  const wholeTable = /^SCAN (cards|reviews|returns|resets|wordings|sessions|segments)$/;
  expect(steps.filter((step) => wholeTable.test(step))).toEqual([]);
});
