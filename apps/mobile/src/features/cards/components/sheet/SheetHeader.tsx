import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { HeaderTitle } from '@/components/HeaderTitle';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import type { Card, TypedField } from '@/domain/cards/card';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { closeCard, type OpenedCard } from '../../services/cardSheet';
import { EditDialog } from './EditDialog';

interface SheetHeaderProps {
  card: Card | null | undefined;
  occasion: OpenedCard['occasion'];
  /** Once the phrase has scrolled out of sight, it becomes the title. */
  isScrolled: boolean;
}

function correctableFields({ state, lang }: Card): TypedField[] {
  return [
    'translation',
    ...(lang === 'en' ? [] : (['reading'] as const)),
    ...(state === 'new' ? (['phrase'] as const) : []),
  ];
}

export function SheetHeader({ card, occasion, isScrolled }: SheetHeaderProps): ReactElement {
  const { cards, common } = useCatalogue();
  const [isEditing, setEditing] = useState(false);
  const named = isScrolled ? card : null;
  return (
    <View className={`border-b pb-2 ${isScrolled ? 'border-border' : 'border-background'}`}>
      <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />
      <View className="flex-row items-center gap-2 px-4">
        {occasion !== 'opened' && !named && <Icon name="chosen" tone="success" />}
        <HeaderTitle lang={named?.lang} numberOfLines={named ? 1 : 2}>
          {named?.phrase ?? cards.titles[occasion]}
        </HeaderTitle>
        <RoundButton icon="edit" label={cards.edit} onPress={() => setEditing(true)} />
        <RoundButton icon="close" label={common.close} onPress={closeCard} />
      </View>
      {isEditing && card && (
        <EditDialog
          card={card}
          title={cards.edit}
          fields={correctableFields(card)}
          onClose={() => setEditing(false)}
        />
      )}
    </View>
  );
}
