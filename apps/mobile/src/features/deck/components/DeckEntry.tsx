import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { KeyWords } from '@/components/KeyWords';
import { PANEL_CLASSES } from '@/components/Panel';
import type { DeckRow } from '@/domain/ports/deckQueries';
import type { CardState } from '@/domain/review/schedule';
import { openCard } from '@/features/cards/services/cardSheet';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { shadows } from '@/theme/shadows';
import type { Tone } from '@/theme/tones';

const STATE_TONES: Record<CardState, Tone> = {
  new: 'primary',
  learning: 'muted',
  relearning: 'danger',
  review: 'secondary',
  settled: 'success',
};

export const DeckEntry = memo(function DeckEntry({ row }: { row: DeckRow }): ReactElement {
  const { cards, review, returns } = useCatalogue();
  const { id, phrase, lang, reading, translation, isWordByWord, state, returnCount } = row;
  const meaning = isWordByWord ? cards.wordByWordShort + translation : translation;
  return (
    <Pressable
      role="button"
      testID="deck-entry"
      aria-label={[phrase, meaning, review.states[state], returnCount && returns.times(returnCount)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openCard(id)}
      className={`${PANEL_CLASSES} mx-4 mb-3 flex-row items-center active:opacity-70`}
      style={shadows.small}
    >
      <View className="min-w-0 flex-1">
        {!!reading && (
          <AppText
            variant="caption"
            tone="muted"
            lang={lang === 'zh' ? 'en' : lang}
            numberOfLines={1}
          >
            {reading}
          </AppText>
        )}
        <AppText variant="header" lang={lang} numberOfLines={2}>
          {phrase}
        </AppText>
        {!!translation && (
          <AppText variant="secondary" tone="muted" numberOfLines={2}>
            {isWordByWord ? (
              <>
                {cards.wordByWordShort}
                <KeyWords text={translation} wordLang={lang} />
              </>
            ) : (
              translation
            )}
          </AppText>
        )}
      </View>
      <View className="max-w-[40%] items-end gap-1">
        <Badge tone={STATE_TONES[state]} label={review.states[state]} />
        {returnCount > 0 && <Badge tone="gold" icon="gold" label={String(returnCount)} />}
      </View>
      <Icon name="forward" tone="muted" />
    </Pressable>
  );
});
