import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import {
  type Progress,
  RETURNS_TO_SETTLE,
  settlingConditions,
  STABILITY_DAYS_TO_SETTLE,
} from '@/domain/review/progress';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';

export function SettlingProgress({ card }: { card: Progress }): ReactElement {
  const { settling } = useCatalogue().returns;
  const formatDate = useDateFormat();
  if (card.settledAt !== null) {
    return (
      <Panel>
        <View className="flex-row items-center gap-2">
          <Icon name="settled" tone="success" />
          <AppText isBold tone="success" className="flex-1">
            {settling.done} · {formatDate(card.settledAt, 'PP')}
          </AppText>
        </View>
        <AppText variant="secondary" tone="muted">
          {settling.doneDetail}
        </AppText>
      </Panel>
    );
  }
  const met = settlingConditions(card);
  const days = Math.floor(card.stability);
  const steps: [label: string, isMet: boolean][] = [
    [settling.hasReturned(card.returnCount, RETURNS_TO_SETTLE), met.hasReturned],
    [settling.isStable(days, STABILITY_DAYS_TO_SETTLE), met.isStable],
    [settling.wasRecalled, met.wasRecalled],
  ];
  const sum =
    Math.min(1, card.returnCount / RETURNS_TO_SETTLE) +
    Math.min(1, days / STABILITY_DAYS_TO_SETTLE) +
    Number(met.wasRecalled);
  return (
    <Panel>
      <AppText isBold>{settling.title}</AppText>
      <Meter share={sum / steps.length} label={settling.title} />
      {steps.map(([label, isMet]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${isMet ? settling.met : settling.unmet}`}
          className="flex-row items-center gap-2"
        >
          <Icon name={isMet ? 'settled' : 'unmet'} tone={isMet ? 'success' : 'muted'} size={16} />
          <AppText variant="secondary" tone={isMet ? 'plain' : 'muted'} className="flex-1">
            {label}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}
