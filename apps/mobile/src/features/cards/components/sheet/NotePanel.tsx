import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PANEL_CLASSES } from '@/components/Panel';
import { Section } from '@/components/Section';
import type { Card } from '@/domain/cards/card';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { EditDialog } from './EditDialog';

export function NotePanel({ card }: { card: Card }): ReactElement {
  const { cards } = useCatalogue();
  const [isEditing, setEditing] = useState(false);
  return (
    <Section title={cards.fields.note}>
      <Pressable
        role="button"
        accessibilityHint={cards.editNote}
        onPress={() => setEditing(true)}
        className={`${PANEL_CLASSES} flex-row active:opacity-70`}
      >
        <AppText tone={card.note ? 'plain' : 'muted'} className="min-w-0 flex-1">
          {card.note ?? cards.addNote}
        </AppText>
        <Icon name="edit" tone="muted" />
      </Pressable>
      {isEditing && (
        <EditDialog
          card={card}
          title={cards.fields.note}
          fields={['note']}
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
