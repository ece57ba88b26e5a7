import { useStore } from 'zustand';

import { isRunning } from '@/domain/live/liveState';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useIsOnline } from '@/features/shell/hooks/useServices';
import type { Glyph } from '@/theme/icons';

import type { LiveSession } from '../services/LiveSession';

interface Control {
  icon: Glyph;
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

/** The props of the Pause or Resume button, and of Stop. */
export function useLiveControls(session: LiveSession): {
  isPaused: boolean;
  toggle: Control;
  stop: Control;
} {
  const { live } = useCatalogue();
  const isOnline = useIsOnline();
  const status = useStore(session.state, (state) => state.status);
  const isPaused = status === 'paused';
  const isOver = !isPaused && !isRunning({ status });
  return {
    isPaused,
    toggle: isPaused
      ? {
          icon: 'listen',
          label: live.resume,
          isDisabled: !isOnline,
          onPress: () => session.resume(),
        }
      : { icon: 'pause', label: live.pause, isDisabled: isOver, onPress: () => session.pause() },
    stop: {
      icon: 'stop',
      label: live.stop,
      isDisabled: isOver,
      onPress: () => void session.stop(),
    },
  };
}
