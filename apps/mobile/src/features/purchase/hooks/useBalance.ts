import type { Balance } from '@lts/protocol';
import { useQuery } from '@tanstack/react-query';

import { useIsOnline, useProfile, useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { readKeptBalance, refreshBalance } from '../services/balance';

const RETRY_MS = 5000;

interface BalanceView {
  /** Null until this server has answered once. */
  balance: Balance | null;
  /** Offline, or the server does not answer. */
  isUnreachable: boolean;
}

/** The kept balance at once, then the server's. */
export function useBalance(): BalanceView {
  const services = useServices();
  const { serverAddress } = useProfile();
  const isOnline = useIsOnline();
  const kept = useQuery({
    queryKey: queryKeys.keptBalance(serverAddress),
    queryFn: () => readKeptBalance(services, serverAddress),
    staleTime: Infinity,
  });
  const fresh = useQuery({
    queryKey: queryKeys.serverBalance(serverAddress),
    queryFn: () => refreshBalance(services),
    enabled: isOnline,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : false),
  });
  const balance = kept.data ?? null;
  const isUnreachable = !isOnline || fresh.isError;
  // With no server to ask, the device's clock ends the membership.
  const hasLapsed =
    isUnreachable &&
    balance?.isMember &&
    Date.parse(balance.memberPeriodEnd ?? '') <= services.now();
  return {
    balance: hasLapsed ? { ...balance, isMember: false, memberSecondsLeft: 0 } : balance,
    isUnreachable,
  };
}
