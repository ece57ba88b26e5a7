import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatMinutes } from '@/domain/duration';
import { lacksTranslation, type LiveLine } from '@/domain/live/liveState';
import type { Segment } from '@/domain/sessions/session';
import { SavableLine } from '@/features/cards/components/SavableLine';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import type { TextVariant } from '@/theme/typography';

import { TranslationText } from './TranslationText';

type ShownLine = Segment & Partial<Pick<LiveLine, 'isFinal' | 'isStreaming'>>;

export function GapMark(): ReactElement {
  const { live } = useCatalogue();
  return (
    <View className="flex-row items-center gap-2 px-4 pt-3">
      <View className="h-px min-w-4 grow bg-border" />
      <AppText variant="caption" tone="muted" className="shrink text-center">
        {live.gap}
      </AppText>
      <View className="h-px min-w-4 grow bg-border" />
    </View>
  );
}

interface LineTranslationProps {
  line: ShownLine;
  variant?: TextVariant;
}

export function LineTranslation({
  line,
  variant = 'spoken',
}: LineTranslationProps): ReactElement | null {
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
      variant={variant}
      text={translation}
      by={translationBy}
      lang={translationLang}
      spokenLang={line.lang}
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
        className={`border-b border-l-4 border-b-border py-3 pl-3 pr-4 ${isMarked ? 'border-l-primary bg-surface' : 'border-l-transparent'}`}
      >
        <AppText variant="caption" tone="muted">
          {`${common.languageNames[line.lang]} · ${when}`}
        </AppText>
        {isPartial ? (
          <AppText
            variant="spoken"
            tone="muted"
            lang={line.lang}
            className="min-h-11 pr-12 pt-1 leading-9"
          >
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
