import { type RefObject, useEffect } from 'react';
import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/** Moves a screen reader into an overlay, and closes that on Android's back button. */
export function useModalKeys(overlay: RefObject<View | null>, onClose: () => void): void {
  useEffect(() => {
    if (overlay.current) AccessibilityInfo.sendAccessibilityEvent(overlay.current, 'focus');
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [overlay, onClose]);
}
