import fc from 'fast-check';

import { DAY_MS, HOUR_MS, localDay } from '@/domain/days';
import { replay } from '@/domain/review/progress';
import { GRADES } from '@/domain/review/schedule';
import { removeReturn } from '@/features/returns/services/removeReturn';
import { readHistory } from '@/features/review/services/cardHistory';
import { undoGrade } from '@/features/review/services/gradeCard';
import { resetProgress } from '@/features/review/services/resetProgress';

import { aCardWith, type Happening, insertCards, WELL_KNOWN } from '../../support/histories';
import { learnerWith } from '../../support/study';

const NOW = Date.UTC(2027, 0, 15, 12);
const LINE = '会議の前に根回しが必要です。';
const STUDIED: Happening[] = [[1, 4]];
const studied = (phrase = '根回し', happenings = STUDIED) => aCardWith({ phrase }, happenings, NOW);

test('a return is gold, counted, dated, and due today, with the rest of its schedule untouched', async () => {
  const { card, ...history } = studied();
  const learner = await learnerWith({ card, ...history });
  const { segment, returned } = await (await learner.converse()).hear(LINE);

  expect(returned.map(({ id }) => id)).toEqual([card.id]);
  const stored = await learner.store.read(({ segments }) => segments.get(segment.id));
  expect(stored!.gold).toEqual([{ cardId: card.id, start: 5, end: 8 }]);
  const changes = { returnCount: 1, lastReturnedAt: NOW, due: NOW, updatedAt: NOW };
  expect(await learner.cardOf(card.id)).toEqual({ ...card, ...changes });
  expect(await learner.returnsOf(card.id)).toMatchObject([
    { at: NOW, day: localDay(NOW), line: LINE, phraseStart: 5, phraseEnd: 8 },
  ]);
});

test('a new card, a card from this Session and a translation are never gold', async () => {
  const learner = await learnerWith(studied('根回し', []), studied('納期'));
  const talk = await learner.converse();
  const own = aCardWith({ phrase: '会議', sourceSessionId: talk.session.id }, STUDIED, NOW);
  await learner.store.write((tables) => insertCards(tables, own));
  expect((await talk.hear(LINE, { translation: '納期' })).segment.gold).toEqual([]);
});

test('cards that are studied, added, reworded or deleted during a Session are followed', async () => {
  const [fresh, misheard, deleted] = [studied('根回し', []), studied('会期'), studied('前')];
  const added = studied('必要');
  const learner = await learnerWith(fresh, misheard, deleted);
  const talk = await learner.converse();
  await talk.hear('こんにちは');
  await learner.grade(fresh.card.id, 3);
  await learner.store.write(async (tables) => {
    await insertCards(tables, added);
    await tables.cards.update(misheard.card.id, { phrase: '会議' });
    await tables.cards.remove(deleted.card.id);
  });
  const { returned } = await talk.hear(LINE);
  expect(returned.map(({ phrase }) => phrase)).toEqual(['根回し', '会議', '必要']);
});

test('the first line is matched against the whole of a large deck', async () => {
  const filler = Array.from({ length: 1000 }, (_, n) => studied(`番号${n}`, []));
  const learner = await learnerWith(...filler, studied());
  expect((await (await learner.converse()).hear(LINE)).returned).toHaveLength(1);
});

test('a return that cannot be written leaves no line, count or event, and counts when retried', async () => {
  const phrase = studied();
  const learner = await learnerWith(phrase);
  const talk = await learner.converse();
  learner.sql.database.exec(
    "CREATE TRIGGER refuse BEFORE UPDATE ON cards BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await expect(talk.hear(LINE, { id: 'line' })).rejects.toMatchObject({ message: 'full' });
  expect(await learner.returnsOf(phrase.card.id)).toEqual([]);
  learner.sql.database.exec('DROP TRIGGER refuse');
  expect((await talk.hear(LINE, { id: 'line' })).returned).toHaveLength(1);
});

test('a second return settles a well-known card, and "That wasn\'t it" undoes all of that', async () => {
  const known = studied('根回し', [...WELL_KNOWN, [5, LINE], [4, 3]]);
  const learner = await learnerWith(known);
  const talk = await learner.converse();
  const lines = [await talk.hear(LINE), await talk.hear(LINE)];
  const settled = { state: 'settled', settledAt: NOW, due: known.card.due, returnCount: 2 };
  expect(await learner.cardOf(known.card.id)).toMatchObject(settled);

  await removeReturn(learner, (await learner.returnsOf(known.card.id)).at(-1)!);
  expect(await learner.cardOf(known.card.id)).toEqual({ ...known.card, updatedAt: NOW });
  for (const { segment } of lines) {
    expect((await learner.store.read(({ segments }) => segments.get(segment.id)))!.gold).toEqual(
      [],
    );
  }
});

test('removing one return leaves the gold of other cards in the line', async () => {
  const [wrong, right] = [studied(), studied('会議')];
  const learner = await learnerWith(wrong, right);
  const { segment } = await (await learner.converse()).hear(LINE);
  await removeReturn(learner, (await learner.returnsOf(wrong.card.id))[0]!);
  const stored = await learner.store.read(({ segments }) => segments.get(segment.id));
  expect(stored!.gold).toEqual([{ cardId: right.card.id, start: 0, end: 2 }]);
});

test('a settled card still records its day, which outlives the Session', async () => {
  const known = studied('根回し', [...WELL_KNOWN, [6, LINE], [5, LINE], [4, 3]]);
  const learner = await learnerWith(known);
  const talk = await learner.converse();
  await talk.hear(LINE);
  await learner.store.write(({ sessions }) => sessions.remove(talk.session.id));
  const { state, due, settledAt } = known.card;
  expect(state).toBe('settled');
  expect(await learner.cardOf(known.card.id)).toMatchObject({ state, due, settledAt });
  expect((await learner.returnsOf(known.card.id)).at(-1)).toMatchObject({ at: NOW, line: LINE });
});

test('no order of repeats, pauses and restarts counts a card twice in one Session', async () => {
  const step = fc.tuple(
    fc.nat(1),
    fc.constantFrom('once', 'twice', 'together', 'pause', 'restart'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 15 }), async (steps) => {
      const phrase = studied();
      const learner = await learnerWith(phrase);
      const talks = [await learner.converse(), await learner.converse()];
      const heardIn = new Set<number>();
      let toasts = 0;
      for (const [index, what] of steps) {
        const talk = talks[index]!;
        if (what === 'pause') learner.clock.set(learner.now() + 7 * HOUR_MS);
        else if (what === 'restart') talk.restart();
        else {
          const texts = { once: [LINE], twice: [LINE + LINE], together: [LINE, LINE] }[what];
          heardIn.add(index);
          for (const line of await Promise.all(texts.map((text) => talk.hear(text)))) {
            expect(line.segment.gold).not.toEqual([]);
            toasts += line.returned.length;
          }
        }
      }
      expect(toasts).toBe(heardIn.size);
      expect((await learner.cardOf(phrase.card.id)).returnCount).toBe(heardIn.size);
      expect(await learner.returnsOf(phrase.card.id)).toHaveLength(heardIn.size);
    }),
    { seed: 12, numRuns: 60 },
  );
});

test('a card always equals the replay of its history, even when the clock is set back', async () => {
  const action = fc.constantFrom(...GRADES, 3, 4, 'hear', 'hear', 'reset', 'undo', 'dispute');
  const step = fc.tuple(fc.integer({ min: -3 * DAY_MS, max: 90 * DAY_MS }), action);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
      const phrase = studied();
      const { id } = phrase.card;
      const learner = await learnerWith(phrase);
      const history = () => learner.store.read((tables) => readHistory(tables, id));
      for (const [waitMs, what] of steps) {
        learner.clock.set(learner.now() + waitMs);
        const { reviews, returns } = await history();
        if (typeof what === 'number') await learner.grade(id, what);
        if (what === 'hear') await (await learner.converse()).hear(LINE);
        if (what === 'reset') await resetProgress(learner, id);
        if (what === 'undo' && reviews.length > 0) await undoGrade(learner, reviews.at(-1)!);
        if (what === 'dispute' && returns[0]) await removeReturn(learner, returns[0]);
        expect(await learner.cardOf(id)).toMatchObject({ ...replay(phrase.card, await history()) });
      }
    }),
    { seed: 12, numRuns: 60 },
  );
});
