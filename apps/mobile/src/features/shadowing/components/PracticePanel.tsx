import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';

import type { Reference } from '../services/fetchReference';
import { Practice } from '../services/Practice';
import { PitchChart } from './PitchChart';
import { PracticeStatus } from './PracticeStatus';

export function PracticePanel({
  cardId,
  reference,
}: {
  cardId: string;
  reference: Reference;
}): ReactElement {
  const { shadowing } = useCatalogue();
  const services = useServices();
  const practice = useMemo(
    () => new Practice(services, cardId, reference),
    [services, cardId, reference],
  );
  const state = useStore(practice.state);
  useFocusEffect(useCallback(() => () => practice.cancel(), [practice]));

  const { phase } = state;
  const [isPlaying, isListening] = [phase === 'playing', phase === 'listening'];
  return (
    <Panel>
      <PitchChart reference={reference.contour} attempt={state.result?.aligned} />
      <PracticeStatus {...state} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          tone="primary"
          icon={isPlaying ? 'stop' : 'speak'}
          label={isPlaying ? shadowing.stop : shadowing.play}
          isDisabled={isListening || phase === 'opening'}
          className="min-w-28 flex-1"
          onPress={() => (isPlaying ? practice.cancel() : void practice.play())}
        />
        <Button
          icon={isListening ? 'chosen' : 'listen'}
          label={isListening ? shadowing.done : shadowing.sayIt}
          isBusy={phase === 'opening'}
          className="min-w-28 flex-1"
          onPress={() => (isListening ? practice.finish() : void practice.attempt())}
        />
      </View>
    </Panel>
  );
}
