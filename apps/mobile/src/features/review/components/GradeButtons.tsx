import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DAY_MS, momentAt } from '@/domain/days';
import { outcomeOf } from '@/domain/review/grading';
import { afterGrade, type Progress } from '@/domain/review/progress';
import { type Grade, GRADES } from '@/domain/review/schedule';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';
import { tones } from '@/theme/tones';
import { useIsCramped } from '@/theme/useIsCramped';

import { formatInterval } from '../services/formatInterval';

const TONES = { 1: 'danger', 2: 'warning', 3: 'primary', 4: 'success' } as const;

interface GradeButtonsProps {
  card: Progress;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ card, onGrade }: GradeButtonsProps): ReactElement {
  const strings = useCatalogue();
  const isCramped = useIsCramped();
  const moment = momentAt(useServices().now());

  function previewOf(grade: Grade): string {
    const { state, due } = afterGrade(card, grade, moment);
    if (state === 'settled') return strings.review.settles;
    const { scheduledDays } = outcomeOf(card, grade, moment);
    return formatInterval(scheduledDays || (due - moment.at) / DAY_MS, strings);
  }

  return (
    <View className="flex-row gap-2">
      {GRADES.map((grade) => {
        const tone = TONES[grade];
        const [name, preview] = [strings.review.grades[grade], previewOf(grade)];
        return (
          <Pressable
            key={grade}
            role="button"
            aria-label={`${name}, ${preview}`}
            onPress={() => onGrade(grade)}
            className={`min-h-14 flex-1 items-center justify-center rounded-xl border py-1 active:opacity-70 ${tones[tone].tint} ${tones[tone].border}`}
          >
            <AppText
              isBold
              variant={isCramped ? 'secondary' : 'body'}
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {name}
            </AppText>
            <AppText variant="caption" tone={tone} className="text-center">
              {preview}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
