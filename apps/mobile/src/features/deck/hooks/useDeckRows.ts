import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { DECK_FILTERS, type DeckFilter } from '@/domain/cards/deckFilter';
import type { DeckPageQuery, DeckRow } from '@/domain/ports/deckQueries';
import { useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';

const PAGE_ROWS = 60;

export function useDeckRows(filter: DeckFilter, search: string): UseInfiniteQueryResult<DeckRow[]> {
  const { store } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.deckRows(filter, search),
    queryFn: ({ pageParam: after }) =>
      store.read(({ cards }) =>
        cards.deckPage({ states: DECK_FILTERS[filter], search, after, limit: PAGE_ROWS }),
      ),
    initialPageParam: null as DeckPageQuery['after'],
    getNextPageParam: (page) => (page.length === PAGE_ROWS ? page.at(-1) : undefined),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    // A list that was scrolled far would be read again, page by page, on coming back to it.
    gcTime: 0,
    meta: { watched: ['cards'] },
  });
}
