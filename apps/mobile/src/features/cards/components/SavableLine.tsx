import type { Span } from '@lts/protocol';
import { memo, type ReactElement, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { linePieces } from '@/domain/cards/linePieces';
import { drawnSpans } from '@/domain/returns/drawnSpans';
import type { Segment } from '@/domain/sessions/session';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { useSavePhrase } from '../hooks/useSavePhrase';
import { select, useSelectedSpan } from '../hooks/useSelection';
import { openCard } from '../services/cardSheet';
import { LineWord } from './LineWord';

interface SavableLineProps {
  segment: Segment;
}

/** Every line of a Session shares the one query. */
function useIsSaved({ id, sessionId, suggested }: Segment): boolean {
  const { data } = useLocalQuery(
    queryKeys.savedSpans(sessionId),
    ['cards'],
    ({ cards }) => cards.savedSpans(sessionId),
    { staleTime: Infinity },
  );
  return !!data?.some(
    ({ segmentId, start, end }) =>
      segmentId === id && start === suggested.start && end === suggested.end,
  );
}

/** A screen reader's double tap, or a keyboard's Enter, where fingers tap single words. */
function activatedBy(onActivate: () => void): ViewProps {
  const onKeyDown = ({ key }: { key: string }): void => {
    if (key === 'Enter') onActivate();
  };
  return {
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
    tabIndex: 0,
    ...({ onKeyDown } as ViewProps),
  };
}

/** Of what is drawn here, only gold changes once a line is final. Its translation changes often. */
function looksTheSame(
  { segment: before }: SavableLineProps,
  { segment: after }: SavableLineProps,
): boolean {
  return before.id === after.id && before.gold === after.gold;
}

/** A final line's words, to select from, and the button that saves its suggested phrase. */
export const SavableLine = memo(function SavableLine({ segment }: SavableLineProps): ReactElement {
  const { cards, returns } = useCatalogue();
  const save = useSavePhrase();
  const selected = useSelectedSpan(segment.id);
  const isSaved = useIsSaved(segment);
  const pieces = useMemo(() => linePieces(segment), [segment]);
  const textOf = ({ start, end }: Span): string => segment.text.slice(start, end);
  const span = selected ?? segment.suggested;
  const returned = drawnSpans(segment.gold).map((gold) => returns.cameBack(textOf(gold)));
  const goldCardId = segment.gold.find(
    ({ start, end }) => start === span.start && end === span.end,
  )?.cardId;
  const showsSaved = (isSaved || !!goldCardId) && !selected;

  return (
    <View className="flex-row items-start gap-2">
      <View
        testID="line-words"
        accessible
        role="group"
        aria-label={[segment.text, ...returned].join(' ')}
        accessibilityLanguage={segment.lang}
        accessibilityHint={cards.selectHint}
        {...activatedBy(() => select(segment, segment.suggested))}
        className="min-w-0 flex-1 flex-row flex-wrap items-center pt-1"
      >
        {pieces.map((piece, place) => (
          // By place, so that a recycled row reuses its words' views.
          <LineWord key={place} segment={segment} piece={piece} selected={selected} />
        ))}
      </View>
      <RoundButton
        icon={showsSaved ? 'chosen' : 'save'}
        tone={showsSaved ? 'success' : 'primary'}
        label={(showsSaved ? cards.openSaved : cards.savePhrase)(textOf(span))}
        onPress={() => (goldCardId && !selected ? openCard(goldCardId) : save({ segment, span }))}
      />
    </View>
  );
}, looksTheSame);
