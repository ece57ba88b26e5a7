import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/account/hooks/useAccount';
import { useProfile, useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { type Purchase, readPurchases } from '../services/purchases';

export function usePurchases(): Purchase[] {
  const services = useServices();
  const queryKey = queryKeys.purchasesOf(useProfile().serverAddress, useAccount().data?.email);
  return useQuery({ queryKey, queryFn: () => readPurchases(services) }).data ?? [];
}
