import type { Health } from '@lts/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../services/queryKeys';
import { useIsOnline, useProfile, useServices } from './useServices';

const STEADY_POLL_MS = 60_000;
const CHANGING_POLL_MS = 5000;

export function useServerHealth(): UseQueryResult<Health> {
  const services = useServices();
  const { serverAddress } = useProfile();
  return useQuery({
    queryKey: queryKeys.health(serverAddress),
    queryFn: () => services.backend(serverAddress).health(),
    enabled: useIsOnline(),
    refetchInterval({ state: { data, error } }) {
      const states = [data?.translator, data?.explainer];
      const isSteady = !error && states.every((state) => state === 'ready' || state === 'none');
      return isSteady ? STEADY_POLL_MS : CHANGING_POLL_MS;
    },
  });
}
