import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { partOfDay } from '@/domain/sessions/session';
import { OfflineBanner } from '@/features/live/components/OfflineBanner';
import { useBalance } from '@/features/purchase/hooks/useBalance';
import { Loaded } from '@/features/shell/components/Loaded';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { useIsOnline, useServices } from '@/features/shell/hooks/useServices';
import { useToday } from '@/features/shell/hooks/useToday';
import { paths } from '@/features/shell/services/navigation';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { DeckProgress } from '../components/DeckProgress';
import { LatestReturns } from '../components/LatestReturns';
import { ListenPanel } from '../components/ListenPanel';
import { OverviewTiles } from '../components/OverviewTiles';
import { readOverview } from '../services/readOverview';

export function HomeScreen(): ReactElement {
  const { common, home } = useCatalogue();
  const { now } = useServices();
  const today = useToday();
  const isOnline = useIsOnline();
  const { balance, isUnreachable } = useBalance();
  const overview = useLocalQuery(
    queryKeys.home(today),
    ['cards', 'returns'],
    (tables) => readOverview(tables, now()),
    // Home stays mounted under Review, where reading it after each grade would delay the next card.
    { enabled: useIsFocused() },
  );
  const { dueCount = 0, cardCount } = overview.data ?? {};
  return (
    <Page isHome title={common.appName}>
      <View className="gap-3">
        <AppText variant="title">{home.greetings[partOfDay(now())]}</AppText>
        <OfflineBanner />
        {isOnline && isUnreachable && <Banner text={common.unreachable} />}
        <ListenPanel />
        {cardCount === 0 && <MessagePanel title={home.empty} detail={home.emptyDetail} />}
        {dueCount > 0 && (
          <Button
            tone="secondary"
            icon="review"
            label={home.review(dueCount)}
            onPress={() => router.push(paths.review)}
          />
        )}
      </View>
      <OverviewTiles balance={balance} overview={overview.data} />
      <Loaded query={overview}>
        {({ latest, cardCount, settledCount }) =>
          cardCount > 0 && (
            <>
              <LatestReturns latest={latest} today={today} />
              <DeckProgress cardCount={cardCount} settledCount={settledCount} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
