import { type Balance, totalSecondsLeft } from '@lts/protocol';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { StatTiles } from '@/components/StatTiles';
import { formatMinutes } from '@/domain/duration';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { paths } from '@/features/shell/services/navigation';

import type { Overview } from '../services/readOverview';

const UNKNOWN = '–';

interface OverviewTilesProps {
  balance: Balance | null;
  overview: Overview | undefined;
}

export const OverviewTiles = memo(function OverviewTiles({
  balance,
  overview,
}: OverviewTilesProps): ReactElement {
  const { home } = useCatalogue();
  return (
    <StatTiles
      stats={[
        {
          icon: 'balance',
          tone: 'primary',
          figure: balance ? formatMinutes(totalSecondsLeft(balance)) : UNKNOWN,
          caption: home.minutesLeft,
          onPress: () => router.push(paths.purchase),
        },
        {
          icon: 'review',
          tone: 'secondary',
          figure: String(overview?.dueCount ?? UNKNOWN),
          caption: home.dueToday,
          onPress: () => router.push(paths.review),
        },
        {
          icon: 'gold',
          tone: 'gold',
          figure: String(overview?.returnCount ?? UNKNOWN),
          caption: home.goldReturns,
          onPress: () => router.push(paths.goldDays),
        },
        {
          icon: 'settled',
          tone: 'success',
          figure: String(overview?.settledCount ?? UNKNOWN),
          caption: home.settled,
          onPress: () => router.push(paths.deck),
        },
      ]}
    />
  );
});
