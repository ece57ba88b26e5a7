import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Skeleton({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-3">
      <View className="h-20 rounded-2xl bg-surface" />
      <View className="h-20 rounded-2xl bg-surface" />
    </View>
  );
}
