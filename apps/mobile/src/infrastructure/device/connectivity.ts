import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { Watchable } from '@/domain/ports/storage';

/** A link is enough: the server may be on a network with no internet. */
function isLinked(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export async function watchConnectivity(): Promise<Watchable<boolean>> {
  const first = isLinked(await getNetworkStateAsync());
  const online = createStore<boolean>(() => first);
  addNetworkStateListener((state) => online.setState(isLinked(state), true));
  return { get: online.getState, subscribe: online.subscribe };
}
