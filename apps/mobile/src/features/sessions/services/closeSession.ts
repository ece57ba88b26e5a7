import type { Services } from '@/domain/ports/services';
import type { Tables } from '@/domain/ports/store';
import type { Session } from '@/domain/sessions/session';

/** A Session with no lines is dropped. Without `endedAt`, it ends at the last that is known of it. */
export async function closeSession(tables: Tables, session: Session, endedAt = 0): Promise<void> {
  const lastLineMs = await tables.segments.lastStartMs(session.id);
  if (lastLineMs === null) return tables.sessions.remove(session.id);
  const knownUntil = session.startedAt + Math.max(lastLineMs, session.billedSeconds * 1000);
  await tables.sessions.update(session.id, { endedAt: Math.max(endedAt, knownUntil) });
}

/** At launch, for what a killed app left open. */
export function closeUnfinishedSessions({ store }: Services): Promise<void> {
  return store.write(async (tables) => {
    for (const session of await tables.sessions.unfinished()) await closeSession(tables, session);
  });
}
