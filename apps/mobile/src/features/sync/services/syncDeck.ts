import {
  firstPageLength,
  MAX_SYNC_RECORD_BYTES,
  type SyncRecord,
  type SyncRequest,
  type SyncResponse,
} from '@lts/protocol';

import { syncKeyOf } from '@/domain/account/recoveryCode';
import { type Backend, BackendError } from '@/domain/ports/backend';
import type { Seal } from '@/domain/ports/cipher';
import type { Services } from '@/domain/ports/services';
import type { Tables } from '@/domain/ports/store';
import { isSameRecord } from '@/domain/sync/mergeRecords';
import { readAccount } from '@/features/account/services/account';

import { mergeIntoDeck } from './mergeIntoDeck';
import { readCardRecords } from './readCardRecords';
import { type OpenedPage, openPage, sealRecord } from './sealedRecords';

const CARDS_PER_UPLOAD = 200;
const CARDS_PER_COMMIT = 1500;

interface Channel {
  backend: Backend;
  seal: Seal;
  scope: string;
}

interface Upload {
  changes: SyncRecord[];
  revisions: number[];
}

async function openChannel(services: Services): Promise<Channel | null> {
  const { cipher } = services;
  const backend = services.backend();
  const code = (await readAccount(services, backend))?.recoveryCode;
  if (!code) return null;
  return {
    backend,
    seal: await cipher.sealWith(await syncKeyOf(cipher, code)),
    scope: await cipher.sha256(`sync scope:${backend.address}:${code}`),
  };
}

/** Reads all that the server has, then sends whatever differs from it. */
async function startOver(tables: Tables, scope: string): Promise<void> {
  await tables.unsentCards.addAll();
  await tables.syncState.put({ scope, cursor: 0, skipped: 0 });
}

/** Needs an account whose recovery code is on this device. */
export async function turnSyncOn(services: Services): Promise<void> {
  const channel = await openChannel(services);
  if (!channel) throw new BackendError(403, 'account_required');
  await services.store.write((tables) => startOver(tables, channel.scope));
  await services.profile.update({ syncEnabled: true });
}

async function nextUpload({ store }: Services, seal: Seal): Promise<Upload> {
  const { unsent, records } = await store.read(async (tables) => {
    const next = await tables.unsentCards.next(CARDS_PER_UPLOAD);
    const ids = next.map(({ cardId }) => cardId);
    return { unsent: next, records: await readCardRecords(tables, ids) };
  });
  const byId = new Map(records.map((record) => [record.card.id, record]));
  const sealed = await Promise.all(
    unsent
      .filter(({ cardId, isDeleted }) => isDeleted || byId.has(cardId))
      .map(({ cardId }) => sealRecord(seal, cardId, byId.get(cardId) ?? null)),
  );
  const length = firstPageLength(sealed.map(({ body }) => body.length));
  const waiting = new Set(sealed.slice(length).map(({ id }) => id));
  return {
    changes: sealed.slice(0, length),
    revisions: unsent.filter(({ cardId }) => !waiting.has(cardId)).map(({ revision }) => revision),
  };
}

async function applyPage(tables: Tables, page: OpenedPage): Promise<void> {
  const { records, deletedIds, damagedIds } = page;
  const { cards } = await mergeIntoDeck(tables, records, deletedIds);
  const [same, ahead]: [string[], string[]] = [[], []];
  for (const record of records) {
    const merged = cards.get(record.card.id);
    if (merged) (isSameRecord(merged, record) ? same : ahead).push(merged.card.id);
  }
  // Sending this device's copy mends a damaged record.
  await tables.unsentCards.add([...ahead, ...damagedIds]);
  await tables.unsentCards.remove([...same, ...deletedIds]);
}

/** Joins pages, since each commit rewrites most of the indexes. Null where the server has lost records. */
async function exchange(backend: Backend, request: SyncRequest): Promise<SyncResponse | null> {
  try {
    let answer = await backend.sync(request);
    while (answer.hasMore && answer.changes.length < CARDS_PER_COMMIT) {
      const next = await backend.sync({ cursor: answer.cursor, changes: [] });
      answer = { ...next, isStored: false, changes: [...answer.changes, ...next.changes] };
    }
    return answer;
  } catch (error) {
    if (error instanceof BackendError && error.code === 'sync_rewound') return null;
    throw error;
  }
}

/** Runs until this device and the server hold the same. It can be cut off anywhere. */
export async function syncDeck(services: Services): Promise<void> {
  const { store, profile } = services;
  const channel = await openChannel(services);
  let isCaughtUp = false;

  while (profile.get().syncEnabled) {
    const state = await store.read(({ syncState }) => syncState.get());
    // The switch holds only for the server and account that it was turned on for.
    if (!channel || state?.scope !== channel.scope) return profile.update({ syncEnabled: false });
    const { backend, seal, scope } = channel;

    const upload: Upload = isCaughtUp
      ? await nextUpload(services, seal)
      : { changes: [], revisions: [] };
    if (isCaughtUp && upload.revisions.length === 0) return;
    // One card with a history past the server's limit must not hold up the rest.
    const changes = upload.changes.filter(({ body }) => body.length <= MAX_SYNC_RECORD_BYTES);
    const answer = await exchange(backend, { cursor: state.cursor, changes });
    const page = await openPage(seal, answer?.changes ?? []);

    isCaughtUp = await store.write(async (tables) => {
      const current = await tables.syncState.get();
      // All was deleted meanwhile, or another run got here first.
      if (current?.scope !== scope || current.cursor !== state.cursor) return false;
      if (!answer) return startOver(tables, scope).then(() => false);

      if (answer.isStored) await tables.unsentCards.markSent(upload.revisions);
      else await applyPage(tables, page);
      const skipped = answer.isStored
        ? upload.changes.length - changes.length
        : page.damagedIds.length;
      if (answer.cursor !== state.cursor || skipped > 0) {
        await tables.syncState.put({
          scope,
          cursor: answer.cursor,
          skipped: current.skipped + skipped,
        });
      }
      return !answer.hasMore;
    });
  }
}
