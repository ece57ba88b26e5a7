import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { Meter } from '@/components/Meter';
import { RoundButton } from '@/components/RoundButton';
import { Loaded } from '@/features/shell/components/Loaded';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { paths } from '@/features/shell/services/navigation';

import { CardTurn } from '../components/CardTurn';
import { useReviewRun } from '../hooks/useReviewRun';

export function ReviewScreen(): ReactElement {
  const { common, review } = useCatalogue();
  const { turn, grade, undo } = useReviewRun();
  const { card, dueCount = 0, gradedCount = 0 } = turn.data ?? {};

  if (!card) {
    return (
      <Page title={common.screens.review}>
        <Loaded query={turn}>
          {() => (
            <MessagePanel
              title={review.clear}
              detail={gradedCount > 0 ? review.reviewed(gradedCount) : review.clearDetail}
            >
              <Button label={review.toHome} onPress={() => router.dismissTo(paths.home)} />
              {gradedCount > 0 && (
                <Button tone="plain" icon="undo" label={review.undo} onPress={undo} />
              )}
            </MessagePanel>
          )}
        </Loaded>
      </Page>
    );
  }

  const total = gradedCount + dueCount;
  return (
    <Page isFixed title={common.screens.review}>
      <View className="flex-row items-center gap-3 px-4">
        <View className="flex-1">
          <Meter share={gradedCount / total} label={review.progress} />
        </View>
        <AppText isBold variant="secondary" tone="muted">
          {gradedCount + 1} / {total}
        </AppText>
        <RoundButton icon="undo" label={review.undo} isDisabled={!gradedCount} onPress={undo} />
      </View>
      <CardTurn
        key={`${card.id} ${card.reps}`}
        card={card}
        onGrade={(chosen) => grade({ card, grade: chosen })}
      />
    </Page>
  );
}
