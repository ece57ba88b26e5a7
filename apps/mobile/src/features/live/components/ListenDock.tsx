import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useIsSelecting } from '@/features/cards/hooks/useSelection';
import { useIsCramped } from '@/theme/useIsCramped';

import { useLiveControls } from '../hooks/useLiveControls';
import type { LiveSession } from '../services/LiveSession';
import { LiveStatus } from './LiveStatus';
import { NotRecordedMark } from './NotRecordedMark';

/** Gives its place to the selection bar, so that the transcript above need not move. */
export function ListenDock({ session }: { session: LiveSession }): ReactElement | null {
  const { isPaused, toggle, stop } = useLiveControls(session);
  const look = { className: 'flex-1', ...(useIsCramped() && { icon: undefined }) };
  if (useIsSelecting()) return null;
  return (
    <View className="gap-3 border-t border-border bg-surface p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <LiveStatus session={session} />
        <NotRecordedMark />
      </View>
      <View className="flex-row gap-3">
        <Button {...toggle} {...look} tone={isPaused ? undefined : 'primary'} />
        <Button {...stop} {...look} tone="danger" />
      </View>
    </View>
  );
}
