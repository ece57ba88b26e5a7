import type { PurchaseKind } from '@lts/protocol';

import type { Kept } from './storage';

export interface Product {
  kind: PurchaseKind;
  /** As the store writes it, with its currency. */
  price: string;
}

/** What the store says of one payment. Only the server's word on the receipt grants anything. */
export interface Payment {
  id: string;
  kind: PurchaseKind;
  status: 'approved' | 'pending' | 'failed';
  /** Null unless approved. */
  receipt: string | null;
}

export const TEST_OUTCOMES = ['approved', 'failed', 'pending'] as const;

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** The store keeps `id` with the payment, so that a killed app can find it again. */
  purchase(kind: PurchaseKind, id: string): Promise<Payment>;
  /** Every payment that the store knows of, as it now stands. */
  restore(): Promise<Payment[]>;
  /** The kinds that the store has been paid for. */
  entitlements(): Promise<PurchaseKind[]>;
  /** How payments turn out. Only an adapter that takes no money has this. */
  testSwitch?: Kept<{ outcome: Payment['status'] }>;
}
