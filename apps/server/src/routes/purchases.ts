import { purchaseRequestSchema, type PurchaseResponse } from '@lts/protocol';

import { accountIdOf } from '../accounts/tokens';
import { creditPayment } from '../ledger/purchases';
import { verifyReceipt } from '../ledger/receipts';
import type { Routes } from './routes';

export const purchaseRoutes: Routes = async (app, { database, ledger, clock, settings }) => {
  app.post(
    '/purchases',
    { schema: { body: purchaseRequestSchema } },
    async ({ caller, body }): Promise<PurchaseResponse> => {
      const payment = verifyReceipt(body.receipt, settings);
      const buyer = { deviceId: caller.deviceId, accountId: accountIdOf(caller) };
      const status = await creditPayment(database, payment, buyer, clock.nowMs());
      return { status, balance: await ledger.balance(caller) };
    },
  );
};
