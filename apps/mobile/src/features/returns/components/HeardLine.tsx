import type { Lang } from '@lts/protocol';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import type { ReturnEvent } from '@/domain/review/history';

interface HeardLineProps {
  heard: ReturnEvent;
  lang: Lang;
}

/** The line that a phrase came back in, unless the user has blanked it. */
export function HeardLine({ heard, lang }: HeardLineProps): ReactElement | null {
  const { line, phraseStart, phraseEnd } = heard;
  if (!line) return null;
  return (
    <AppText lang={lang} variant="secondary">
      {line.slice(0, phraseStart)}
      <AppText isBold lang={lang} variant="secondary" tone="gold" className="bg-gold-light">
        {line.slice(phraseStart, phraseEnd)}
      </AppText>
      {line.slice(phraseEnd)}
    </AppText>
  );
}
