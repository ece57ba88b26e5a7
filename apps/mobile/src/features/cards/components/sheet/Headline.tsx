import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import type { Card } from '@/domain/cards/card';
import { ReturnsBadge } from '@/features/returns/components/ReturnsBadge';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { useCardRequest } from '../../hooks/useCardQueue';
import { CardTranslation } from '../CardTranslation';
import { PartStatus } from '../PartStatus';
import { RubyText } from '../RubyText';
import { SayButton } from '../SayButton';
import { EditDialog } from './EditDialog';

/** The phrase, how it sounds and what it means. */
export function Headline({ card }: { card: Card }): ReactElement {
  const { cards } = useCatalogue();
  const readingRequest = useCardRequest(card.id, 'reading');
  const [isTyping, setTyping] = useState(false);
  const lacksRuby = card.ruby.length === 0 && /\p{Script=Han}/u.test(card.phrase);
  const lacksTranslation = card.isWordByWord || (!card.translation && card.notes !== null);
  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-3">
        <View className="min-h-11 min-w-0 flex-1 justify-center">
          <RubyText card={card} />
        </View>
        <SayButton text={card.phrase} lang={card.lang} label={cards.play} />
      </View>
      {(lacksRuby || readingRequest?.status === 'failed') && (
        <PartStatus request={readingRequest} />
      )}
      {/* As tall while it waits as once it has come, so that the picture below stays put. */}
      <View className="min-h-11 justify-center">
        <CardTranslation card={card} />
      </View>
      <ReturnsBadge count={card.returnCount} />
      {lacksTranslation && (
        <Button
          isCompact
          tone="primary"
          icon="edit"
          label={cards.typeTranslation}
          className="self-start"
          onPress={() => setTyping(true)}
        />
      )}
      {isTyping && (
        <EditDialog
          card={card}
          title={cards.typeTranslation}
          fields={['translation']}
          onClose={() => setTyping(false)}
        />
      )}
    </View>
  );
}
