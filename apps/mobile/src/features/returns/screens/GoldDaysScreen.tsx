import { FlashList } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MessagePanel } from '@/components/MessagePanel';
import { clockOf, dateOfDay, type Day, localDay } from '@/domain/days';
import { Loaded } from '@/features/shell/components/Loaded';
import { Page } from '@/features/shell/components/Page';
import { PeriodStepper } from '@/features/shell/components/PeriodStepper';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { useToday } from '@/features/shell/hooks/useToday';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { MonthGrid } from '../components/MonthGrid';
import { ReturnRow } from '../components/ReturnRow';
import { readGoldMonth } from '../services/readGoldMonth';

function OpenDay({ day }: { day: Day | null }): ReactElement {
  const { calendar } = useCatalogue().returns;
  const formatDate = useDateFormat();
  if (!day) return <MessagePanel title={calendar.empty} detail={calendar.emptyDetail} />;
  return (
    <AppText variant="header" role="heading" aria-level={2}>
      {formatDate(dateOfDay(day), calendar.dayPattern)}
    </AppText>
  );
}

export function GoldDaysScreen(): ReactElement {
  const { common, returns } = useCatalogue();
  const formatDate = useDateFormat();
  const today = useToday();
  const [monthsBack, setMonthsBack] = useState(0);
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const first = startOfMonth(subMonths(dateOfDay(today), monthsBack));
  const firstDay = localDay(first.getTime());
  const query = useLocalQuery(
    queryKeys.goldMonth(firstDay, chosenDay),
    ['returns', 'cards'],
    (tables) => readGoldMonth(tables, firstDay, chosenDay),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const perDay = Object.values(query.data?.counts ?? {});
  const total = perDay.reduce((sum, count) => sum + count, 0);
  return (
    <Page isFixed title={common.screens.goldDays}>
      <FlashList
        data={query.data?.heard}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View className="px-4 pb-3">
            <ReturnRow heard={item} when={formatDate(clockOf(item), 'p')} />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3 pt-2">
            <PeriodStepper
              title={formatDate(first, returns.calendar.monthPattern)}
              detail={total > 0 ? returns.calendar.summary(total, perDay.length) : undefined}
              labels={returns.calendar}
              stepsBack={monthsBack}
              onChange={setMonthsBack}
            />
            <Loaded query={query}>
              {(month) => (
                <>
                  <MonthGrid month={month} today={today} onChoose={setChosenDay} />
                  <OpenDay day={month.openDay} />
                </>
              )}
            </Loaded>
          </View>
        }
      />
    </Page>
  );
}
