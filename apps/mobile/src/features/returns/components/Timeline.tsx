import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GoldFill } from '@/components/GoldMark';
import { Icon } from '@/components/Icon';
import type { Card } from '@/domain/cards/card';
import { dateOfDay, daysBetween, localDay } from '@/domain/days';
import type { ReturnEvent } from '@/domain/review/history';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';

import { HeardLine } from './HeardLine';

const RETURNS_PER_PAGE = 10;

interface StopProps {
  icon: 'save' | 'gold' | 'calendar';
  isLast?: boolean;
  children: ReactNode;
}

function Stop({ icon, isLast, children }: StopProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className="h-7 w-7 items-center justify-center overflow-hidden rounded-full bg-muted-tint">
          {icon === 'gold' && <GoldFill />}
          <Icon name={icon} tone={icon === 'gold' ? 'gold' : 'muted'} size={14} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={`min-w-0 flex-1 gap-1 ${isLast ? '' : 'pb-3'}`}>{children}</View>
    </View>
  );
}

function TextButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 justify-center self-start active:opacity-70"
    >
      <AppText isBold variant="secondary" tone="primary">
        {label}
      </AppText>
    </Pressable>
  );
}

interface TimelineProps {
  card: Card;
  /** Oldest first. */
  events: ReturnEvent[];
  onDispute: (heard: ReturnEvent) => void;
}

/** From the day that a card was saved through each of its returns. */
export function Timeline({ card, events, onDispute }: TimelineProps): ReactElement {
  const { returns } = useCatalogue();
  const formatDate = useDateFormat();
  const [shownCount, setShownCount] = useState(RETURNS_PER_PAGE);
  const hiddenCount = Math.max(0, events.length - shownCount);
  const savedDay = localDay(card.createdAt);
  return (
    <View>
      <Stop icon="save" isLast={events.length === 0}>
        <AppText isBold>{returns.saved}</AppText>
        <AppText variant="secondary" tone="muted">
          {formatDate(card.createdAt, 'PP')}
        </AppText>
      </Stop>
      {hiddenCount > 0 && (
        <Stop icon="calendar">
          <TextButton
            label={returns.showEarlier(Math.min(hiddenCount, RETURNS_PER_PAGE))}
            onPress={() => setShownCount(shownCount + RETURNS_PER_PAGE)}
          />
        </Stop>
      )}
      {events.slice(hiddenCount).map((heard, index) => {
        const dayBefore = events[hiddenCount + index - 1]?.day ?? savedDay;
        return (
          <Stop key={heard.id} icon="gold" isLast={heard === events.at(-1)}>
            <AppText isBold>{returns.after(daysBetween(dayBefore, heard.day))}</AppText>
            <AppText variant="secondary" tone="muted">
              {formatDate(dateOfDay(heard.day), 'PP')}
            </AppText>
            <HeardLine heard={heard} lang={card.lang} />
            <TextButton label={returns.notIt} onPress={() => onDispute(heard)} />
          </Stop>
        );
      })}
    </View>
  );
}
