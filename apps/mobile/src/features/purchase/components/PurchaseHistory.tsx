import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';

import type { Purchase } from '../services/purchases';

const SHOWN_PURCHASES = 10;
const STATUS_TONES = {
  pending: 'warning',
  paid: 'success',
  failed: 'danger',
  refunded: 'muted',
} as const;

export function PurchaseHistory({ purchases }: { purchases: Purchase[] }): ReactElement {
  const { purchase } = useCatalogue();
  const formatDate = useDateFormat();
  return (
    <Section title={purchase.history}>
      <Panel role="list">
        {purchases.slice(0, SHOWN_PURCHASES).map(({ id, kind, status, createdAt }) => (
          <View key={id} role="listitem" className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText isBold>{purchase.products[kind]}</AppText>
              <AppText variant="secondary" tone="muted">
                {formatDate(createdAt, 'PPp')}
              </AppText>
            </View>
            <Badge label={purchase.statuses[status]} tone={STATUS_TONES[status]} />
          </View>
        ))}
      </Panel>
    </Section>
  );
}
