import type { Balance } from '@lts/protocol';

import type { Services } from '@/domain/ports/services';
import { queryClient } from '@/features/shell/services/queryClient';
import { queryKeys } from '@/features/shell/services/queryKeys';

const PREFIX = 'balance:';
const keyOf = (address: string): string => PREFIX + address;

/** The address of every server that has given this device a balance. */
export async function serversUsed({ keyValues }: Services): Promise<string[]> {
  const keys = await keyValues.keys();
  return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
}

/** The last balance that this server gave, for use offline. The server is the authority. */
export function readKeptBalance(
  services: Services,
  address = services.backend().address,
): Promise<Balance | null> {
  return services.keyValues.read<Balance>(keyOf(address));
}

export async function keepBalance(
  services: Services,
  address: string,
  balance: Balance | null,
): Promise<void> {
  await services.keyValues.write(keyOf(address), balance);
  queryClient.setQueryData(queryKeys.keptBalance(address), balance);
}

export async function refreshBalance(services: Services): Promise<Balance> {
  const backend = services.backend();
  const balance = await backend.balance();
  await keepBalance(services, backend.address, balance);
  return balance;
}
