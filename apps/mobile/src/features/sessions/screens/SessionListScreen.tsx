import { FlashList } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { MessagePanel } from '@/components/MessagePanel';
import type { SessionSummary } from '@/domain/sessions/session';
import { useStartLive } from '@/features/live/hooks/useStartLive';
import { Loaded } from '@/features/shell/components/Loaded';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { paths } from '@/features/shell/services/navigation';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { useSessionFacts } from '../hooks/useSessionFacts';

const FIRST_PAGE = 30;

function SessionRow({ session }: { session: SessionSummary }): ReactElement {
  return (
    <View className="px-4 pb-3">
      <ListRow
        icon={session.mode === 'f2f' ? 'faceToFace' : 'listen'}
        title={session.title}
        detail={useSessionFacts(session).join('\n')}
        onPress={() => router.push(paths.session(session.id))}
      />
    </View>
  );
}

function NoSessions(): ReactElement {
  const { common, sessions } = useCatalogue();
  const { start, isDisabled } = useStartLive();
  return (
    <MessagePanel title={sessions.empty} detail={sessions.emptyDetail}>
      <Button
        icon="listen"
        label={common.screens.listen}
        isDisabled={isDisabled}
        onPress={() => start('listen')}
      />
    </MessagePanel>
  );
}

export function SessionListScreen(): ReactElement {
  const { common } = useCatalogue();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useLocalQuery(
    queryKeys.sessions(limit),
    ['sessions', 'cards'],
    ({ sessions }) => sessions.newest(limit),
    { placeholderData: keepPreviousData },
  );
  return (
    <Page isFixed title={common.screens.sessions}>
      {query.data?.length ? (
        <FlashList
          data={query.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SessionRow session={item} />}
          contentContainerStyle={{ paddingTop: 16 }}
          onEndReached={() => query.data.length === limit && setLimit(limit * 2)}
        />
      ) : (
        <View className="p-4">
          <Loaded query={query}>{() => <NoSessions />}</Loaded>
        </View>
      )}
    </Page>
  );
}
