import { useStore } from 'zustand';

import type { CardPart } from '@/domain/cards/parts';
import { useProfile, useServices } from '@/features/shell/hooks/useServices';

import { type CardQueue, cardQueueOf, type CardRequest } from '../services/CardQueue';

export function useCardQueue(): CardQueue {
  // A change of server address is a change of queue.
  useProfile();
  return cardQueueOf(useServices());
}

export function useCardRequest(cardId: string, part: CardPart): CardRequest | undefined {
  return useStore(useCardQueue().requests, (requests) =>
    requests.find((request) => request.cardId === cardId && request.part === part),
  );
}
