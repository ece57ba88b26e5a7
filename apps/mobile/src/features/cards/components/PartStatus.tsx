import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useIsOnline } from '@/features/shell/hooks/useServices';
import { tones } from '@/theme/tones';

import { useCardQueue } from '../hooks/useCardQueue';
import type { CardRequest } from '../services/CardQueue';

interface PartStatusProps {
  request: CardRequest | undefined;
  /** Says better why the request is stalled, where that is known. */
  stallReason?: string;
  onRetry?: () => void;
}

/** Where a part of a card stands while it has not come. */
export function PartStatus({
  request,
  stallReason,
  onRetry,
}: PartStatusProps): ReactElement | null {
  const { cards, common } = useCatalogue();
  const queue = useCardQueue();
  const isOnline = useIsOnline();
  if (!request) return null;

  const state = isOnline || request.status === 'failed' ? request.status : 'offline';
  const name = cards.partNames[request.part];
  const text = {
    waiting: cards.making[request.part],
    offline: cards.awaitsConnection(name),
    stalled: stallReason ?? cards.awaitsServer(name),
    failed: cards.partFailed(name),
  }[state];
  const tone = state === 'failed' ? 'danger' : 'muted';
  return (
    <View className="max-w-full flex-row items-center gap-2">
      {state === 'waiting' ? (
        <ActivityIndicator aria-hidden size="small" color={tones.muted.color} />
      ) : (
        <Icon
          name={({ offline: 'offline', stalled: 'waiting', failed: 'problem' } as const)[state]}
          tone={tone}
          size={16}
        />
      )}
      <AppText role="status" variant="secondary" tone={tone} className="shrink">
        {text}
      </AppText>
      {(state === 'failed' || (state === 'stalled' && !stallReason)) && (
        <Button
          isCompact
          tone="primary"
          label={common.retry}
          className="ml-auto"
          onPress={onRetry ?? (() => void queue.retry(request))}
        />
      )}
    </View>
  );
}
