import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Turns } from '../../src/engines/text/local/Turns';
import { gate } from '../stream/streamFixture';

function busyTurns(staleAfterMs?: number) {
  const turns = new Turns(staleAfterMs);
  const order: string[] = [];
  const first = gate();
  const take = (name: string, { signal } = new AbortController()) =>
    turns.take(signal, async () => void order.push(name));
  void turns.take(new AbortController().signal, () => first.opened);
  return { take, order, finishFirst: first.open };
}

test('work runs in order of arrival, and work that was given up never runs', async () => {
  const { take, order, finishFirst } = busyTurns();
  const givenUp = new AbortController();
  const all = Promise.allSettled([take('a'), take('b', givenUp), take('c')]);
  givenUp.abort();
  assert.deepEqual(order, []);
  finishFirst();
  await all;
  await take('d');
  assert.deepEqual(order, ['a', 'c', 'd']);
});

test('under a backlog, work that can still be in time goes first', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const { take, order, finishFirst } = busyTurns(2500);
  const stale = [take('oldest'), take('old')];
  t.mock.timers.tick(3000);
  const fresh = [take('new'), take('newest')];
  finishFirst();
  await Promise.all([...stale, ...fresh]);
  assert.deepEqual(order, ['new', 'newest', 'old', 'oldest']);
});

test('work past the limit is refused at once', async () => {
  const { take, order, finishFirst } = busyTurns();
  const waiting = Array.from({ length: 32 }, () => take('waiting'));
  await assert.rejects(take('one too many'), RangeError);
  finishFirst();
  await Promise.all(waiting);
  assert.equal(order.length, 32);
});
