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
  const last = useRef({ offset: 0, height: 0 });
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
        const now = { offset: contentOffset.y, height: contentSize.height };
        // Lines that come and go move the offset too; only the reader moves it in an unchanged list.
        const isReadingBack =
          now.height === last.current.height && now.offset < last.current.offset;
        if (now.height - layoutMeasurement.height - now.offset <= NEAR_END_PX) setFollowing(true);
        else if (isReadingBack) setFollowing(false);
        last.current = now;
      },
    },
  };
}
