import { type Balance, FREE_EXPLANATIONS_PER_DAY } from '@lts/protocol';

/** AI explanations left today, where those still in the queue hold their place. */
export function explanationsLeft(balance: Balance | null, queued: number, now: number): number {
  if (balance?.isMember) return Infinity;
  const resetAt = balance?.explanationsResetAt;
  const isNewDay = !!resetAt && Date.parse(resetAt) <= now;
  const used = isNewDay ? 0 : (balance?.explanationsUsedToday ?? 0);
  return Math.max(0, FREE_EXPLANATIONS_PER_DAY - used - queued);
}
