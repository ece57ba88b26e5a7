import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { MessagePanel } from '@/components/MessagePanel';
import { RubyText } from '@/features/cards/components/RubyText';
import { MembersOnly } from '@/features/purchase/components/MembersOnly';
import { Loaded } from '@/features/shell/components/Loaded';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { CardPractice } from '../components/CardPractice';
import { PastScores } from '../components/PastScores';

export function ShadowingScreen(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const { cards, shadowing } = useCatalogue();
  const query = useLocalQuery(queryKeys.shadowedCard(cardId), ['cards'], (tables) =>
    tables.cards.get(cardId),
  );
  return (
    <Page title={cards.shadowing}>
      <MembersOnly reason="shadowing">
        <Loaded query={query}>
          {(card) =>
            card ? (
              <>
                <RubyText card={card} isCentred />
                <CardPractice card={card} />
                <Banner tone="muted" icon="privacy" text={shadowing.notKept} />
                <PastScores cardId={card.id} />
              </>
            ) : (
              <MessagePanel title={shadowing.noCard} />
            )
          }
        </Loaded>
      </MembersOnly>
    </Page>
  );
}
