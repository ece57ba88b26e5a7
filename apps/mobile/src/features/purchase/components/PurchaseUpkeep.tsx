import { useQuery } from '@tanstack/react-query';

import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useIsOnline, useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';
import { showNotice } from '@/features/shell/services/toasts';

import { usePurchases } from '../hooks/usePurchases';
import { retryPurchases } from '../services/purchases';

const RETRY_MS = 5000;

/** Sees pending purchases through, at launch and for as long as there are any. */
export function PurchaseUpkeep(): null {
  const { purchase } = useCatalogue();
  const services = useServices();
  const hasPending = usePurchases().some(({ status }) => status === 'pending');
  useQuery({
    queryKey: queryKeys.purchaseRetry,
    enabled: useIsOnline() && hasPending,
    refetchInterval: RETRY_MS,
    async queryFn() {
      const results = await retryPurchases(services);
      if (results.some(({ status }) => status === 'paid')) showNotice(purchase.confirmed);
      return results;
    },
  });
  return null;
}
