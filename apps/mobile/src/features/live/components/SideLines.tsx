import { type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import type { LiveLine } from '@/domain/live/liveState';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { useFollowing } from '../hooks/useFollowing';
import type { LiveSession } from '../services/LiveSession';
import { LiveTranscript } from './LiveTranscript';
import { GapMark, LineTranslation } from './TranscriptLine';

/** The partner reads what was just said; the whole transcript is the owner's. */
const PARTNER_LINES = 20;

function useLinesFrom(session: LiveSession, side: LiveLine['speakerSide']): LiveLine[] {
  return useStore(
    session.state,
    useShallow(({ lines }) => lines.filter(({ speakerSide }) => speakerSide === side)),
  );
}

function Invitation(): ReactElement {
  return <AppText tone="muted">{useCatalogue().live.faceToFace.speak}</AppText>;
}

/** The partner's words with their translations, for saving and gold. */
export function OwnerLines({ session }: { session: LiveSession }): ReactElement {
  return (
    <LiveTranscript lines={useLinesFrom(session, 'b')}>
      <Invitation />
    </LiveTranscript>
  );
}

/** The owner's speech in the partner's language, and nothing of the owner's deck or balance. */
export function PartnerLines({ session }: { session: LiveSession }): ReactElement {
  const { live } = useCatalogue();
  const lines = useLinesFrom(session, 'a').slice(-PARTNER_LINES);
  const status = useStore(session.state, (state) => state.status);
  const list = useRef<ScrollView>(null);
  const { scrollProps } = useFollowing(useCallback(() => list.current, []));
  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      className="flex-1"
      contentContainerClassName={`grow gap-3 p-4 ${lines.length === 0 ? 'justify-center' : ''}`}
      {...scrollProps}
    >
      {lines.length === 0 && status === 'listening' && <Invitation />}
      {lines.map((line) => (
        <View key={line.id}>
          {line.followsGap && <GapMark />}
          {line.isFinal ? (
            <LineTranslation line={line} variant="section" />
          ) : (
            <AppText tone="muted">{live.speaking}</AppText>
          )}
        </View>
      ))}
      {status !== 'listening' && (
        <AppText isBold tone="muted">
          {live.status[status]}
        </AppText>
      )}
    </ScrollView>
  );
}
