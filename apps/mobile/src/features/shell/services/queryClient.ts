import { QueryClient } from '@tanstack/react-query';

import type { Store, TableName } from '@/domain/ports/store';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The default mode would pause local reads and writes while offline.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export function refreshQueriesOnChange(store: Store): () => void {
  return store.onChange((changed) => {
    const filter = {
      predicate: ({ meta }: { meta?: { watched?: TableName[] } }) =>
        meta?.watched?.some((table) => changed.has(table)) ?? false,
    };
    // A first read that is still under way would otherwise stand, though it is already stale.
    void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
  });
}
