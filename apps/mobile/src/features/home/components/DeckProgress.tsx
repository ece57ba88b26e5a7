import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import type { DeckTotals } from '@/domain/ports/studyQueries';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

export function DeckProgress({ cardCount, settledCount }: DeckTotals): ReactElement {
  const { home } = useCatalogue();
  // Rounded down, so that 100% means all of it.
  const title = home.finished(Math.floor((100 * settledCount) / cardCount));
  return (
    <Panel>
      <AppText isBold>{title}</AppText>
      <Meter share={settledCount / cardCount} label={title} />
      <AppText variant="secondary" tone="muted">
        {home.finishedDetail(settledCount, cardCount)}
      </AppText>
    </Panel>
  );
}
