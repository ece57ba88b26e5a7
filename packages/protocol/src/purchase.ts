import { z } from 'zod';

import { balanceSchema } from './balance';

export const PURCHASE_KINDS = ['pack1h', 'pack5h', 'membership'] as const;
export const purchaseKindSchema = z.enum(PURCHASE_KINDS);
export type PurchaseKind = z.infer<typeof purchaseKindSchema>;

export const PACK_SECONDS = { pack1h: 3600, pack5h: 18000 } as const;
export const TRIAL_DAYS = 3;

export const purchaseRequestSchema = z.object({ receipt: z.string().max(20_000) });

export const purchaseResponseSchema = z.object({
  status: z.enum(['paid', 'refunded']),
  balance: balanceSchema,
});
export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;
