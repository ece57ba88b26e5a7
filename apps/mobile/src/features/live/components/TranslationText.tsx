import type { Lang, TranslatedBy } from '@lts/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import type { TextVariant } from '@/theme/typography';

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
  const isKeyWords = by === 'dictionary';
  const label = (
    <AppText variant="caption" isBold={isKeyWords} tone={isKeyWords ? 'secondary' : 'muted'}>
      {by ? live.madeBy[by] : live.translating}
    </AppText>
  );
  return (
    <View>
      {isKeyWords && label}
      <AppText variant={variant} lang={lang} tone={isKeyWords ? 'secondary' : 'primary'}>
        {text}
      </AppText>
      {!isKeyWords && label}
    </View>
  );
}
