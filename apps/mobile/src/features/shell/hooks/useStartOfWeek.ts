import { startOfWeek } from 'date-fns/startOfWeek';
import { useContext } from 'react';

import { dateLocales } from '@/strings';
import { InterfaceLangContext } from '@/theme/typography';

/** Weeks start on Sunday in English and Japanese, and on Monday in Chinese. */
export function useStartOfWeek(): (date: Date) => Date {
  const locale = dateLocales[useContext(InterfaceLangContext)];
  return (date) => startOfWeek(date, { locale });
}
