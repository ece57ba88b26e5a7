import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';
import { useIsCramped } from '@/theme/useIsCramped';

interface PeriodStepperProps {
  title: string;
  detail?: string;
  labels: { previous: string; next: string };
  /** How many weeks or months before this one. */
  stepsBack: number;
  onChange: (stepsBack: number) => void;
}

export function PeriodStepper(props: PeriodStepperProps): ReactElement {
  const { title, detail, labels, stepsBack, onChange } = props;
  const isCramped = useIsCramped();
  return (
    <View className="flex-row items-center gap-2">
      <View aria-live="polite" className="min-h-12 flex-1 justify-center">
        <AppText variant={isCramped ? 'body' : 'section'} isBold role="heading" aria-level={2}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="secondary" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      <RoundButton icon="back" label={labels.previous} onPress={() => onChange(stepsBack + 1)} />
      <RoundButton
        icon="forward"
        label={labels.next}
        isDisabled={stepsBack === 0}
        onPress={() => onChange(stepsBack - 1)}
      />
    </View>
  );
}
