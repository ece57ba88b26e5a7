import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { TableName, Tables } from '@/domain/ports/store';

import { useServices } from './useServices';

/** Reads the local database, and reads it again whenever one of `watched` is written to. */
export function useLocalQuery<Data>(
  queryKey: QueryKey,
  watched: TableName[],
  read: (tables: Tables) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn' | 'meta'>,
): UseQueryResult<Data> {
  const { store } = useServices();
  return useQuery({ queryKey, queryFn: () => store.read(read), meta: { watched }, ...options });
}
