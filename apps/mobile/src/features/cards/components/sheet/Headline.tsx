import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RoundButton } from '@/components/RoundButton';
import type { Card, TypedField } from '@/domain/cards/card';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { useCardRequest } from '../../hooks/useCardQueue';
import { CardTranslation } from '../CardTranslation';
import { PartStatus } from '../PartStatus';
import { RubyText } from '../RubyText';
import { SayButton } from '../SayButton';
import { EditDialog } from './EditDialog';

function correctableFields({ state, lang }: Card): TypedField[] {
  return [
    'translation',
    ...(lang === 'en' ? [] : (['reading'] as const)),
    ...(state === 'new' ? (['phrase'] as const) : []),
  ];
}

/** The phrase, how it sounds and what it means. */
export function Headline({ card }: { card: Card }): ReactElement {
  const { cards } = useCatalogue();
  const readingRequest = useCardRequest(card.id, 'reading');
  const [edited, setEdited] = useState<TypedField[]>();
  const awaitsReading = card.reading === null && /\p{Script=Han}/u.test(card.phrase);
  const lacksTranslation = card.isWordByWord || (!card.translation && card.notes !== null);
  return (
    <View className="gap-3">
      <View className="flex-row items-end gap-3">
        <View className="min-h-11 min-w-0 flex-1 justify-center">
          <RubyText card={card} />
        </View>
        <SayButton text={card.phrase} lang={card.lang} label={cards.play} />
      </View>
      {awaitsReading && <PartStatus request={readingRequest} />}
      <View className="flex-row items-start gap-3">
        <View className="min-h-11 min-w-0 flex-1 justify-center">
          <CardTranslation card={card} />
        </View>
        <RoundButton
          icon="edit"
          label={cards.edit}
          onPress={() => setEdited(correctableFields(card))}
        />
      </View>
      {lacksTranslation && (
        <Button
          isCompact
          tone="primary"
          label={cards.typeTranslation}
          className="self-start"
          onPress={() => setEdited(['translation'])}
        />
      )}
      {edited && (
        <EditDialog
          card={card}
          title={cards.edit}
          fields={edited}
          onClose={() => setEdited(undefined)}
        />
      )}
    </View>
  );
}
