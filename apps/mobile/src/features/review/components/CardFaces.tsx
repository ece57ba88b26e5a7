import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import type { Card } from '@/domain/cards/card';
import { CardTranslation } from '@/features/cards/components/CardTranslation';
import { RubyText } from '@/features/cards/components/RubyText';
import { SayButton } from '@/features/cards/components/SayButton';
import { SceneImage } from '@/features/cards/components/SceneImage';
import { SourceLine } from '@/features/cards/components/SourceLine';
import { openCard } from '@/features/cards/services/cardSheet';
import { ReturnsBadge } from '@/features/returns/components/ReturnsBadge';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

export function FrontFace({ card }: { card: Card }): ReactElement {
  const { review } = useCatalogue();
  return (
    <>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Badge label={review.states[card.state]} />
        <ReturnsBadge count={card.returnCount} />
      </View>
      <RubyText isCentred card={{ ...card, ruby: [] }} />
      {card.sourceSnippet !== card.phrase && (
        <SourceLine card={card} variant="body" tone="muted" className="text-center" />
      )}
    </>
  );
}

export function BackFace({ card }: { card: Card }): ReactElement {
  const { cards, review } = useCatalogue();
  return (
    <>
      <RubyText isCentred card={card} />
      <View aria-live="polite">
        <CardTranslation isCentred card={card} />
      </View>
      {!!card.note && (
        <AppText variant="secondary" tone="muted" className="text-center">
          {card.note}
        </AppText>
      )}
      <SceneImage card={card} />
      <SourceLine card={card} variant="secondary" tone="muted" className="text-center" />
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <SayButton text={card.phrase} lang={card.lang} label={cards.play} />
        <Button isCompact tone="plain" label={review.openCard} onPress={() => openCard(card.id)} />
      </View>
    </>
  );
}
