import type { ReactElement } from 'react';

import type { AppTextProps } from '@/components/AppText';
import type { Card } from '@/domain/cards/card';

import { MarkedText } from './MarkedText';

/** The line that a card was saved from, unless its quote has been blanked. */
export function SourceLine({ card, ...rest }: { card: Card } & AppTextProps): ReactElement | null {
  if (!card.sourceSnippet) return null;
  return (
    <MarkedText
      variant="spoken"
      {...rest}
      text={card.sourceSnippet}
      lang={card.lang}
      mark={{ start: card.sourcePhraseStart, end: card.sourcePhraseEnd }}
    />
  );
}
