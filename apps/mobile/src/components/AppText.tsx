import type { Lang } from '@lts/protocol';
import { type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { fontOf } from '@/theme/fonts';
import { type Tone, tones } from '@/theme/tones';
import {
  InterfaceLangContext,
  languageTags,
  textStyles,
  type TextVariant,
} from '@/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** The text's own language, where that is not the interface's. */
  lang?: Lang;
  isBold?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'plain',
  lang,
  isBold = textStyles[variant].isBold,
  className = '',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const interfaceLang = useContext(InterfaceLangContext);
  const tag = lang && languageTags[lang];
  // Japanese may break between any two characters, which looks careless in a title or a button.
  const breaks = isBold ? 'web:[word-break:auto-phrase]' : '';
  return (
    <Text
      // iOS reads the first and a browser the second, to pick a voice.
      {...{ accessibilityLanguage: tag, lang: tag }}
      className={`${textStyles[variant].size} ${tones[tone].text} ${breaks} ${className}`}
      style={[fontOf(lang ?? interfaceLang, isBold), style]}
      {...rest}
    />
  );
}
