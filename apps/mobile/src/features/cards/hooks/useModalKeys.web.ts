import { type RefObject, useEffect, useState } from 'react';
import type { View } from 'react-native';

/** Moves the focus into an overlay and back, and closes that on Escape. */
export function useModalKeys(overlay: RefObject<View | null>, onClose: () => void): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const element = overlay.current as unknown as HTMLElement;
    element.focus({ preventScroll: true });
    const closeOnEscape = ({ key }: KeyboardEvent): void => {
      // A dialog above the overlay takes the key for itself.
      const isOnTop = document.querySelectorAll('[role="dialog"]').length === 1;
      if (key === 'Escape' && isOnTop) onClose();
    };
    document.addEventListener('keydown', closeOnEscape);
    return () => {
      document.removeEventListener('keydown', closeOnEscape);
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, [overlay, onClose, opener]);
}
