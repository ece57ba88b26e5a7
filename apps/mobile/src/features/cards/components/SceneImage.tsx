import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { Card } from '@/domain/cards/card';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { useCardRequest } from '../hooks/useCardQueue';
import { useSceneUri } from '../hooks/useSceneUri';
import { PartStatus } from './PartStatus';

interface SceneImageProps {
  card: Card;
  className?: string;
}

/** Has the picture's shape from the start, so that nothing jumps when it arrives. */
export function SceneImage({ card, className = 'rounded-xl' }: SceneImageProps): ReactElement {
  const { cards } = useCatalogue();
  const uri = useSceneUri(card);
  const request = useCardRequest(card.id, 'image');
  return (
    <View
      className={`aspect-[3/2] w-full items-center justify-center gap-3 overflow-hidden bg-surface px-4 ${className}`}
    >
      {uri && (
        <Image
          accessible
          aria-label={cards.sceneOf(card.phrase)}
          source={{ uri }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!card.imageUri && (
        <>
          <Icon name="scene" tone="muted" size={28} />
          <PartStatus request={request} />
        </>
      )}
    </View>
  );
}
