import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';

import { Icon } from './Icon';

const GRADIENT = [colors.gold.light, colors.gold.DEFAULT] as const;
const TOP = { x: 0, y: 0 };
const BOTTOM = { x: 0, y: 1 };

/** Fills its parent with gold. It runs downward, so that words side by side join without a seam. */
export function GoldFill(): ReactElement {
  return (
    <LinearGradient colors={GRADIENT} start={TOP} end={BOTTOM} style={StyleSheet.absoluteFill} />
  );
}

interface GoldMarkProps {
  /** What a screen reader says. Leave it out inside a control that has a label of its own. */
  label?: string;
  /** A phrase drawn word by word, so that it can wrap, has its star and corners at its ends only. */
  isFirst?: boolean;
  isLast?: boolean;
  /** Text in the gold tone. */
  children: ReactNode;
}

export function GoldMark({
  label,
  isFirst = true,
  isLast = true,
  children,
}: GoldMarkProps): ReactElement {
  return (
    <View
      testID="gold-mark"
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      className={`max-w-full flex-row items-center gap-0.5 overflow-hidden ${isFirst ? 'rounded-l-md pl-1' : ''} ${isLast ? 'rounded-r-md pr-1' : ''}`}
    >
      <GoldFill />
      {isFirst && <Icon name="gold" tone="gold" size={12} />}
      <View className="shrink">{children}</View>
    </View>
  );
}
