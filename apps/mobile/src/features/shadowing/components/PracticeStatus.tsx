import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Meter } from '@/components/Meter';
import { HaltNotice } from '@/features/live/components/HaltNotice';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import type { PracticeProblem, PracticeState } from '../services/Practice';

const [CLOSE_SCORE, FAIR_SCORE] = [80, 50];

function Problem({ problem }: { problem: PracticeProblem }): ReactElement {
  const { problems } = useCatalogue().shadowing;
  if (problem === 'noVoice' || problem === 'notPlayed' || problem === 'notSaved') {
    return <Banner text={problems[problem]} />;
  }
  return <HaltNotice halt={problem} detail={problem === 'denied' ? problems.denied : undefined} />;
}

function Score({ score }: { score: number }): ReactElement {
  const { shadowing } = useCatalogue();
  const verdict = score >= CLOSE_SCORE ? 'close' : score >= FAIR_SCORE ? 'fair' : 'far';
  return (
    <View className="flex-row items-center gap-3">
      <AppText variant="title" tone={verdict === 'close' ? 'success' : 'plain'} testID="score">
        {score}
        <AppText variant="secondary" tone="muted">
          {' / 100'}
        </AppText>
      </AppText>
      <AppText variant="secondary" className="flex-1">
        {shadowing.verdicts[verdict]}
      </AppText>
    </View>
  );
}

/** What to do next, or how the last attempt went. */
export function PracticeStatus({ phase, loudness, result, problem }: PracticeState): ReactElement {
  const { shadowing } = useCatalogue();
  const isListening = phase === 'listening';
  return (
    <View className="min-h-12 justify-center gap-2">
      <View aria-live="polite" className="gap-2">
        {result && <Score score={result.score} />}
        {problem && <Problem problem={problem} />}
        {!result && !problem && (
          <AppText
            variant="secondary"
            isBold={isListening}
            tone={isListening ? 'primary' : 'muted'}
          >
            {isListening ? shadowing.listening : shadowing.howTo}
          </AppText>
        )}
      </View>
      {isListening && <Meter share={loudness} label={shadowing.loudness} />}
    </View>
  );
}
