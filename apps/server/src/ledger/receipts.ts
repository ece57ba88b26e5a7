import { type PurchaseKind, purchaseKindSchema } from '@lts/protocol';
import { z } from 'zod';

import { Refusal } from '../refusal';
import type { Settings } from '../settings';

export interface Payment {
  /** The store's id for the transaction. */
  id: string;
  kind: PurchaseKind;
}

const localReceiptSchema = z.tuple([z.literal('local'), purchaseKindSchema, z.guid()]);

/** The payment that a receipt proves. A store's receipts would be checked here. */
export function verifyReceipt(receipt: string, { TEST_PURCHASES }: Settings): Payment {
  const parts = localReceiptSchema.safeParse(receipt.split(':'));
  if (!parts.success) throw new Refusal(400, 'bad_receipt', 'This is not a receipt.');
  if (!TEST_PURCHASES) {
    throw new Refusal(403, 'purchases_off', 'Buying is not set up on this server.');
  }
  const [, kind, id] = parts.data;
  return { id: id.toLowerCase(), kind };
}
