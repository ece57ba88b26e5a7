import { type Balance, totalSecondsLeft } from '@lts/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { formatMinutes } from '@/domain/duration';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

/** In the order in which they are spent. */
const KINDS = ['freeSecondsLeft', 'memberSecondsLeft', 'packSeconds'] as const;

export function BalancePanel({ balance }: { balance: Balance }): ReactElement {
  const { purchase } = useCatalogue();
  const total = totalSecondsLeft(balance);
  return (
    <Panel>
      <View>
        <AppText variant="secondary" tone="muted">
          {purchase.timeLeft}
        </AppText>
        <AppText variant="title">{formatMinutes(total)}</AppText>
      </View>
      {KINDS.map((kind) => (
        <View
          key={kind}
          accessible
          role="group"
          aria-label={`${purchase.kinds[kind]}: ${formatMinutes(balance[kind])}`}
          className="flex-row justify-between gap-3"
        >
          <AppText className="shrink">{purchase.kinds[kind]}</AppText>
          <AppText isBold>{formatMinutes(balance[kind])}</AppText>
        </View>
      ))}
      <AppText variant="secondary" tone={total === 0 ? 'danger' : 'muted'}>
        {total === 0 ? purchase.noTimeLeft : purchase.order}
      </AppText>
    </Panel>
  );
}
