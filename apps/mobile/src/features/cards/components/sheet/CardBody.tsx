import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';

import { Section } from '@/components/Section';
import type { Card } from '@/domain/cards/card';
import { GoldHistory } from '@/features/returns/components/GoldHistory';
import { ScheduleSection } from '@/features/review/components/ScheduleSection';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServerHealth } from '@/features/shell/hooks/useServerHealth';
import { useServices } from '@/features/shell/hooks/useServices';

import { askForBetterParts, askForMissingParts } from '../../services/completeCard';
import { AiExplanation } from './AiExplanation';
import { CardActions } from './CardActions';
import { DictionaryPanel } from './DictionaryPanel';
import { Headline } from './Headline';
import { MomentPanel } from './MomentPanel';
import { NotePanel } from './NotePanel';

/** A card that came by sync or import, or from another server, has nothing in this queue yet. */
function useCompletion(card: Card): void {
  const services = useServices();
  const hasTranslator = useServerHealth().data?.translator === 'ready';
  // As it was on opening: asking at each change would never end where an answer is no better.
  const [opening] = useState(card);
  useEffect(() => void askForMissingParts(services, opening), [services, opening]);
  useEffect(() => {
    if (hasTranslator) void askForBetterParts(services, opening);
  }, [services, opening, hasTranslator]);
}

function Details({ card }: { card: Card }): ReactElement {
  const { cards } = useCatalogue();
  useCompletion(card);
  return (
    <>
      <MomentPanel card={card} />
      <Section title={cards.explanation}>
        <DictionaryPanel card={card} />
        <AiExplanation card={card} />
      </Section>
      <NotePanel card={card} />
      <GoldHistory card={card} />
      <ScheduleSection card={card} />
      <CardActions card={card} />
    </>
  );
}

export function CardBody({ card }: { card: Card }): ReactElement {
  // The phrase is on screen first; the rest is drawn while the sheet slides up.
  const later = useDeferredValue<Card | null>(card, null);
  return (
    <>
      <Headline card={card} />
      {later && <Details card={later} />}
    </>
  );
}
