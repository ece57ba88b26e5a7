import type { Services } from '@/domain/ports/services';

import { noteRevocations } from './shareLinks';

export function renameSession({ store, now }: Services, id: string, title: string): Promise<void> {
  return store.write(async ({ sessions, cards }) => {
    await sessions.update(id, { title });
    await cards.retitleQuotesOf(id, title, now());
  });
}

/** Revokes the Session's links, and keeps its cards and return days. */
export async function deleteSession(
  services: Services,
  id: string,
  { blanksQuotes }: { blanksQuotes: boolean },
): Promise<void> {
  const { store, now } = services;
  await noteRevocations(services, await store.read(({ shareLinks }) => shareLinks.list(id)));
  await store.write(async ({ sessions, cards, returns }) => {
    await sessions.remove(id);
    if (!blanksQuotes) return;
    await cards.blankQuotesOf(id, now());
    await returns.blankLinesOf(id);
  });
}
