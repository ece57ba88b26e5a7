import type { Lang, Span } from '@lts/protocol';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { fontOf } from '@/theme/fonts';

interface MarkedTextProps extends AppTextProps {
  text: string;
  lang: Lang;
  mark: Span;
}

/** A sentence with a card's phrase picked out in it. */
export function MarkedText({ text, mark, lang, ...rest }: MarkedTextProps): ReactElement {
  return (
    <AppText lang={lang} {...rest}>
      {text.slice(0, mark.start)}
      <Text
        testID="marked-phrase"
        className="bg-primary-tint text-primary-ink"
        style={fontOf(lang, true)}
      >
        {text.slice(mark.start, mark.end)}
      </Text>
      {text.slice(mark.end)}
    </AppText>
  );
}
