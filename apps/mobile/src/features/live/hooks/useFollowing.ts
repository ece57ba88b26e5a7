import { useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_END_PX = 32;

interface Following {
  isFollowing: boolean;
  follow(): void;
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
  >;
}

/** Keeps a growing list at its end, until the reader scrolls back or while `isHeld`. */
export function useFollowing(
  scroller: () => ScrollView | null | undefined,
  isHeld = false,
): Following {
  const [isFollowing, setFollowing] = useState(true);
  const lastOffset = useRef(0);
  const isPinned = isFollowing && !isHeld;

  function keepUp(): void {
    if (isPinned) scroller()?.scrollToEnd({ animated: false });
  }
  useEffect(keepUp, [isPinned, scroller]);

  return {
    isFollowing,
    follow: () => setFollowing(true),
    scrollProps: {
      scrollEventThrottle: 16,
      onLayout: keepUp,
      onContentSizeChange: keepUp,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        // New lines move the end away too, so only a move upwards counts as leaving it.
        const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
        if (fromEnd <= NEAR_END_PX) setFollowing(true);
        else if (contentOffset.y < lastOffset.current) setFollowing(false);
        lastOffset.current = contentOffset.y;
      },
    },
  };
}
