import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useProfile, useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { type Account, readAccount } from '../services/account';

export function useAccount(): UseQueryResult<Account | null> {
  const services = useServices();
  const { serverAddress } = useProfile();
  return useQuery({
    queryKey: queryKeys.account(serverAddress),
    queryFn: () => readAccount(services, services.backend(serverAddress)),
  });
}
