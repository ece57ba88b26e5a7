import BottomSheet, { type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Scrim } from '@/components/Scrim';

import { closeCard, openedCard } from '../../services/cardSheet';
import { CardSheet } from './CardSheet';

const SNAP_POINTS = ['100%'];
const SLIDE_MS = 240;
const FRAME_MS = 16;

/** Moves on its very first frame, whose time a busy browser reports as before the start. */
function easeOut(time: number): number {
  'worklet';
  return 1 - (1 - Math.min(1, Math.max(0, time) + FRAME_MS / SLIDE_MS)) ** 3;
}

const SLIDE = { duration: SLIDE_MS, easing: easeOut };
/** Leaves a strip of the screen behind in view, to show that it is still there. */
const TOP_GAP = 40;

function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const fading = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }), [animatedIndex]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fading]}>
      <Scrim onPress={closeCard} />
    </Animated.View>
  );
}

/** Lays the Card sheet over the screens. It stays mounted and measured, so that it opens at once. */
export function CardSheetHost({ children }: { children: ReactNode }): ReactElement {
  const opened = useStore(openedCard);
  const sheet = useRef<BottomSheet>(null);
  // The card stays drawn while the sheet slides away.
  const [shown, setShown] = useState(opened);
  if (opened && opened !== shown) setShown(opened);

  // Only a pull closes the sheet by itself. The end of the last card's slide may be reported after
  // the next card has opened, and must not close that one.
  const wasTouched = useRef(false);
  const noteTouch = (): void => void (wasTouched.current = true);

  const path = usePathname();
  useEffect(closeCard, [path]);
  useEffect(() => {
    if (!opened) {
      sheet.current?.close();
      const timer = setTimeout(() => setShown(null), SLIDE_MS);
      return () => clearTimeout(timer);
    }
    wasTouched.current = false;
    Keyboard.dismiss();
    sheet.current?.expand();
  }, [opened]);

  return (
    <>
      <View
        // Kept as a view of its own, or hiding it would move every screen to a new native parent.
        collapsable={false}
        aria-hidden={!!opened}
        {...{ inert: !!opened }}
        className="flex-1"
      >
        {children}
      </View>
      <BottomSheet
        ref={sheet}
        index={-1}
        snapPoints={SNAP_POINTS}
        topInset={useSafeAreaInsets().top + TOP_GAP}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        animationConfigs={SLIDE}
        onClose={() => {
          if (!wasTouched.current) return;
          closeCard();
          setShown(null);
        }}
        // By default the whole sheet is one slider to a screen reader, which hides its controls.
        accessible={false}
        accessibilityRole={null as never}
        accessibilityLabel={null as never}
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={shown ? Backdrop : undefined}
      >
        <View className="flex-1" onTouchStart={noteTouch} onPointerDown={noteTouch}>
          {shown && <CardSheet key={shown.cardId} {...shown} />}
        </View>
      </BottomSheet>
    </>
  );
}
