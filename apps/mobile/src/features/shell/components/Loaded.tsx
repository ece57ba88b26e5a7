import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { Skeleton } from '@/components/Skeleton';

import { useCatalogue } from '../hooks/useCatalogue';

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** A query's data, or its skeleton, or its failure with a way to try again. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { common } = useCatalogue();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton label={common.loading} />;
  return (
    <MessagePanel title={common.loadFailed}>
      <Button tone="primary" icon="retry" label={common.retry} onPress={query.refetch} />
    </MessagePanel>
  );
}
