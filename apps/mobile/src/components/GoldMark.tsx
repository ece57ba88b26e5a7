import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { colors } from '@/theme/colors';

const GRADIENT = [colors.gold.light, colors.gold.DEFAULT] as const;
const STAR = '10,1 12.8,7.1 19.5,7.9 14.6,12.5 15.9,19.1 10,15.8 4.1,19.1 5.4,12.5 0.5,7.9 7.2,7.1';
const TOP = { x: 0, y: 0 };
const BOTTOM = { x: 0, y: 1 };

/** Fills its parent with gold. It runs downward, so that words side by side join without a seam. */
export function GoldFill(): ReactElement {
  return (
    <LinearGradient colors={GRADIENT} start={TOP} end={BOTTOM} style={StyleSheet.absoluteFill} />
  );
}

/** A shape, since an icon font would put a stray character in the middle of the line's text. */
export function GoldStar({ size = 12 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 20 20">
        <Polygon points={STAR} fill={colors.gold.ink} />
      </Svg>
    </View>
  );
}

interface GoldMarkProps {
  /** A phrase drawn word by word, so that it can wrap, has its star and corners at its ends only. */
  isFirst?: boolean;
  isLast?: boolean;
  /** Text in the gold tone. */
  children: ReactNode;
}

/** The line that holds it gives the spoken label. */
export function GoldMark({ isFirst = true, isLast = true, children }: GoldMarkProps): ReactElement {
  return (
    <View
      testID="gold-mark"
      className={`max-w-full flex-row items-center gap-0.5 overflow-hidden ${isFirst ? 'rounded-l-md pl-1' : ''} ${isLast ? 'rounded-r-md pr-1' : ''}`}
    >
      <GoldFill />
      {isFirst && <GoldStar />}
      <View className="shrink">{children}</View>
    </View>
  );
}
