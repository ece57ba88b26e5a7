/** These change the time zone, which a jest test cannot. */
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, format } from 'date-fns';
import fc from 'fast-check';

import { clockOf, dateOfDay, daysBetween, HOUR_MS, localDay, nextMidnight } from '@/domain/days';
import { replay } from '@/domain/review/progress';
import { readWeek } from '@/features/recap/services/readWeek';
import { readHistory } from '@/features/review/services/cardHistory';
import { readTurn } from '@/features/review/services/readTurn';
import { aCardWith } from '@/tests/support/histories';
import { learnerWith } from '@/tests/support/study';

/** In 2027 the clocks change on these days in Los Angeles or Berlin. */
const CLOCK_CHANGES = ['2027-03-14', '2027-03-28', '2027-10-31', '2027-11-07'];

async function learnerIn(zone: string) {
  process.env.TZ = zone;
  const fresh = aCardWith({}, [], Date.UTC(2027, 0, 1));
  const learner = await learnerWith(fresh);
  const setClock = (local: string) => learner.clock.set(new Date(local).getTime());
  return { ...learner, setClock, id: fresh.card.id };
}

for (const [first, second, days] of [
  ['2027-01-10T23:00', '2027-01-11T08:00', 1],
  ['2027-01-11T08:50', '2027-01-11T09:10', 0],
] as const) {
  test(`in Tokyo, reviews at ${first} and ${second} are ${days} days apart`, async () => {
    const { setClock, grade, id } = await learnerIn('Asia/Tokyo');
    setClock(first);
    await grade(id, 3);
    setClock(second);
    assert.equal((await grade(id, 3)).review.elapsedDays, days);
  });
}

test('a return late on Berlin’s 25-hour day stays on that day after a flight to Tokyo', async () => {
  const learner = await learnerIn('Europe/Berlin');
  const { id, store } = learner;
  learner.setClock('2027-10-30T23:30');
  await learner.grade(id, 4);
  learner.setClock('2027-10-31T23:30');
  assert.equal(nextMidnight(learner.now()) - dateOfDay('2027-10-31').getTime(), 25 * HOUR_MS);
  await (await learner.converse()).hear('根回し');

  process.env.TZ = 'Asia/Tokyo';
  const [heard] = await store.read(({ returns }) => returns.onDay('2027-10-31'));
  assert.equal(localDay(heard!.at), '2027-11-01');
  assert.equal(format(clockOf(heard!), 'd HH:mm'), '31 23:30');
  const week = await store.read((tables) => readWeek(tables, dateOfDay('2027-10-25')));
  assert.equal(week.returnCount, 1);
  const card = await learner.cardOf(id);
  const history = await store.read((tables) => readHistory(tables, id));
  assert.deepEqual({ ...card, ...replay(card, history) }, card);
});

test('a return goes to the day on which it was spoken, in a Session that runs past midnight', async () => {
  const learner = await learnerIn('America/Los_Angeles');
  learner.setClock('2027-03-13T23:50');
  await learner.grade(learner.id, 4);
  const [early, late] = [await learner.converse(), await learner.converse()];
  learner.setClock('2027-03-14T00:05');
  await early.hear('根回し', { tStartMs: 599_000 });
  await late.hear('根回し');
  const days = (await learner.returnsOf(learner.id)).map(({ day }) => day);
  assert.deepEqual(days, ['2027-03-13', '2027-03-14']);
});

for (const zone of ['Asia/Tokyo', 'America/Los_Angeles', 'Europe/Berlin']) {
  test(`in ${zone} a card falls due on the day that its grade promised`, async () => {
    const minuteOfDay = fc.oneof(fc.nat(70), fc.nat(1439), fc.integer({ min: 1370, max: 1439 }));
    const times = fc.tuple(fc.constantFrom(...CLOCK_CHANGES), fc.nat(9), minuteOfDay);
    await fc.assert(
      fc.asyncProperty(times, async ([change, daysBefore, minute]) => {
        const learner = await learnerIn(zone);
        const dueCountAt = async (time: number) =>
          (await learner.store.read((tables) => readTurn(tables, time))).dueCount;
        const day = addDays(dateOfDay(change), -daysBefore);
        learner.clock.set(new Date(day).setHours(0, minute));
        const { scheduledDays } = (await learner.grade(learner.id, 4)).review;

        const { due } = await learner.cardOf(learner.id);
        assert.equal(daysBetween(localDay(day.getTime()), localDay(due)), scheduledDays);
        const dueDay = addDays(day, scheduledDays).getTime();
        assert.deepEqual([await dueCountAt(dueDay - 1), await dueCountAt(dueDay)], [0, 1]);
        learner.clock.set(dueDay);
        assert.equal((await learner.grade(learner.id, 3)).review.elapsedDays, scheduledDays);
      }),
      { seed: 12, numRuns: 60 },
    );
  });
}
