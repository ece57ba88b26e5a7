import type { Lang } from '@lts/protocol';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { offerFor } from '@/domain/live/plan';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import type { LiveSession } from '../services/LiveSession';

interface OfferLineProps {
  session: LiveSession;
  readerLang: Lang;
  sourceLangs: Lang[];
}

/** Says what the reader gets. It is known before billing starts, and follows the server's ticks. */
export function OfferLine({
  session,
  readerLang,
  sourceLangs,
}: OfferLineProps): ReactElement | null {
  const { live } = useCatalogue();
  const translator = useStore(session.state, (state) => state.translator);
  if (!translator) return null;
  const offer = offerFor(readerLang, sourceLangs, translator);
  const isComing = offer !== 'captions' && (translator === 'loading' || translator === 'down');
  return (
    <AppText
      role="status"
      variant="caption"
      isBold={offer === 'keyWords'}
      tone={offer === 'keyWords' ? 'secondary' : 'muted'}
    >
      {live.offer[offer] + (isComing ? live.translatorComing : '')}
    </AppText>
  );
}
