import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GoldFill } from '@/components/GoldMark';
import { Icon } from '@/components/Icon';
import { PANEL_CLASSES } from '@/components/Panel';
import type { ReturnOfPhrase } from '@/domain/ports/historyTables';
import { openCard } from '@/features/cards/services/cardSheet';
import { shadows } from '@/theme/shadows';
import { useIsCramped } from '@/theme/useIsCramped';

import { HeardLine } from './HeardLine';

interface ReturnRowProps {
  heard: ReturnOfPhrase;
  /** Its day or its time, in words. */
  when: string;
}

export function ReturnRow({ heard, when }: ReturnRowProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Pressable
      role="button"
      onPress={() => openCard(heard.cardId)}
      className={`${PANEL_CLASSES} flex-row items-center active:opacity-70`}
      style={shadows.small}
    >
      <View
        className={`items-center justify-center overflow-hidden rounded-xl ${isCramped ? 'h-8 w-8' : 'h-11 w-11'}`}
      >
        <GoldFill />
        <Icon name="gold" tone="gold" />
      </View>
      <View className="min-w-0 flex-1 gap-0.5">
        <AppText isBold lang={heard.lang} numberOfLines={2}>
          {heard.phrase}
        </AppText>
        <HeardLine heard={heard} lang={heard.lang} />
        <AppText variant="caption" tone="muted">
          {when}
        </AppText>
      </View>
      {!isCramped && <Icon name="forward" tone="muted" />}
    </Pressable>
  );
}
