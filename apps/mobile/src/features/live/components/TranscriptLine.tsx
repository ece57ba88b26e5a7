import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatMinutes } from '@/domain/duration';
import { lacksTranslation, type LiveLine } from '@/domain/live/liveState';
import type { Segment } from '@/domain/sessions/session';
import { SavableLine } from '@/features/cards/components/SavableLine';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { TranslationText } from './TranslationText';

type ShownLine = Segment & Partial<Pick<LiveLine, 'isFinal' | 'isStreaming'>>;

export function GapMark(): ReactElement {
  const { live } = useCatalogue();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="h-px min-w-4 grow bg-border" />
      <AppText variant="caption" tone="muted" className="shrink text-center">
        {live.gap}
      </AppText>
      <View className="h-px min-w-4 grow bg-border" />
    </View>
  );
}

export function LineTranslation({ line }: { line: ShownLine }): ReactElement | null {
  const { live } = useCatalogue();
  if (!line.translationLang) return null;
  if (lacksTranslation(line) && !line.isStreaming) {
    return (
      <AppText variant="secondary" tone="muted">
        {live.translationLater}
      </AppText>
    );
  }
  const { translation, translationBy, translationLang } = line;
  return (
    <TranslationText
      variant="spoken"
      text={translation}
      by={translationBy}
      lang={translationLang}
    />
  );
}

/** One line as spoken, under its language and time, and over its translation. */
export const TranscriptLine = memo(function TranscriptLine({
  line,
  isMarked,
}: {
  line: ShownLine;
  isMarked?: boolean;
}): ReactElement {
  const { common, live } = useCatalogue();
  const isPartial = line.isFinal === false;
  const when = isPartial ? live.speaking : formatMinutes(line.tStartMs / 1000);
  return (
    <View>
      {line.followsGap && <GapMark />}
      <View
        role="article"
        aria-busy={isPartial}
        testID={isMarked ? 'marked-line' : undefined}
        className={`border-l-4 py-2 pl-3 pr-4 ${isMarked ? 'border-primary bg-surface' : 'border-transparent'}`}
      >
        <AppText variant="caption" tone="muted">
          {`${common.languageNames[line.lang]} · ${when}`}
        </AppText>
        {isPartial ? (
          <AppText variant="spoken" tone="muted" lang={line.lang} className="pr-12">
            {line.text}
          </AppText>
        ) : (
          <>
            <SavableLine segment={line} />
            <LineTranslation line={line} />
          </>
        )}
      </View>
    </View>
  );
});
