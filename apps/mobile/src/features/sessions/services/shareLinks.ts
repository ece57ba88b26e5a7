import { BackendError } from '@/domain/ports/backend';
import type { Services } from '@/domain/ports/services';
import type { ShareLink } from '@/domain/sessions/session';

/** One key a link, holding its server's address. It outlives the Session and delete-all. */
const PENDING = 'pending:revocation:';

/** Uploads the Session's text and translations. On a failure there is no link. */
export async function shareSession(services: Services, sessionId: string): Promise<ShareLink> {
  const { store, keyValues, now } = services;
  const backend = services.backend();
  const segments = await store.read((tables) => tables.segments.sharedTextOf(sessionId));
  const { id, url } = await backend.share({ segments });
  const link = {
    id,
    sessionId,
    serverAddress: backend.address,
    url,
    createdAt: now(),
    revoked: false,
  };
  await store
    .write(({ shareLinks }) => shareLinks.insert(link))
    .catch(async (error: unknown) => {
      // Nobody could revoke a link that is listed nowhere.
      await keyValues.write(PENDING + id, backend.address);
      void sendRevocations(services);
      throw error;
    });
  return link;
}

/** The links that are revoked here, and whose servers do not know yet. */
export async function pendingRevocations({ keyValues }: Services): Promise<string[]> {
  const keys = await keyValues.keys();
  return keys.filter((key) => key.startsWith(PENDING)).map((key) => key.slice(PENDING.length));
}

async function sendRevocation(services: Services, id: string): Promise<boolean> {
  const address = await services.keyValues.read<string>(PENDING + id);
  if (address === null) return true;
  const isGone = await services
    .backend(address)
    .revokeShare(id)
    .then(
      () => true,
      (error: unknown) => error instanceof BackendError && error.code === 'no_such_link',
    );
  if (isGone) await services.keyValues.remove(PENDING + id);
  return isGone;
}

/** Says whether every server has now been told. */
export async function sendRevocations(services: Services): Promise<boolean> {
  const ids = await pendingRevocations(services);
  return (await Promise.all(ids.map((id) => sendRevocation(services, id)))).every(Boolean);
}

/** Needs no connection: what is noted here is sent until its server confirms it. */
export async function noteRevocations(services: Services, links: ShareLink[]): Promise<void> {
  const open = links.filter(({ revoked }) => !revoked);
  for (const link of open) await services.keyValues.write(PENDING + link.id, link.serverAddress);
  await services.store.write(async ({ shareLinks }) => {
    for (const { id } of open) await shareLinks.update(id, { revoked: true });
  });
}

/** Says whether the servers confirmed it; if not, they are told later. */
export async function revokeAllLinks(services: Services): Promise<boolean> {
  await noteRevocations(services, await services.store.read(({ shareLinks }) => shareLinks.list()));
  return sendRevocations(services);
}
