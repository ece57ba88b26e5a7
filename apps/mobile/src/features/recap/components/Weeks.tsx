import { keepPreviousData } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { subWeeks } from 'date-fns/subWeeks';
import { type ReactElement, useState } from 'react';

import { dateOfDay, localDay } from '@/domain/days';
import { Loaded } from '@/features/shell/components/Loaded';
import { PeriodStepper } from '@/features/shell/components/PeriodStepper';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { useStartOfWeek } from '@/features/shell/hooks/useStartOfWeek';
import { useToday } from '@/features/shell/hooks/useToday';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { readWeek } from '../services/readWeek';
import { WeekSummary } from './WeekSummary';

export function Weeks(): ReactElement {
  const { recap } = useCatalogue();
  const formatDate = useDateFormat();
  const [weeksBack, setWeeksBack] = useState(0);
  const start = useStartOfWeek()(subWeeks(dateOfDay(useToday()), weeksBack));
  const query = useLocalQuery(
    queryKeys.recap(localDay(start.getTime())),
    ['sessions', 'cards', 'returns'],
    (tables) => readWeek(tables, start),
    { placeholderData: keepPreviousData },
  );
  const ends = [start, addDays(start, 6)].map((date) => formatDate(date, recap.dayPattern));
  return (
    <>
      <PeriodStepper
        title={ends.join(' – ')}
        labels={recap}
        stepsBack={weeksBack}
        onChange={setWeeksBack}
      />
      <Loaded query={query}>{(week) => <WeekSummary week={week} />}</Loaded>
    </>
  );
}
