import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { ViewProps } from 'react-native';

import { useSelection } from '@/features/cards/hooks/useSelection';

/** An `onLayout` for the list's frame: where the selection bar covers the selected line, it scrolls. */
export function useSelectionInView<Line extends { id: string } | null>(
  list: RefObject<FlashListRef<Line> | null>,
): ViewProps['onLayout'] {
  return ({ nativeEvent: { layout: frame } }) => {
    const { current } = list;
    const selectedId = useSelection.getState().selection?.segment.id;
    if (!current || !selectedId) return;
    const index = current.props.data?.findIndex((line) => line?.id === selectedId) ?? -1;
    const row = index < 0 ? undefined : current.getLayout(index);
    if (!row) return;
    const top = current.getFirstItemOffset() + row.y;
    const offset = Math.min(top, top + row.height - frame.height);
    if (offset > current.getAbsoluteLastScrollOffset()) current.scrollToOffset({ offset });
  };
}
