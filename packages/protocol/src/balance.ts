import { z } from 'zod';

export const FREE_SECONDS = 3600;
export const MEMBER_SECONDS = 18000;
export const FREE_EXPLANATIONS_PER_DAY = 3;

export const deviceRequestSchema = z.object({ deviceId: z.string().trim().min(1).max(200) });
export const tokenResponseSchema = z.object({ token: z.string() });

export const balanceSchema = z.object({
  freeSecondsLeft: z.number().int(),
  packSeconds: z.number().int(),
  memberSecondsLeft: z.number().int(),
  memberPeriodEnd: z.iso.datetime().nullable(),
  isMember: z.boolean(),
  trialUsed: z.boolean(),
  explanationsUsedToday: z.number().int(),
  explanationsResetAt: z.iso.datetime().nullable(),
});
export type Balance = z.infer<typeof balanceSchema>;

export function totalSecondsLeft(balance: Balance): number {
  return balance.freeSecondsLeft + balance.memberSecondsLeft + balance.packSeconds;
}
