import type { Lang } from '@lts/protocol';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RoundButton } from '@/components/RoundButton';
import { faceToFacePlan, firstPair, type LanguagePair, withLanguage } from '@/domain/live/plan';
import { SelectionBar } from '@/features/cards/components/SelectionBar';
import { Frame } from '@/features/shell/components/Frame';
import { useServices } from '@/features/shell/hooks/useServices';

import { Half } from '../components/Half';
import { LiveNotices } from '../components/LiveNotices';
import { LiveStatus } from '../components/LiveStatus';
import { OwnerLines, PartnerLines } from '../components/SideLines';
import { TimeLeft } from '../components/TimeLeft';
import { useLiveControls } from '../hooks/useLiveControls';
import { useLiveSession } from '../hooks/useLiveSession';

export function FaceToFaceScreen(): ReactElement {
  const { profile } = useServices();
  const [pair, setPair] = useState(() => firstPair(profile.get()));
  const session = useLiveSession(faceToFacePlan(pair));
  const { toggle, stop } = useLiveControls(session);
  const halt = useStore(session.state, (state) => state.halt);

  function choose(side: keyof LanguagePair, lang: Lang): void {
    const chosen = withLanguage(pair, side, lang);
    setPair(chosen);
    session.replan(faceToFacePlan(chosen));
    // Only next time's first choice depends on it.
    profile.update({ partnerLang: chosen.partner }).catch(() => undefined);
  }

  return (
    <Frame>
      <Half
        isTurned
        session={session}
        lang={pair.partner}
        otherLang={pair.owner}
        onChoose={(lang) => choose('partner', lang)}
      >
        <PartnerLines session={session} />
      </Half>
      <View className="flex-row items-center gap-2 border-y border-border bg-surface px-4 py-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <LiveStatus session={session} />
          <TimeLeft session={session} />
        </View>
        <RoundButton {...toggle} tone="primary" />
        <RoundButton {...stop} tone="danger" />
      </View>
      <Half
        session={session}
        lang={pair.owner}
        otherLang={pair.partner}
        onChoose={(lang) => choose('owner', lang)}
      >
        <OwnerLines session={session} />
        <LiveNotices session={session} halt={halt} />
        <SelectionBar />
      </Half>
    </Frame>
  );
}
