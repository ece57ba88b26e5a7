import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

const TIPS = [
  ['place', 'listen'],
  ['save', 'save'],
  ['call', 'speak'],
] as const;

export function ListenTips(): ReactElement {
  const { waiting } = useCatalogue().live;
  return (
    <>
      <AppText variant="section" role="heading" aria-level={2}>
        {waiting.title}
      </AppText>
      {TIPS.map(([name, icon]) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-primary-tint">
            <Icon name={icon} tone="primary" size={18} />
          </View>
          <AppText variant="secondary" tone="muted" className="flex-1">
            {waiting[name]}
          </AppText>
        </View>
      ))}
    </>
  );
}
