import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type Day, localDay, MINUTE_MS } from '@/domain/days';

import { useServices } from './useServices';

/** Follows midnight and travel. A timer set for midnight would not, since phones sleep. */
export function useToday(): Day {
  const { now } = useServices();
  const [today, setToday] = useState(() => localDay(now()));
  useEffect(() => {
    const check = (): void => setToday(localDay(now()));
    const timer = setInterval(check, MINUTE_MS);
    const waking = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [now]);
  return today;
}
