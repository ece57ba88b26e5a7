import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { KeyWords } from '@/components/KeyWords';
import type { Card } from '@/domain/cards/card';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { useCardRequest } from '../hooks/useCardQueue';
import { PartStatus } from './PartStatus';

const LONGEST_IN_BOLD = 32;

interface CardTranslationProps {
  card: Card;
  isCentred?: boolean;
}

/** A card's answer, with what made it. Word-by-word meanings are named first, as no translation. */
export function CardTranslation({ card, isCentred }: CardTranslationProps): ReactElement {
  const { cards, live } = useCatalogue();
  const request = useCardRequest(card.id, 'meaning');
  const { translation, translationBy: by, isWordByWord } = card;
  const alignment = isCentred ? 'text-center' : '';
  if (!translation) {
    if (request) return <PartStatus request={request} />;
    return (
      <AppText tone="muted" className={alignment}>
        {live.noTranslation}
      </AppText>
    );
  }
  const maker = by === 'dictionary' ? cards.dictionarySense : by ? live.madeBy[by] : cards.typed;
  return (
    <View>
      {isWordByWord && (
        <AppText isBold variant="caption" tone="secondary" className={alignment}>
          {cards.wordByWord}
        </AppText>
      )}
      <AppText
        variant={
          isWordByWord ? 'body' : translation.length > LONGEST_IN_BOLD ? 'spoken' : 'section'
        }
        tone={isWordByWord ? 'secondary' : 'primary'}
        className={alignment}
      >
        {isWordByWord ? <KeyWords text={translation} wordLang={card.lang} /> : translation}
      </AppText>
      {!isWordByWord && (
        <AppText variant="caption" tone="muted" className={alignment}>
          {maker}
        </AppText>
      )}
    </View>
  );
}
