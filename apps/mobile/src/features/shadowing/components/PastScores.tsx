import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { queryKeys } from '@/features/shell/services/queryKeys';

const LATEST_SHOWN = 5;

/** The latest scores, and the best one however old. */
export function PastScores({ cardId }: { cardId: string }): ReactElement | null {
  const { shadowing } = useCatalogue();
  const formatDate = useDateFormat();
  const { data: attempts } = useLocalQuery(
    queryKeys.shadowAttempts(cardId),
    ['shadowAttempts'],
    (tables) => tables.shadowAttempts.ofCard(cardId),
  );
  if (!attempts?.length) return null;
  const best = attempts.reduce((leader, attempt) =>
    attempt.score > leader.score ? attempt : leader,
  );
  return (
    <Section title={shadowing.scores}>
      <Panel>
        {attempts
          .filter((attempt, at) => at < LATEST_SHOWN || attempt === best)
          .map((attempt) => (
            <View key={attempt.id} testID="past-score" className="flex-row items-center gap-3">
              <AppText variant="secondary" tone="muted" className="flex-1">
                {formatDate(attempt.at, 'PPp')}
              </AppText>
              {attempt === best && <Badge tone="success" label={shadowing.best} />}
              <AppText isBold>{attempt.score}</AppText>
            </View>
          ))}
      </Panel>
    </Section>
  );
}
