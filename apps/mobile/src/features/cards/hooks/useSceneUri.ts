import { useEffect, useState } from 'react';

import type { Card } from '@/domain/cards/card';
import { useServices } from '@/features/shell/hooks/useServices';

import { useCardQueue } from './useCardQueue';

/** Where the card's image can be drawn from. One that this device lacks is asked for. */
export function useSceneUri({ id: cardId, imageUri: name }: Card): string | null {
  const { images, store } = useServices();
  const queue = useCardQueue();
  const [shown, setShown] = useState<{ name: string; uri: string }>();

  useEffect(() => {
    if (!name) return void queue.add([{ cardId, part: 'image' }]);
    const showing = images.show(name);
    showing
      .then((image) =>
        image
          ? setShown({ name, uri: image.uri })
          : store.write(async ({ cards }) => {
              const isStillNamed = (await cards.get(cardId))?.imageUri === name;
              if (isStillNamed) await cards.update(cardId, { imageUri: null });
            }),
      )
      .catch(() => undefined);
    return () => {
      setShown(undefined);
      showing.then((image) => image?.release()).catch(() => undefined);
    };
  }, [cardId, name, images, store, queue]);

  return shown?.name === name ? shown.uri : null;
}
