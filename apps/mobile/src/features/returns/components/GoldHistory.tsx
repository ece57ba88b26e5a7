import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import type { Card } from '@/domain/cards/card';
import type { ReturnEvent } from '@/domain/review/history';
import { canReturn } from '@/domain/review/progress';
import { ConfirmDialog } from '@/features/shell/components/ConfirmDialog';
import { Loaded } from '@/features/shell/components/Loaded';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { removeReturn } from '../services/removeReturn';
import { HeardLine } from './HeardLine';
import { SettlingProgress } from './SettlingProgress';
import { Timeline } from './Timeline';

export function GoldHistory({ card }: { card: Card }): ReactElement {
  const { returns } = useCatalogue();
  const services = useServices();
  const [disputed, setDisputed] = useState<ReturnEvent | null>(null);
  const events = useLocalQuery(queryKeys.returnsOfCard(card.id), ['returns'], async (tables) =>
    (await tables.returns.ofCards([card.id])).sort((a, b) => a.at - b.at),
  );
  const remove = useAction((heard: ReturnEvent) =>
    removeReturn(services, heard).finally(() => setDisputed(null)),
  );
  return (
    <Section title={returns.history}>
      <Loaded query={events}>
        {(heard) => (
          <Panel>
            <Timeline card={card} events={heard} onDispute={setDisputed} />
            {(!canReturn(card) || heard.length === 0) && (
              <AppText variant="secondary" tone="muted">
                {canReturn(card) ? returns.waiting : returns.needsReview}
              </AppText>
            )}
          </Panel>
        )}
      </Loaded>
      {canReturn(card) && <SettlingProgress card={card} />}
      {disputed && (
        <ConfirmDialog
          isDestructive
          title={returns.notItTitle}
          detail={returns.notItDetail}
          confirmLabel={returns.remove}
          isBusy={remove.isRunning}
          onConfirm={() => remove.run(disputed)}
          onCancel={() => setDisputed(null)}
        >
          <HeardLine heard={disputed} lang={card.lang} />
        </ConfirmDialog>
      )}
    </Section>
  );
}
