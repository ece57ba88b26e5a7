import { useEffect } from 'react';

import { useServerHealth } from '@/features/shell/hooks/useServerHealth';
import { useServices } from '@/features/shell/hooks/useServices';

import { useCardQueue } from '../hooks/useCardQueue';
import { refreshLesserCards } from '../services/completeCard';
import { sweepImages } from '../services/deleteCard';

/** Well after launch, so that the first screens have the database to themselves. */
const SWEEP_DELAY_MS = 30_000;

/** Finishes cards in the background. What fails here is tried again at the next launch. */
export function CardUpkeep(): null {
  const services = useServices();
  const queue = useCardQueue();
  const { translator, explainer } = useServerHealth().data ?? {};

  useEffect(() => queue.start(), [queue]);
  useEffect(() => queue.wake(), [queue, explainer]);
  useEffect(() => {
    if (translator === 'ready') refreshLesserCards(services).catch(() => undefined);
  }, [services, queue, translator]);
  useEffect(() => {
    services.userFiles.discardCopies();
    const timer = setTimeout(() => sweepImages(services).catch(() => undefined), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services]);
  return null;
}
