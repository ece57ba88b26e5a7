import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';

import type { SyncRequest } from '@lts/protocol';

import { newRecoveryCode, syncKeyOf } from '@/domain/account/recoveryCode';
import { addRecoveryCode, readAccount } from '@/features/account/services/account';
import { importCardRecords } from '@/features/sync/services/deckRecords';
import { NewerRecordError } from '@/features/sync/services/sealedRecords';
import { turnSyncOn } from '@/features/sync/services/syncDeck';
import { aCard } from '@/tests/support/samples';

import { type FakeServer, startFakeServer } from '../fake-server/startFakeServer';
import { type Device, joinAccount, pairedDevices, syncInTurn } from './syncDevices';

describe('sync', () => {
  let server: FakeServer;
  let a: Device;
  let b: Device;
  beforeEach(async () => {
    server = await startFakeServer();
    [a, b] = await pairedDevices(server);
  });
  afterEach(() => server.close());

  const uploads = () =>
    (server.requestsTo('PUT /sync') as SyncRequest[]).flatMap((it) => it.changes);
  const phrasesOn = async (device: Device) =>
    (await device.records()).map(({ card }) => card.phrase).sort();

  async function shared(phrase: string) {
    const card = await a.save(phrase);
    await syncInTurn(a, b);
    return card;
  }

  it('deletes a card on both when one held it offline, and lets it be saved anew', async () => {
    const card = await shared('leeway');
    await a.remove(card);
    await b.grade(card);
    await syncInTurn(a, b, a);
    assert.deepEqual([await phrasesOn(a), await phrasesOn(b)], [[], []]);
    await shared('leeway');
    assert.equal((await b.card('leeway'))?.reps, 0);
  });

  it('keeps a grade from one device and a later note from the other', async () => {
    const card = await shared('leeway');
    await a.grade(card);
    b.wait(60_000);
    await b.edit(card, { note: 'room to move' });
    await syncInTurn(a, b, a);
    const { reps, note } = (await a.card('leeway'))!;
    assert.deepEqual([reps, note], [1, 'room to move']);
    assert.deepEqual(await a.deck(), await b.deck());
  });

  it('keeps an edit made after another, on a device whose clock is behind', async () => {
    const card = await shared('leeway');
    a.wait(3_600_000);
    await a.edit(card, { note: 'first' });
    await syncInTurn(a, b);
    await b.edit(card, { note: 'second' });
    await syncInTurn(b, a);
    assert.equal((await a.card('leeway'))?.note, 'second');
  });

  it('makes one card of a phrase saved on both, with all of its history', async () => {
    const [onA, onB] = [await a.save('leeway'), await b.save('Leeway')];
    await a.grade(onA);
    await b.grade(onB);
    await b.hear('some leeway');
    await syncInTurn(a, b, a);
    const { id, reps, returnCount } = (await a.card('leeway'))!;
    assert.deepEqual([id, reps, returnCount], [onA.id, 2, 1]);
    assert.deepEqual(await a.deck(), await b.deck());
    await b.remove(onB);
    await syncInTurn(b, a);
    assert.deepEqual(await phrasesOn(a), []);
  });

  it('blanks quoted lines everywhere', async () => {
    const card = await a.save('leeway');
    await a.grade(card);
    const [heard] = await a.hear('no leeway on the merger');
    await syncInTurn(a, b);
    await a.services.store.write(async ({ cards, returns }) => {
      await returns.blankLinesOf(heard!.sessionId);
      await cards.update(card.id, { sourceSnippet: '', sourcePhraseEnd: 0 });
    });
    b.wait(60_000);
    await b.edit(card, { note: 'later' });
    await syncInTurn(b, a, b);
    assert.doesNotMatch(JSON.stringify(await b.records()), /merger|came up/);
  });

  it('erases nothing when a device is empty, or has had all its data deleted', async () => {
    await shared('leeway');
    await b.services.store.eraseAll();
    await turnSyncOn(b.services);
    await syncInTurn(b, await joinAccount(server, a), a);
    assert.deepEqual([await phrasesOn(a), await phrasesOn(b)], [['leeway'], ['leeway']]);
  });

  it('brings a deleted card back everywhere when a backup is imported', async () => {
    const card = await shared('leeway');
    await a.grade(card);
    await syncInTurn(a, b);
    const backup = await a.records();
    await a.remove(card);
    const restore = () => a.services.store.write((tables) => importCardRecords(tables, backup));
    assert.equal((await restore()).added, 1);
    const again = await restore();
    assert.deepEqual([again.added, again.changed], [0, 0]);
    await syncInTurn(a, b, a);
    assert.equal((await b.card('leeway'))?.reps, 1);
  });

  it('sends the server nothing readable, and never the code or the key', async () => {
    await shared('leeway');
    const code = (await readAccount(a.services))!.recoveryCode!;
    const sent = JSON.stringify(server.faults.seen) + uploads().map(({ body }) => atob(body));
    for (const secret of ['leeway', code, await syncKeyOf(a.services.cipher, code)]) {
      assert.ok(!sent.includes(secret), secret);
    }
  });

  it('refuses a wrong recovery code and keeps the right one', async () => {
    const account = (await readAccount(b.services))!;
    const wrong = await newRecoveryCode(b.services.cipher);
    await assert.rejects(addRecoveryCode(b.services, account, wrong), /wrong_recovery_code/);
    assert.deepEqual(await readAccount(b.services), account);
  });

  it('skips and reports a damaged or swapped record, and mends it from a device', async () => {
    const [first, second] = [await a.save('leeway'), await a.save('hedge')];
    await a.save('backlog');
    await a.sync();
    const damage = (id: string, body: string) =>
      server.database.updateTable('sync_records').set({ body }).where('id', '=', id).execute();
    await damage(second.id, uploads().find(({ id }) => id === first.id)!.body);
    await damage(first.id, 'AAAA');
    await b.save('mine');
    await b.sync();
    assert.deepEqual(await phrasesOn(b), ['backlog', 'mine']);
    assert.equal((await b.services.store.read(({ syncState }) => syncState.get()))?.skipped, 2);

    await turnSyncOn(a.services);
    await syncInTurn(a, b);
    assert.deepEqual(await phrasesOn(b), ['backlog', 'hedge', 'leeway', 'mine']);
  });

  it("stops at a newer app's record instead of writing over it", async () => {
    const { id } = await a.save('leeway');
    await a.sync();
    const { cipher } = a.services;
    const code = (await readAccount(a.services))!.recoveryCode!;
    const seal = await cipher.sealWith(await syncKeyOf(cipher, code));
    const body = await seal.close('{"format":2,"record":{}}', id);
    await server.database.updateTable('sync_records').set({ body }).execute();
    await assert.rejects(b.sync(), NewerRecordError);
  });

  it('sends everything again to a server restored from an older backup', async () => {
    await a.save('leeway');
    await a.sync();
    await server.database.deleteFrom('sync_records').execute();
    await server.database.updateTable('accounts').set({ sync_version: 0 }).execute();
    await syncInTurn(a, b);
    assert.deepEqual(await phrasesOn(b), ['leeway']);
  });

  it('sends and receives only the one change in a deck of 10,000 cards', async () => {
    const cards = Array.from({ length: 10_000 }, (_, n) => aCard({ phrase: `p${n}`, lang: 'en' }));
    await a.services.store.write((tables) => tables.cards.insert(...cards));
    await syncInTurn(a, b);
    assert.equal(uploads().length, 10_000);
    assert.equal((await b.records()).length, 10_000);

    server.faults.seen.length = 0;
    await a.grade(cards[4321]!);
    const rowsWrittenOnB = () =>
      b.services.sql.database.prepare('SELECT total_changes()').pluck().get() as number;
    const before = rowsWrittenOnB();
    await syncInTurn(a, b, a);
    assert.deepEqual(
      uploads().map(({ id }) => id),
      [cards[4321]!.id],
    );
    assert.ok(JSON.stringify(server.faults.seen).length < 2500);
    assert.ok(rowsWrittenOnB() - before < 20);
    assert.equal((await b.card('p4321'))?.reps, 1);
  });
});
