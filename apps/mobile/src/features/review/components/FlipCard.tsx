import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { shadows } from '@/theme/shadows';

const HALF_TURN = { duration: 210, useNativeDriver: Platform.OS !== 'web' };

interface FlipCardProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

/** Holds one face at a time, so that a screen reader cannot find the answer early. */
export function FlipCard({ isFlipped, front, back }: FlipCardProps): ReactElement {
  const isStill = useReducedMotion();
  const [edgeOn] = useState(() => new Animated.Value(0));
  const [hasTurned, setTurned] = useState(false);

  useEffect(() => {
    if (!isFlipped || isStill) return;
    const half = hasTurned
      ? Animated.timing(edgeOn, { ...HALF_TURN, toValue: 0, easing: Easing.out(Easing.quad) })
      : Animated.timing(edgeOn, { ...HALF_TURN, toValue: 1, easing: Easing.in(Easing.quad) });
    half.start(({ finished }) => finished && setTurned(true));
    return () => half.stop();
  }, [edgeOn, hasTurned, isFlipped, isStill]);

  const rotateY = edgeOn.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', hasTurned ? '-90deg' : '90deg'],
  });
  return (
    <Animated.View style={{ transform: [{ perspective: 1000 }, { rotateY }] }}>
      <View
        className="min-h-64 justify-center gap-4 rounded-2xl border border-border bg-background p-4"
        style={shadows.large}
      >
        {hasTurned || (isFlipped && isStill) ? back : front}
      </View>
    </Animated.View>
  );
}
