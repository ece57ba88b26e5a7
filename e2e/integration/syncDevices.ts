import { randomUUID } from 'node:crypto';

import { capturedCard } from '@/domain/cards/capture';
import type { Card } from '@/domain/cards/card';
import { type CardEdits, editedCard } from '@/domain/cards/edits';
import type { Grade } from '@/domain/review/schedule';
import { idsOf } from '@/domain/sync/cardRecord';
import {
  addRecoveryCode,
  readAccount,
  register,
  signIn,
} from '@/features/account/services/account';
import { buy } from '@/features/purchase/services/purchases';
import { watchReturns } from '@/features/returns/services/returnWatch';
import { gradeCard } from '@/features/review/services/gradeCard';
import { queryClient } from '@/features/shell/services/queryClient';
import { readCardRecords } from '@/features/sync/services/readCardRecords';
import { syncDeck, turnSyncOn } from '@/features/sync/services/syncDeck';
import { aSegment, aSession } from '@/tests/support/samples';
import { testServices } from '@/tests/support/testServices';

import type { FakeServer } from '../fake-server/startFakeServer';
import { TEST_PASSWORD } from '../fake-server/TestClient';

// The cache's timers would keep the test's process alive.
queryClient.setDefaultOptions({ queries: { gcTime: Infinity } });

export type Device = Awaited<ReturnType<typeof newDevice>>;

/** A device with a real database, and the things that its owner does with English cards. */
export async function newDevice(server: FakeServer) {
  const services = await testServices({ serverAddress: server.url });
  const { store, clock, now } = services;
  const records = () => store.read((tables) => readCardRecords(tables));

  return {
    services,
    records,
    sync: () => syncDeck(services),
    wait: (ms: number) => clock.set(now() + ms),
    /** What must be the same on every device: all but the id that each goes by. */
    async deck() {
      return (await records())
        .map((it) => ({ ...it, card: { ...it.card, id: idsOf(it).sort().join() }, aliases: [] }))
        .map((it) => ({
          ...it,
          reviews: byId(it.reviews),
          resets: byId(it.resets),
          returns: byId(it.returns),
        }))
        .sort((a, b) => a.card.id.localeCompare(b.card.id));
    },
    card: (phrase: string) => store.read(({ cards }) => cards.withPhrase('en', phrase)),
    async save(phrase: string): Promise<Card> {
      const session = aSession();
      const segment = aSegment({ sessionId: session.id, lang: 'en', text: `${phrase} came up` });
      const span = { start: 0, end: phrase.length };
      const card = capturedCard({
        id: randomUUID(),
        now: now(),
        nativeLang: 'ja',
        session,
        segment,
        span,
      });
      await store.write(({ cards }) => cards.insert(card));
      return card;
    },
    edit: (card: Card, edits: Partial<CardEdits>) =>
      store.write(async ({ cards }) =>
        cards.update(card.id, editedCard((await cards.get(card.id))!, edits, now())),
      ),
    remove: (card: Card) => store.write(({ cards }) => cards.remove(card.id)),
    grade: async (card: Card, grade: Grade = 3) => (await gradeCard(services, card, grade))!.review,
    /** In a Session of its own. Gives the returns that it caused. */
    async hear(text: string) {
      const session = aSession({ startedAt: now() });
      const line = aSegment({ sessionId: session.id, lang: 'en', text });
      const watch = watchReturns(services, session);
      return store.write(async (tables) => {
        await tables.sessions.insert(session);
        const { returned } = await watch.insertLine(tables, line);
        const returns = await tables.returns.ofCards(returned.map(({ id }) => id));
        return returns.filter(({ sessionId }) => sessionId === session.id);
      });
    },
  };
}

function byId<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...rows].sort((a, b) => a.id.localeCompare(b.id));
}

export async function joinAccount(server: FakeServer, member: Device): Promise<Device> {
  const { email, recoveryCode } = (await readAccount(member.services))!;
  const device = await newDevice(server);
  await signIn(device.services, email, TEST_PASSWORD);
  await addRecoveryCode(device.services, { email, recoveryCode: null }, recoveryCode!);
  await turnSyncOn(device.services);
  return device;
}

/** Two empty devices of one member, each with sync on. */
export async function pairedDevices(server: FakeServer): Promise<[Device, Device]> {
  const first = await newDevice(server);
  await register(first.services, `${randomUUID()}@example.com`, TEST_PASSWORD);
  await buy(first.services, 'membership');
  await turnSyncOn(first.services);
  return [first, await joinAccount(server, first)];
}

export async function syncInTurn(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.sync();
}
