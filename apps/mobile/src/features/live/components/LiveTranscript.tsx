import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import type { LiveLine } from '@/domain/live/liveState';
import { useIsSelecting } from '@/features/cards/hooks/useSelection';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { shadows } from '@/theme/shadows';

import { useFollowing } from '../hooks/useFollowing';
import { useRecentTouch } from '../hooks/useRecentTouch';
import { useSelectionInView } from '../hooks/useSelectionInView';
import { TranscriptLine } from './TranscriptLine';

const keyOf = ({ id }: LiveLine): string => id;
const renderLine = ({ item }: { item: LiveLine }): ReactElement => <TranscriptLine line={item} />;

interface LiveTranscriptProps {
  lines: LiveLine[];
  /** Shown until the first line. */
  children: ReactNode;
}

export function LiveTranscript({ lines, children }: LiveTranscriptProps): ReactElement {
  const { live } = useCatalogue();
  const list = useRef<FlashListRef<LiveLine>>(null);
  const isSelecting = useIsSelecting();
  // A tap is lost if a new line moves the list between the finger's landing and its lifting.
  const { isTouched, touchProps } = useRecentTouch();
  // FlashList's own scrollToEnd waits a turn, and throws if the screen has closed by then.
  const scroller = useCallback(() => list.current?.getNativeScrollRef(), []);
  const { isFollowing, follow, scrollProps } = useFollowing(scroller, isSelecting || isTouched);
  return (
    <View
      role="region"
      aria-label={live.transcript}
      className="flex-1"
      onLayout={useSelectionInView(list)}
      {...touchProps}
    >
      {lines.length === 0 ? (
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-4 p-4">
          {children}
        </ScrollView>
      ) : (
        <FlashList
          ref={list}
          tabIndex={0}
          data={lines}
          keyExtractor={keyOf}
          renderItem={renderLine}
          {...scrollProps}
        />
      )}
      {!isFollowing && !isSelecting && (
        <View className="absolute bottom-3 self-center rounded-xl" style={shadows.large}>
          <Button isCompact tone="primary" icon="latest" label={live.latest} onPress={follow} />
        </View>
      )}
    </View>
  );
}
