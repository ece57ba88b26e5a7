import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import { RoundButton } from '@/components/RoundButton';
import type { SessionSummary } from '@/domain/sessions/session';
import { SelectionBar } from '@/features/cards/components/SelectionBar';
import { useIsSelecting } from '@/features/cards/hooks/useSelection';
import { Loaded } from '@/features/shell/components/Loaded';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { DeleteDialog } from '../components/DeleteDialog';
import { RenameDialog } from '../components/RenameDialog';
import { ShareDialog } from '../components/ShareDialog';
import { ShareLinks } from '../components/ShareLinks';
import { StoredTranscript, type TranscriptList } from '../components/StoredTranscript';
import { useSessionFacts } from '../hooks/useSessionFacts';

interface SessionBodyProps {
  session: SessionSummary;
  lineCount: number;
  marked: number | null;
}

function SessionBody({ session, lineCount, marked }: SessionBodyProps): ReactElement {
  const { common, sessions } = useCatalogue();
  const list = useRef<TranscriptList>(null);
  const isSelecting = useIsSelecting();
  const [dialog, setDialog] = useState<'share' | 'rename' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  const header = (
    <View className="gap-3 px-4 pb-2">
      <View className="flex-row flex-wrap gap-x-3">
        {useSessionFacts(session).map((fact) => (
          <AppText key={fact} variant="secondary" tone="muted">
            {fact}
          </AppText>
        ))}
      </View>
      <ShareLinks sessionId={session.id} />
    </View>
  );

  function showNewLink(): void {
    close();
    list.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <StoredTranscript
        list={list}
        sessionId={session.id}
        lineCount={lineCount}
        marked={marked}
        header={header}
      />
      <SelectionBar />
      {/* A Session under way, reached from one of its cards, is still being written. */}
      {session.endedAt !== null && !isSelecting && (
        <View className="flex-row items-center gap-3 border-t border-border px-4 py-2">
          <Button
            isCompact
            icon="share"
            label={sessions.share.action}
            onPress={() => setDialog('share')}
            className="flex-1"
          />
          <RoundButton icon="edit" label={sessions.rename} onPress={() => setDialog('rename')} />
          <RoundButton
            icon="delete"
            tone="danger"
            label={common.delete}
            onPress={() => setDialog('delete')}
          />
        </View>
      )}
      {dialog === 'share' && (
        <ShareDialog
          sessionId={session.id}
          lineCount={lineCount}
          onShared={showNewLink}
          onClose={close}
        />
      )}
      {dialog === 'rename' && <RenameDialog session={session} onClose={close} />}
      {dialog === 'delete' && <DeleteDialog sessionId={session.id} onClose={close} />}
    </>
  );
}

export function SessionScreen(): ReactElement {
  const { common, sessions } = useCatalogue();
  const { id, line } = useLocalSearchParams<{ id: string; line?: string }>();
  const query = useLocalQuery(
    queryKeys.session(id, line),
    ['sessions', 'cards'],
    async (tables) => {
      const session = await tables.sessions.summary(id);
      return (
        session && {
          session,
          lineCount: await tables.segments.countIn(id),
          marked: line ? await tables.segments.positionOf(id, line) : null,
        }
      );
    },
  );
  return (
    <Page isFixed title={query.data?.session.title ?? common.screens.sessions}>
      {query.data ? (
        <SessionBody key={`${id} ${line}`} {...query.data} />
      ) : (
        <View className="p-4">
          <Loaded query={query}>
            {() => <MessagePanel title={sessions.gone} detail={sessions.goneDetail} />}
          </Loaded>
        </View>
      )}
    </Page>
  );
}
