import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

export function NotRecordedMark(): ReactElement {
  const { live } = useCatalogue();
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name="privacy" tone="secondary" size={14} />
      <AppText variant="caption" tone="secondary" className="shrink">
        {live.notRecorded}
      </AppText>
    </View>
  );
}
