import assert from 'node:assert/strict';
import { it } from 'node:test';

import fc from 'fast-check';

import { BackendError } from '@/domain/ports/backend';
import { replay } from '@/domain/review/progress';
import { GRADES } from '@/domain/review/schedule';
import { idsOf } from '@/domain/sync/cardRecord';
import { withCardId } from '@/domain/sync/mergeRecords';
import { removeReturn } from '@/features/returns/services/removeReturn';
import { undoGrade } from '@/features/review/services/gradeCard';
import { resetProgress } from '@/features/review/services/resetProgress';
import { syncDeck, turnSyncOn } from '@/features/sync/services/syncDeck';

import { startFakeServer } from '../fake-server/startFakeServer';
import { type Device, pairedDevices, syncInTurn } from './syncDevices';

const PHRASES = ['leeway', 'hedge', 'backlog'];
const ACTIONS = {
  grade: 6,
  hear: 4,
  sync: 5,
  edit: 2,
  correct: 3,
  undo: 1,
  withdraw: 1,
  reset: 1,
  delete: 1,
  loseReply: 1,
  syncBoth: 1,
};

const stepArbitrary = fc.record({
  side: fc.nat(1),
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  phrase: fc.constantFrom(...PHRASES),
  choice: fc.nat(11),
  // Clocks run apart, and are sometimes set back.
  waitHours: fc.integer({ min: -2, max: 200 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Expected {
  /** The card that each review or return was made for. */
  cardIdByEvent: Map<string, string>;
  removedEventIds: Set<string>;
  deletedCardIds: Set<string>;
}

async function act(devices: Device[], step: Step, expected: Expected) {
  const { action, phrase, choice } = step;
  const device = devices[step.side]!;
  const { services } = device;
  device.wait(step.waitHours * 3_600_000);
  if (action === 'sync') return device.sync();
  if (action === 'syncBoth') return Promise.all([...devices, device].map((each) => each.sync()));
  if (action === 'loseReply') {
    const backend = services.backend();
    const lossy = async (request: Parameters<typeof backend.sync>[0]) => {
      const answer = await backend.sync(request);
      if (request.changes.length > 0) throw new BackendError(0, 'unreachable');
      return answer;
    };
    return syncDeck({ ...services, backend: () => ({ ...backend, sync: lossy }) }).catch((error) =>
      assert.ok(error instanceof BackendError),
    );
  }

  const card = (await device.card(phrase)) ?? (await device.save(phrase));
  const [review] = await services.store.read(({ reviews }) => reviews.ofCards([card.id]));
  const [heard] = await services.store.read(({ returns }) => returns.ofCards([card.id]));
  const other = PHRASES[choice % PHRASES.length]!;
  if (action === 'grade') {
    expected.cardIdByEvent.set((await device.grade(card, GRADES[choice % 4])).id, card.id);
  } else if (action === 'hear') {
    for (const { id, cardId } of await device.hear(phrase)) expected.cardIdByEvent.set(id, cardId);
  } else if (action === 'edit') {
    await device.edit(card, { [['note', 'translation', 'reading'][choice % 3]!]: `v${choice}` });
  } else if (action === 'correct' && !(await device.card(other))) {
    await device.edit(card, { phrase: other });
  } else if (action === 'undo' && review) {
    expected.removedEventIds.add(review.id);
    await undoGrade(services, review);
  } else if (action === 'withdraw' && heard) {
    expected.removedEventIds.add(heard.id);
    await removeReturn(services, heard);
  } else if (action === 'reset') {
    await resetProgress(services, card.id);
  } else if (action === 'delete') {
    expected.deletedCardIds.add(card.id);
    await device.remove(card);
  }
}

it('two devices always converge, with no review or return lost', async (t) => {
  const server = await startFakeServer();
  t.after(() => server.close());
  const devices = await pairedDevices(server);
  const [a, b] = devices;

  const story = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(story, async (steps) => {
    await server.database.deleteFrom('sync_records').execute();
    for (const { services } of devices) {
      await services.store.eraseAll();
      await turnSyncOn(services);
    }
    const expected: Expected = {
      cardIdByEvent: new Map(),
      removedEventIds: new Set(),
      deletedCardIds: new Set(),
    };
    for (const step of steps) await act(devices, step, expected);
    await syncInTurn(a, b, a, b);

    assert.deepEqual(await a.deck(), await b.deck());
    for (const { services } of devices) {
      assert.deepEqual(await services.store.read(({ unsentCards }) => unsentCards.next(1)), []);
    }
    const records = await a.records();
    const livingIds = new Set(records.flatMap(idsOf));
    assert.ok(![...expected.deletedCardIds].some((id) => livingIds.has(id)));
    const keptIds = records.flatMap((it) => [...it.reviews, ...it.returns].map(({ id }) => id));
    for (const [eventId, cardId] of expected.cardIdByEvent) {
      // Only a deletion, of this card or of one that it was merged with, takes a card's history.
      assert.ok(livingIds.has(cardId) || expected.deletedCardIds.size > 0);
      const shouldLive = livingIds.has(cardId) && !expected.removedEventIds.has(eventId);
      assert.equal(keptIds.includes(eventId), shouldLive);
    }
    for (const { card, ...history } of records) {
      const { due, ...progress } = replay(card, withCardId(history, card.id));
      assert.deepEqual({ ...card, ...progress }, card);
    }
  });
  await fc.assert(property, { seed: 15, numRuns: 60 });
});
