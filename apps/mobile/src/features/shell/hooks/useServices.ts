import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Services } from '@/domain/ports/services';
import type { Watchable } from '@/domain/ports/storage';
import type { Profile } from '@/domain/profile';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it.');
  return services;
}

export function useWatched<Value>(watchable: Watchable<Value>): Value {
  return useSyncExternalStore(watchable.subscribe, watchable.get);
}

export function useProfile(): Profile {
  return useWatched(useServices().profile);
}

export function useIsOnline(): boolean {
  return useWatched(useServices().isOnline);
}
