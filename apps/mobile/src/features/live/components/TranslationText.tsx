import type { Lang, TranslatedBy } from '@lts/protocol';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { KeyWords } from '@/components/KeyWords';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import type { TextVariant } from '@/theme/typography';

const GAP = '\u2002';

/** Joins words, and characters too, since Japanese and Chinese may break between any two. */
function unbroken(label: string): string {
  return label.replaceAll(' ', '\u00a0').replace(/(?<=.)(?=\p{Script=Han})/gu, '\u2060');
}

interface TranslationTextProps {
  text: string;
  /** Null while the translation is still being written. */
  by: TranslatedBy | null;
  lang?: Lang;
  /** The line's own language, in which key words quote it. */
  spokenLang: Lang;
  variant?: TextVariant;
}

/** A line's translation, with what made it. Key words are named first, so none reads as a sentence. */
export function TranslationText({
  text,
  by,
  lang,
  spokenLang,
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
      <AppText variant={variant} isBold={false} lang={lang} tone="secondary">
        <AppText isBold variant="caption" tone="secondary">
          {`${label}${GAP}`}
        </AppText>
        <KeyWords text={text} wordLang={spokenLang} />
      </AppText>
    );
  }
  return (
    <AppText variant={variant} isBold={false} lang={lang} tone="primary">
      {`${text}${GAP}`}
      <AppText variant="caption" tone="muted">
        {unbroken(label)}
      </AppText>
    </AppText>
  );
}
