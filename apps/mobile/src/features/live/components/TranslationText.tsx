import type { Lang, TranslatedBy } from '@lts/protocol';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import type { TextVariant } from '@/theme/typography';

const GAP = '\u2002';

function unbroken(label: string): string {
  return label.replaceAll(' ', '\u00a0');
}

interface TranslationTextProps {
  text: string;
  /** Null while the translation is still being written. */
  by: TranslatedBy | null;
  lang?: Lang;
  variant?: TextVariant;
}

/** A line's translation, with what made it. Key words are named first, so none reads as a sentence. */
export function TranslationText({
  text,
  by,
  lang,
  variant = 'body',
}: TranslationTextProps): ReactElement {
  const { live } = useCatalogue();
  if (text === '') {
    return (
      <AppText variant="secondary" tone="muted">
        {by ? live.noTranslation : live.translating}
      </AppText>
    );
  }
  const label = by ? live.madeBy[by] : live.translating;
  if (by === 'dictionary') {
    return (
      <AppText variant={variant} lang={lang} tone="secondary">
        <AppText isBold variant="caption" tone="secondary">
          {`${label}${GAP}`}
        </AppText>
        {text}
      </AppText>
    );
  }
  return (
    <AppText variant={variant} lang={lang} tone="primary">
      {`${text}${GAP}`}
      <AppText variant="caption" tone="muted">
        {unbroken(label)}
      </AppText>
    </AppText>
  );
}
