import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { Section } from '@/components/Section';
import { dateOfDay, type Day } from '@/domain/days';
import type { ReturnOfPhrase } from '@/domain/ports/historyTables';
import { ReturnRow } from '@/features/returns/components/ReturnRow';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { paths } from '@/features/shell/services/navigation';

interface LatestReturnsProps {
  latest: ReturnOfPhrase[];
  today: Day;
}

export const LatestReturns = memo(function LatestReturns({
  latest,
  today,
}: LatestReturnsProps): ReactElement {
  const { common, home, review } = useCatalogue();
  const formatDate = useDateFormat();
  return (
    <Section title={home.latestReturns}>
      {latest.map((heard) => (
        <ReturnRow
          key={heard.id}
          heard={heard}
          when={
            heard.day === today ? review.schedule.today : formatDate(dateOfDay(heard.day), 'PP')
          }
        />
      ))}
      {latest.length === 0 ? (
        <MessagePanel title={home.noReturns} detail={home.noReturnsDetail} />
      ) : (
        <Button
          tone="gold"
          icon="calendar"
          label={common.screens.goldDays}
          onPress={() => router.push(paths.goldDays)}
        />
      )}
    </Section>
  );
});
