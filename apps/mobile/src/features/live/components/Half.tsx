import { type Lang, LANGS } from '@lts/protocol';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useIsSelecting } from '@/features/cards/hooks/useSelection';
import { catalogues, ownNameOf } from '@/strings';
import { InterfaceLangContext } from '@/theme/typography';

import type { LiveSession } from '../services/LiveSession';
import { NotRecordedMark } from './NotRecordedMark';
import { OfferLine } from './OfferLine';

interface HalfProps {
  session: LiveSession;
  lang: Lang;
  otherLang: Lang;
  isTurned?: boolean;
  onChoose(lang: Lang): void;
  children: ReactNode;
}

/** One person's half of the screen, all in that person's language. */
export function Half({
  session,
  lang,
  otherLang,
  isTurned,
  onChoose,
  children,
}: HalfProps): ReactElement {
  // The owner's selection bar takes the picker's place.
  const isSelecting = useIsSelecting();
  return (
    <InterfaceLangContext value={lang}>
      <View
        role="group"
        aria-label={ownNameOf(lang)}
        className="flex-1 overflow-hidden"
        style={isTurned && { transform: [{ rotate: '180deg' }] }}
      >
        {children}
        <View className={`gap-1 px-4 pb-2 pt-1 ${isSelecting && !isTurned ? 'hidden' : ''}`}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <OfferLine session={session} readerLang={lang} sourceLangs={[otherLang]} />
            <NotRecordedMark />
          </View>
          {/* It scrolls with large text, where a second row would crowd out the lines. */}
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label={catalogues[lang].live.faceToFace.language}
            contentContainerClassName="gap-2"
          >
            {LANGS.map((choice) => (
              <Chip
                key={choice}
                lang={choice}
                label={ownNameOf(choice)}
                isChosen={choice === lang}
                onPress={() => choice !== lang && onChoose(choice)}
              />
            ))}
          </ScrollView>
        </View>
      </View>
    </InterfaceLangContext>
  );
}
