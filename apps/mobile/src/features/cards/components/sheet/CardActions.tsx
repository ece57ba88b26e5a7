import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import type { Card } from '@/domain/cards/card';
import { resetProgress } from '@/features/review/services/resetProgress';
import { ConfirmDialog } from '@/features/shell/components/ConfirmDialog';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices, useWatched } from '@/features/shell/hooks/useServices';
import { paths } from '@/features/shell/services/navigation';
import { showNotice } from '@/features/shell/services/toasts';

import { closeCard } from '../../services/cardSheet';
import { deleteCard } from '../../services/deleteCard';

const DEEDS = { reset: resetProgress, delete: deleteCard };
type Deed = keyof typeof DEEDS;

export function CardActions({ card }: { card: Card }): ReactElement {
  const { cards } = useCatalogue();
  const services = useServices();
  const isListening = useWatched(services.microphone.isLive);
  const [asked, setAsked] = useState<Deed>();
  const confirm = useAction(async (deed: Deed) => {
    setAsked(undefined);
    await DEEDS[deed](services, card.id);
    showNotice(cards[deed].done);
  });

  function openShadowing(): void {
    closeCard();
    router.navigate(paths.shadowing(card.id));
  }

  return (
    <View className="gap-3">
      <ListRow
        icon="listen"
        title={cards.shadowing}
        detail={isListening ? cards.silentWhileListening : cards.shadowingDetail}
        isDisabled={isListening}
        onPress={openShadowing}
      />
      <View className="flex-row flex-wrap gap-3">
        {card.state !== 'new' && (
          <Button
            isCompact
            tone="plain"
            icon="undo"
            label={cards.reset.label}
            className="grow"
            onPress={() => setAsked('reset')}
          />
        )}
        <Button
          isCompact
          tone="danger"
          icon="delete"
          label={cards.delete.label}
          className="grow"
          onPress={() => setAsked('delete')}
        />
      </View>
      {asked && (
        <ConfirmDialog
          isDestructive
          title={cards[asked].question}
          detail={cards[asked].detail}
          confirmLabel={cards[asked].confirm}
          onConfirm={() => confirm.run(asked)}
          onCancel={() => setAsked(undefined)}
        />
      )}
    </View>
  );
}
