import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-3">
      <AppText variant="section" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
