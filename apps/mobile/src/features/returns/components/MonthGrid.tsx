import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfMonth } from 'date-fns/endOfMonth';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GoldFill, GoldStar } from '@/components/GoldMark';
import { dateOfDay, type Day, localDay } from '@/domain/days';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { useStartOfWeek } from '@/features/shell/hooks/useStartOfWeek';

import type { GoldMonth } from '../services/readGoldMonth';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const CELL = 'min-h-11 flex-1 p-0.5';
const FACE = 'flex-1 items-center justify-center overflow-hidden rounded-xl border-2';

interface MonthGridProps {
  month: GoldMonth;
  today: Day;
  onChoose: (day: Day) => void;
}

export function MonthGrid({ month, today, onChoose }: MonthGridProps): ReactElement {
  const { calendar } = useCatalogue().returns;
  const formatDate = useDateFormat();
  const first = dateOfDay(month.firstDay);
  const firstWeek = useStartOfWeek()(first);
  const weeks: Date[] = [];
  for (let week = firstWeek; week <= endOfMonth(first); week = addWeeks(week, 1)) weeks.push(week);

  function cell(date: Date): ReactElement {
    const day = localDay(date.getTime());
    const count = month.counts[day];
    if (date.getMonth() !== first.getMonth()) return <View key={day} className={CELL} />;
    if (!count) {
      return (
        <View key={day} aria-hidden className={CELL}>
          <View className={`${FACE} ${day === today ? 'border-primary' : 'border-transparent'}`}>
            <AppText variant="secondary" tone={day === today ? 'primary' : 'muted'}>
              {date.getDate()}
            </AppText>
          </View>
        </View>
      );
    }
    const isOpen = day === month.openDay;
    return (
      <Pressable
        key={day}
        role="radio"
        aria-checked={isOpen}
        aria-label={calendar.dayLabel(formatDate(date, calendar.dayPattern), count)}
        onPress={() => onChoose(day)}
        className={`${CELL} active:opacity-70`}
      >
        <View className={`${FACE} ${isOpen ? 'border-gold-ink' : 'border-gold'}`}>
          <GoldFill />
          <AppText isBold variant="secondary" tone="gold">
            {date.getDate()}
          </AppText>
          <GoldStar size={10} />
        </View>
      </Pressable>
    );
  }

  return (
    // Reaches into the gutters, so that a day is 44 wide on the smallest phone.
    <View
      role="radiogroup"
      aria-label={formatDate(first, calendar.monthPattern)}
      className="-mx-2.5"
    >
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="caption" tone="muted" className="flex-1 text-center">
            {formatDate(addDays(firstWeek, weekday), 'EEEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week.getTime()} className="flex-row">
          {WEEKDAYS.map((weekday) => cell(addDays(week, weekday)))}
        </View>
      ))}
    </View>
  );
}
