import { MEMBER_SECONDS, PACK_SECONDS, type PurchaseKind } from '@lts/protocol';

import { BackendError } from '@/domain/ports/backend';
import type { Payment } from '@/domain/ports/billing';
import type { Services } from '@/domain/ports/services';
import { readAccount } from '@/features/account/services/account';
import { queryClient } from '@/features/shell/services/queryClient';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { keepBalance } from './balance';

export interface Purchase {
  id: string;
  kind: PurchaseKind;
  status: 'pending' | 'paid' | 'failed' | 'refunded';
  secondsGranted: number;
  createdAt: number;
  /** Null until the store has approved the payment. */
  receipt: string | null;
  /** The receipt goes to this server and account, and to no other. */
  address: string;
  email: string;
}

/** Keys that start with `pending:` outlive "Delete all local data". */
const PENDING_PREFIX = 'pending:purchase:';
const SETTLED_PREFIX = 'purchase:';
const FINAL_REFUSALS = ['bad_receipt', 'receipt_used', 'purchases_off'];
const SECONDS_BY_KIND = { ...PACK_SECONDS, membership: MEMBER_SECONDS };

/** Purchases that `buy` is still seeing through, which a retry must leave alone. */
const underWay = new Set<string>();

async function keep({ keyValues }: Services, purchase: Purchase): Promise<Purchase> {
  const isPending = purchase.status === 'pending';
  await keyValues.write((isPending ? PENDING_PREFIX : SETTLED_PREFIX) + purchase.id, purchase);
  if (!isPending) await keyValues.remove(PENDING_PREFIX + purchase.id);
  void queryClient.invalidateQueries({ queryKey: queryKeys.purchases });
  return purchase;
}

async function ownerOf(services: Services): Promise<Pick<Purchase, 'address' | 'email'> | null> {
  const backend = services.backend();
  const account = await readAccount(services, backend);
  return account && { address: backend.address, email: account.email };
}

/** The signed-in account's purchases on this device, newest first. */
export async function readPurchases(services: Services): Promise<Purchase[]> {
  const owner = await ownerOf(services);
  const byId = new Map<string, Purchase>();
  const keys = await services.keyValues.keys();
  for (const prefix of [SETTLED_PREFIX, PENDING_PREFIX]) {
    for (const key of keys.filter((name) => name.startsWith(prefix))) {
      const purchase = await services.keyValues.read<Purchase>(key);
      if (purchase && purchase.address === owner?.address && purchase.email === owner.email) {
        byId.set(purchase.id, purchase);
      }
    }
  }
  return [...byId.values()].sort((a, b) => b.createdAt - a.createdAt);
}

/** Throws where the server gave no final answer. */
async function askServer(
  services: Services,
  purchase: Purchase,
  receipt: string,
): Promise<Purchase> {
  try {
    const { status, balance } = await services.backend(purchase.address).confirmPurchase(receipt);
    await keepBalance(services, purchase.address, balance);
    const secondsGranted = status === 'paid' ? SECONDS_BY_KIND[purchase.kind] : 0;
    return { ...purchase, receipt, status, secondsGranted };
  } catch (error) {
    if (!(error instanceof BackendError && FINAL_REFUSALS.includes(error.code))) throw error;
    return { ...purchase, status: 'failed' };
  }
}

/** The receipt is kept before it is sent, and stays pending until the server has answered. */
async function settle(
  services: Services,
  purchase: Purchase,
  payment?: Payment,
): Promise<Purchase> {
  const receipt = purchase.receipt ?? payment?.receipt;
  if (!receipt) {
    return payment?.status === 'pending'
      ? purchase
      : keep(services, { ...purchase, status: 'failed' });
  }
  const paid = await keep(services, { ...purchase, receipt });
  const answered = await askServer(services, paid, receipt).catch(() => null);
  return answered ? keep(services, answered) : paid;
}

async function draft(services: Services, id: string, kind: PurchaseKind): Promise<Purchase> {
  const owner = await ownerOf(services);
  if (!owner) throw new BackendError(403, 'account_required');
  const createdAt = services.now();
  return { id, kind, status: 'pending', secondsGranted: 0, createdAt, receipt: null, ...owner };
}

export async function buy(services: Services, kind: PurchaseKind): Promise<Purchase> {
  const purchase = await draft(services, services.newId(), kind);
  underWay.add(purchase.id);
  try {
    await keep(services, purchase);
    return await settle(services, purchase, await services.billing.purchase(kind, purchase.id));
  } finally {
    underWay.delete(purchase.id);
  }
}

/** Takes each pending purchase as far as it can go, and gives them as they then stand. */
export async function retryPurchases(services: Services): Promise<Purchase[]> {
  const skipped = new Set(underWay);
  const pending = (await readPurchases(services)).filter(
    ({ id, status }) => status === 'pending' && !skipped.has(id) && !underWay.has(id),
  );
  const payments = pending.some(({ receipt }) => !receipt) ? await services.billing.restore() : [];
  const results: Purchase[] = [];
  for (const purchase of pending) {
    const payment = payments.find(({ id }) => id === purchase.id);
    results.push(await settle(services, purchase, payment));
  }
  return results;
}

/** Sends every receipt that the store holds. The server credits none twice. */
export async function restorePurchases(services: Services): Promise<void> {
  const known = new Map((await readPurchases(services)).map((purchase) => [purchase.id, purchase]));
  for (const { id, kind, receipt } of await services.billing.restore()) {
    const awaitsAnotherAccount =
      !known.has(id) && (await services.keyValues.read(PENDING_PREFIX + id)) !== null;
    if (!receipt || awaitsAnotherAccount) continue;
    const answered = await askServer(
      services,
      known.get(id) ?? (await draft(services, id, kind)),
      receipt,
    );
    if (answered.status !== 'failed') await keep(services, answered);
  }
}
