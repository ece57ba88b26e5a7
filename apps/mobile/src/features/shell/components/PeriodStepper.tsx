import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';

interface PeriodStepperProps {
  title: string;
  labels: { previous: string; next: string };
  /** How many weeks or months before this one. */
  stepsBack: number;
  onChange: (stepsBack: number) => void;
}

export function PeriodStepper(props: PeriodStepperProps): ReactElement {
  const { title, labels, stepsBack, onChange } = props;
  return (
    <View className="flex-row items-center gap-2">
      <AppText
        variant="section"
        role="heading"
        aria-level={2}
        aria-live="polite"
        className="flex-1"
      >
        {title}
      </AppText>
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
