import { format } from 'date-fns/format';
import { useCallback, useContext } from 'react';

import { catalogues, dateLocales, type Strings } from '@/strings';
import { InterfaceLangContext } from '@/theme/typography';

export function useCatalogue(): Strings {
  return catalogues[useContext(InterfaceLangContext)];
}

/** Formats a time in the interface's language, by a date-fns pattern such as `PP` or `PPp`. */
export function useDateFormat(): (time: number | Date, pattern: string) => string {
  const locale = dateLocales[useContext(InterfaceLangContext)];
  return useCallback((time, pattern) => format(time, pattern, { locale }), [locale]);
}
