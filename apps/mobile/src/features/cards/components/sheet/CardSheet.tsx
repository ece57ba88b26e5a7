import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Loaded } from '@/features/shell/components/Loaded';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { useModalKeys } from '../../hooks/useModalKeys';
import { closeCard, type OpenedCard } from '../../services/cardSheet';
import { CardBody } from './CardBody';

export function CardSheet({ cardId, occasion }: OpenedCard): ReactElement {
  const { cards, common } = useCatalogue();
  const insets = useSafeAreaInsets();
  const frame = useRef<View>(null);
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
      <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />
      <View className="flex-row items-center gap-2 px-4 pb-1">
        {occasion !== 'opened' && <Icon name="chosen" tone="success" />}
        <AppText variant="header" role="heading" aria-level={1} className="flex-1">
          {cards.titles[occasion]}
        </AppText>
        <RoundButton icon="close" label={common.close} onPress={closeCard} />
      </View>
      <BottomSheetScrollView>
        <View className="gap-6 px-4 pt-1" style={{ paddingBottom: insets.bottom + 24 }}>
          <Loaded query={query}>{(card) => card && <CardBody card={card} />}</Loaded>
        </View>
      </BottomSheetScrollView>
    </View>
  );
}
