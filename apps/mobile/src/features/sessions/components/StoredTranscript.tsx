import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, type RefObject, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Segment } from '@/domain/sessions/session';
import { TranscriptLine } from '@/features/live/components/TranscriptLine';
import { useSelectionInView } from '@/features/live/hooks/useSelectionInView';
import { Loaded } from '@/features/shell/components/Loaded';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { queryKeys } from '@/features/shell/services/queryKeys';

const PAGE_LINES = 40;
const ANY_PART_VISIBLE = { minimumViewTime: 0 };

export type TranscriptList = FlashListRef<Segment | null>;

interface StoredTranscriptProps {
  list: RefObject<TranscriptList | null>;
  sessionId: string;
  lineCount: number;
  /** The position of the line to open at. */
  marked: number | null;
  header: ReactElement;
}

/** Reads only the page of lines in view and the one on each side, so that length costs nothing. */
export function StoredTranscript({
  list,
  sessionId,
  lineCount,
  marked,
  header,
}: StoredTranscriptProps): ReactElement {
  const { live } = useCatalogue();
  const [page, setPage] = useState(Math.floor((marked ?? 0) / PAGE_LINES));
  const query = useLocalQuery(
    queryKeys.sessionLines(sessionId, page),
    ['segments'],
    async ({ segments }) => {
      const from = Math.max(0, page - 1) * PAGE_LINES;
      return { from, lines: await segments.slice(sessionId, from, (page + 2) * PAGE_LINES - from) };
    },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const nearby = query.data;
  const rows = useMemo(
    () =>
      nearby &&
      Array.from({ length: lineCount }, (_, at) => nearby.lines[at - nearby.from] ?? null),
    [nearby, lineCount],
  );
  const renderRow = useCallback(
    ({ item, index }: { item: Segment | null; index: number }) =>
      item ? <TranscriptLine line={item} isMarked={index === marked} /> : <View className="h-32" />,
    [marked],
  );
  const turnPage = useCallback(
    ({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
      const first = viewableItems[0]?.index;
      if (first != null) setPage(Math.floor(first / PAGE_LINES));
    },
    [],
  );

  return (
    <View
      role="region"
      aria-label={live.transcript}
      className="flex-1"
      onLayout={useSelectionInView(list)}
    >
      <Loaded query={query}>
        {() => (
          <FlashList
            ref={list}
            tabIndex={0}
            data={rows}
            renderItem={renderRow}
            initialScrollIndex={marked || undefined}
            viewabilityConfig={ANY_PART_VISIBLE}
            onViewableItemsChanged={turnPage}
            ListHeaderComponent={header}
          />
        )}
      </Loaded>
    </View>
  );
}
