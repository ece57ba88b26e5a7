import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { Card } from '@/domain/cards/card';
import type { NearbyLine } from '@/domain/ports/deckQueries';
import { TranslationText } from '@/features/live/components/TranslationText';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { useServices, useWatched } from '@/features/shell/hooks/useServices';
import { paths } from '@/features/shell/services/navigation';
import { queryKeys } from '@/features/shell/services/queryKeys';
import { shadows } from '@/theme/shadows';

import { useCardRequest } from '../../hooks/useCardQueue';
import { closeCard } from '../../services/cardSheet';
import { PartStatus } from '../PartStatus';
import { SceneImage } from '../SceneImage';
import { SourceLine } from '../SourceLine';

function Neighbour({ line }: { line?: NearbyLine | null }): ReactElement | null {
  if (!line) return null;
  return (
    <AppText
      variant="secondary"
      tone="muted"
      lang={line.lang}
      numberOfLines={2}
      className="border-l-2 border-border pl-3"
    >
      {line.text}
    </AppText>
  );
}

/** The picture, with the talk around the phrase as its caption. */
export function MomentPanel({ card }: { card: Card }): ReactElement {
  const { cards } = useCatalogue();
  const formatDate = useDateFormat();
  const isListening = useWatched(useServices().microphone.isLive);
  const lineRequest = useCardRequest(card.id, 'line');
  const segmentId = card.sourceSegmentId ?? '';
  const { data: around } = useLocalQuery(
    queryKeys.surroundings(segmentId),
    ['sessions', 'segments'],
    (tables) => tables.cards.surroundings(segmentId),
  );
  // Leaving the live screen would end the conversation that is being heard.
  const sessionId = around && !isListening ? card.sourceSessionId : null;
  const Footer = sessionId ? Pressable : View;

  function openSession(id: string): void {
    closeCard();
    router.navigate(paths.session(id, segmentId));
  }

  return (
    <View className="rounded-2xl border border-border bg-background" style={shadows.medium}>
      <SceneImage card={card} className="rounded-t-2xl border-b border-border" />
      {!!card.sourceSnippet && (
        <View className="gap-2 p-4">
          <Neighbour line={around?.before} />
          <View className="gap-1 border-l-2 border-primary pl-3">
            <SourceLine card={card} />
            {card.sourceTranslationBy ? (
              <TranslationText
                variant="secondary"
                text={card.sourceTranslation}
                by={card.sourceTranslationBy}
                spokenLang={card.lang}
              />
            ) : (
              <PartStatus request={lineRequest} />
            )}
          </View>
          <Neighbour line={around?.after} />
        </View>
      )}
      <Footer
        {...(sessionId && {
          role: 'link',
          accessibilityHint: cards.openSession,
          onPress: () => openSession(sessionId),
        })}
        className={`min-h-12 flex-row items-center gap-3 rounded-b-2xl bg-surface px-4 py-2 ${sessionId ? 'active:opacity-70' : ''}`}
      >
        <Icon name="sessions" tone="muted" size={16} />
        <View className="min-w-0 flex-1">
          <AppText isBold variant="secondary" numberOfLines={2}>
            {around?.title ?? card.sourceTitle}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatDate(card.sourceSpokenAt, cards.momentPattern)}
          </AppText>
        </View>
        {sessionId && <Icon name="forward" tone="muted" />}
      </Footer>
    </View>
  );
}
