import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { PURCHASE_KINDS, totalSecondsLeft } from '@lts/protocol';
import fc from 'fast-check';

import { startFakeServer } from '../../../../e2e/fake-server/startFakeServer';
import { findCaller } from '../../src/accounts/tokens';
import { Ledger } from '../../src/ledger/Ledger';
import { creditPayment } from '../../src/ledger/purchases';
import { refundPurchase } from '../../src/ledger/refunds';
import { assertLedgerAddsUp } from './ledgerChecks';

const step = fc.record({
  action: fc.constantFrom('buy', 'buy', 'stream', 'stream', 'refund', 'wait'),
  device: fc.nat(1),
  receipt: fc.nat(8),
  amount: fc.nat(12_000),
});

it('keeps every balance equal to its ledger and never below zero', async (t) => {
  const server = await startFakeServer();
  t.after(() => server.close());
  const { database, clock } = server;
  const ledger = new Ledger(database, clock);

  // The steps of each batch run at once.
  const batches = fc.array(fc.array(step, { maxLength: 4 }), { minLength: 4, maxLength: 12 });
  const property = fc.asyncProperty(batches, async (story) => {
    const accountId = randomUUID();
    const account = { id: accountId, email: accountId, password_hash: '' };
    await database.insertInto('accounts').values(account).execute();
    const newCaller = async () => ({
      ...(await findCaller(database, (await server.newDevice()).token))!,
      accountId,
    });
    const callers = [await newCaller(), await newCaller()];
    let spent = 0;

    for (const batch of story) {
      await Promise.all(
        batch.map(async ({ action, device, receipt, amount }) => {
          const caller = callers[device]!;
          const payment = { id: `${accountId}-${receipt}`, kind: PURCHASE_KINDS[receipt % 3]! };
          if (action === 'buy') await creditPayment(database, payment, caller, clock.nowMs());
          if (action === 'refund') await refundPurchase(database, payment.id, clock.nowMs());
          if (action === 'wait') clock.advance(amount * 300_000);
          if (action !== 'stream') return;
          const { spentSeconds, secondsLeft } = await ledger.spend(caller, amount, accountId);
          assert.ok(spentSeconds === amount || secondsLeft === 0);
          spent += spentSeconds;
        }),
      );
    }

    const balances = [await ledger.balance(callers[0]!), await ledger.balance(callers[1]!)];
    const entries = await database
      .selectFrom('ledger_entries')
      .selectAll()
      .where('holder_id', 'in', [accountId, ...callers.map(({ deviceId }) => deviceId)])
      .execute();
    const sum = (rows: typeof entries) => rows.reduce((total, row) => total + row.seconds, 0);
    assert.equal(totalSecondsLeft(balances[0]!) + balances[1]!.freeSecondsLeft, sum(entries));
    assert.equal(sum(entries.filter(({ reason }) => reason === 'stream')) + spent, 0);
    assert.ok(balances[0]!.memberSecondsLeft <= 18000);
    await assertLedgerAddsUp(database);
  });
  await fc.assert(property, { seed: 15, numRuns: 60 });
});
