import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import type { Card } from '@/domain/cards/card';
import { nextMidnight } from '@/domain/days';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';

export function ScheduleSection({ card }: { card: Card }): ReactElement {
  const { states, schedule, days } = useCatalogue().review;
  const formatDate = useDateFormat();
  const { now } = useServices();
  const due = card.due < nextMidnight(now()) ? schedule.today : formatDate(card.due, 'PP');
  const facts = [
    [schedule.state, states[card.state]],
    [schedule.due, card.state === 'settled' ? schedule.never : due],
  ];
  if (card.reps > 0) {
    facts.push(
      [
        schedule.stability,
        days(card.stability < 1 ? Number(card.stability.toFixed(1)) : Math.floor(card.stability)),
      ],
      [schedule.difficulty, `${card.difficulty.toFixed(1)} / 10`],
      [schedule.reps, String(card.reps)],
      [schedule.lapses, String(card.lapses)],
    );
  }
  return (
    <Section title={schedule.title}>
      <Panel className="flex-row flex-wrap">
        {facts.map(([name, value]) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${name}: ${value}`}
            className="grow basis-2/5"
          >
            <AppText variant="caption" tone="muted">
              {name}
            </AppText>
            <AppText isBold>{value}</AppText>
          </View>
        ))}
      </Panel>
    </Section>
  );
}
