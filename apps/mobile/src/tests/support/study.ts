import type { Card } from '@/domain/cards/card';
import type { Grade } from '@/domain/review/schedule';
import type { Segment } from '@/domain/sessions/session';
import { watchReturns } from '@/features/returns/services/returnWatch';
import { gradeCard } from '@/features/review/services/gradeCard';

import { type aCardWith, insertCards } from './histories';
import { aSegment, aSession } from './samples';
import { testServices } from './testServices';

/** A device with these cards, and what a learner does with them. */
export async function learnerWith(...deck: ReturnType<typeof aCardWith>[]) {
  const services = await testServices();
  const { store, now } = services;
  await store.write((tables) => insertCards(tables, ...deck));
  const cardOf = async (id: string) => (await store.read(({ cards }) => cards.get(id))) as Card;
  return {
    ...services,
    cardOf,
    grade: async (id: string, grade: Grade) =>
      (await gradeCard(services, await cardOf(id), grade))!,
    returnsOf: (id: string) => store.read(({ returns }) => returns.ofCards([id])),
    async converse() {
      const session = aSession({ startedAt: now() });
      await store.write(({ sessions }) => sessions.insert(session));
      let watch = watchReturns(services, session);
      return {
        session,
        restart: () => void (watch = watchReturns(services, session)),
        hear(text: string, fields: Partial<Segment> = {}) {
          const tStartMs = now() - session.startedAt;
          const line = aSegment({ sessionId: session.id, text, tStartMs, ...fields });
          return store.write((tables) => watch.insertLine(tables, line));
        },
      };
    },
  };
}
