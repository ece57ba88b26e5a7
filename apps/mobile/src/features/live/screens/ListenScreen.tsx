import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { listenPlan } from '@/domain/live/plan';
import { SelectionBar } from '@/features/cards/components/SelectionBar';
import { Page } from '@/features/shell/components/Page';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';

import { HaltExplainer } from '../components/HaltNotice';
import { ListenDock } from '../components/ListenDock';
import { ListenTips } from '../components/ListenTips';
import { LiveNotices } from '../components/LiveNotices';
import { LiveTranscript } from '../components/LiveTranscript';
import { OfferLine } from '../components/OfferLine';
import { TimeLeft } from '../components/TimeLeft';
import { useLiveSession } from '../hooks/useLiveSession';
import type { LiveSession } from '../services/LiveSession';

/** Apart from the screen, so that a new word redraws nothing else. */
function AllLines({ session }: { session: LiveSession }): ReactElement {
  const lines = useStore(session.state, (state) => state.lines);
  const halt = useStore(session.state, (state) => state.halt);
  return (
    <>
      <LiveTranscript lines={lines}>
        {halt ? <HaltExplainer halt={halt} /> : <ListenTips />}
      </LiveTranscript>
      <LiveNotices session={session} halt={lines.length > 0 ? halt : null} />
    </>
  );
}

export function ListenScreen(): ReactElement {
  const { common } = useCatalogue();
  const { profile } = useServices();
  const [plan] = useState(() => listenPlan(profile.get()));
  const session = useLiveSession(plan);
  return (
    <Page isFixed title={common.screens.listen} trailing={<TimeLeft session={session} />}>
      <View className="min-h-6 border-b border-border px-4 pb-2">
        <OfferLine session={session} readerLang={plan.readerLang} sourceLangs={plan.sourceLangs} />
      </View>
      <AllLines session={session} />
      <SelectionBar />
      <ListenDock session={session} />
    </Page>
  );
}
