import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

/** How often a card has come back, once it has. */
export function ReturnsBadge({ count }: { count: number }): ReactElement | null {
  const { returns } = useCatalogue();
  if (count === 0) return null;
  return (
    <View className="max-w-full flex-row">
      <Badge tone="gold" icon="gold" label={returns.times(count)} />
    </View>
  );
}
