import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Loaded } from '@/features/shell/components/Loaded';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { useModalKeys } from '../../hooks/useModalKeys';
import { closeCard, type OpenedCard } from '../../services/cardSheet';
import { CardBody } from './CardBody';
import { SheetHeader } from './SheetHeader';

const PHRASE_HEIGHT = 48;

export function CardSheet({ cardId, occasion }: OpenedCard): ReactElement {
  const { cards } = useCatalogue();
  const insets = useSafeAreaInsets();
  const frame = useRef<View>(null);
  const [isScrolled, setScrolled] = useState(false);
  const query = useLocalQuery(queryKeys.sheetCard(cardId), ['cards'], (tables) =>
    tables.cards.get(cardId),
  );
  const isDeleted = query.data === null;
  useModalKeys(frame, closeCard);
  useEffect(() => {
    if (isDeleted) closeCard();
  }, [isDeleted]);

  return (
    <View
      ref={frame}
      role="dialog"
      aria-modal
      aria-label={cards.titles.opened}
      tabIndex={-1}
      onAccessibilityEscape={closeCard}
      className="w-full max-w-xl flex-1 self-center overflow-hidden rounded-t-2xl bg-background web:outline-none"
    >
      <SheetHeader card={query.data} occasion={occasion} isScrolled={isScrolled} />
      <BottomSheetScrollView
        // A dialog is this view's child, and would lose its first tap to dismissing the keyboard.
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > PHRASE_HEIGHT)}
      >
        <View className="gap-6 px-4 pt-1" style={{ paddingBottom: insets.bottom + 24 }}>
          <Loaded query={query}>{(card) => card && <CardBody card={card} />}</Loaded>
        </View>
      </BottomSheetScrollView>
    </View>
  );
}
