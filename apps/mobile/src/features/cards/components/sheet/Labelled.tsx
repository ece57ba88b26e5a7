import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

/** One part of an explanation, under its name. */
export function Labelled({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-1">
      <AppText isBold variant="caption" tone="muted" role="heading" aria-level={3}>
        {label}
      </AppText>
      {children}
    </View>
  );
}
