import { createStore } from 'zustand/vanilla';

import type { Kept, KeyValues } from '@/domain/ports/storage';

export async function openKept<Value extends object>(
  keyValues: KeyValues,
  key: string,
  first: Value,
): Promise<Kept<Value>> {
  const stored = await keyValues.read<Partial<Value>>(key);
  const state = createStore<Value>(() => ({ ...first, ...stored }));
  return {
    get: state.getState,
    subscribe: state.subscribe,
    async update(changes) {
      const before = state.getState();
      state.setState(changes);
      await keyValues.write(key, state.getState()).catch((error: unknown) => {
        state.setState(before);
        throw error;
      });
    },
  };
}
