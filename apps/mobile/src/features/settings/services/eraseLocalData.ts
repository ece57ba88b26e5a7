import type { Services } from '@/domain/ports/services';
import { signOut } from '@/features/account/services/account';
import { emptyCardQueues } from '@/features/cards/services/CardQueue';
import { serversUsed } from '@/features/purchase/services/balance';
import { revokeAllLinks } from '@/features/sessions/services/shareLinks';

/** Revocations and receipts that no server has confirmed yet. */
const OWED_PREFIX = 'pending:';

/** Keeps the device id and what is still owed to a server. Safe to run again after a failure. */
export async function eraseLocalData(services: Services): Promise<void> {
  const { profile, store, images, keyValues } = services;
  // First, so that no deletion travels to the account's other devices.
  await profile.update({ syncEnabled: false });
  await revokeAllLinks(services);
  for (const address of await serversUsed(services))
    await signOut(services, services.backend(address));
  await store.eraseAll();
  emptyCardQueues(services);
  await images.eraseAll();
  services.userFiles.discardCopies();
  for (const key of await keyValues.keys()) {
    if (!key.startsWith(OWED_PREFIX)) await keyValues.remove(key);
  }
}
