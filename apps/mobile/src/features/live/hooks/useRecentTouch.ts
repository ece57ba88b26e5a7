import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';

/** Timed, since a finger's lifting is never reported if the words under it have been replaced. */
const TAP_MS = 1000;

/** Whether a tap may be under way inside the view that is given `touchProps`. */
export function useRecentTouch(): { isTouched: boolean; touchProps: ViewProps } {
  const [landings, setLandings] = useState(0);
  useEffect(() => {
    if (landings === 0) return;
    const timer = setTimeout(() => setLandings(0), TAP_MS);
    return () => clearTimeout(timer);
  }, [landings]);
  const land = (): void => setLandings((count) => count + 1);
  // A phone reports only touches, and a browser reports its mouse only as a pointer.
  return { isTouched: landings > 0, touchProps: { onTouchStart: land, onPointerDown: land } };
}
