import { type Explanation, FREE_EXPLANATIONS_PER_DAY, type Span } from '@lts/protocol';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { explanationsLeft } from '@/domain/cards/allowance';
import type { Card } from '@/domain/cards/card';
import { MembershipPrompt } from '@/features/purchase/components/MembershipPrompt';
import { useBalance } from '@/features/purchase/hooks/useBalance';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServerHealth } from '@/features/shell/hooks/useServerHealth';
import { useServices } from '@/features/shell/hooks/useServices';

import { useCardQueue, useCardRequest } from '../../hooks/useCardQueue';
import { askForExplanation, countQueuedExplanations } from '../../services/completeCard';
import { MarkedText } from '../MarkedText';
import { PartStatus } from '../PartStatus';
import { SayButton } from '../SayButton';
import { Labelled } from './Labelled';

/** Empty where the example uses another form of the phrase. */
function placeOfPhrase({ phrase, notes }: Card, example: string): Span {
  for (const form of [phrase, notes?.headword?.text ?? phrase]) {
    const start = example.toLowerCase().indexOf(form.toLowerCase());
    if (start >= 0) return { start, end: start + form.length };
  }
  return { start: 0, end: 0 };
}

function Written({ card, explanation }: { card: Card; explanation: Explanation }): ReactElement {
  const { cards } = useCatalogue();
  const { usage, example, exampleTranslation } = explanation;
  return (
    <>
      <Labelled label={cards.whenToUse}>
        <AppText>{usage}</AppText>
      </Labelled>
      <Labelled label={cards.example}>
        <View className="flex-row items-center gap-2 rounded-xl border border-border bg-background p-3">
          <View className="min-w-0 flex-1 gap-1">
            <MarkedText text={example} lang={card.lang} mark={placeOfPhrase(card, example)} />
            <AppText variant="secondary" tone="muted">
              {exampleTranslation}
            </AppText>
          </View>
          <SayButton text={example} lang={card.lang} label={cards.playExample} />
        </View>
      </Labelled>
      <AppText variant="caption" tone="muted">
        {cards.aiMayErr}
      </AppText>
    </>
  );
}

function Offer({ onGenerate }: { onGenerate: () => void }): ReactElement {
  const { cards } = useCatalogue();
  const { balance } = useBalance();
  const queued = useStore(useCardQueue().requests, countQueuedExplanations);
  const left = explanationsLeft(balance, queued, useServices().now());
  return (
    <>
      <AppText variant="secondary">{cards.aiOffer}</AppText>
      <Button isCompact icon="ai" label={cards.generate} onPress={onGenerate} />
      {Number.isFinite(left) && (
        <AppText variant="caption" tone="muted" className="text-center">
          {cards.explanationsLeft(left, FREE_EXPLANATIONS_PER_DAY)}
        </AppText>
      )}
    </>
  );
}

export function AiExplanation({ card }: { card: Card }): ReactElement {
  const { cards } = useCatalogue();
  const services = useServices();
  const queue = useCardQueue();
  const request = useCardRequest(card.id, 'explanation');
  const explainer = useServerHealth().data?.explainer;
  const [isAtLimit, setAtLimit] = useState(false);
  const wasAskedHere = useRef(false);

  const generate = useAction(async () => {
    wasAskedHere.current = true;
    setAtLimit(!(await askForExplanation(services, card.id)));
  });
  useEffect(
    () =>
      queue.refusedAtLimit.subscribe((refusal) => {
        if (wasAskedHere.current && refusal?.cardId === card.id) setAtLimit(true);
      }),
    [queue, card.id],
  );

  function content(): ReactElement {
    if (card.explanation) return <Written card={card} explanation={card.explanation} />;
    if (explainer === 'none') {
      return (
        <AppText variant="secondary" tone="muted">
          {cards.noExplainer}
        </AppText>
      );
    }
    if (!request) return <Offer onGenerate={generate.run} />;
    return (
      <PartStatus
        request={request}
        stallReason={explainer && explainer !== 'ready' ? cards.explainer[explainer] : undefined}
        onRetry={generate.run}
      />
    );
  }

  return (
    <Panel testID="ai-explanation">
      <View className="flex-row">
        <Badge icon="ai" tone="primary" label={cards.aiExplanation} />
      </View>
      {content()}
      {isAtLimit && <MembershipPrompt reason="explanations" onClose={() => setAtLimit(false)} />}
    </Panel>
  );
}
