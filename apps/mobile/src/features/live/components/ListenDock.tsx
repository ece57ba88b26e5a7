import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';

import { useLiveControls } from '../hooks/useLiveControls';
import type { LiveSession } from '../services/LiveSession';
import { LiveStatus } from './LiveStatus';
import { NotRecordedMark } from './NotRecordedMark';

export function ListenDock({ session }: { session: LiveSession }): ReactElement {
  const { isPaused, toggle, stop } = useLiveControls(session);
  return (
    <View className="gap-3 border-t border-border bg-surface px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <LiveStatus session={session} />
        <NotRecordedMark />
      </View>
      <View className="flex-row gap-3">
        <Button {...toggle} tone={isPaused ? undefined : 'primary'} className="flex-1" />
        <Button {...stop} tone="danger" className="flex-1" />
      </View>
    </View>
  );
}
