import type { Lang } from '@lts/protocol';
import { createContext } from 'react';

export const textStyles = {
  title: { size: 'text-3xl', isBold: true },
  figure: { size: 'text-2xl', isBold: true },
  section: { size: 'text-xl', isBold: true },
  header: { size: 'text-lg', isBold: true },
  /** A line that someone spoke. */
  spoken: { size: 'text-lg', isBold: false },
  body: { size: 'text-base', isBold: false },
  secondary: { size: 'text-sm', isBold: false },
  caption: { size: 'text-xs', isBold: false },
} as const;
export type TextVariant = keyof typeof textStyles;

export const languageTags: Record<Lang, string> = { ja: 'ja-JP', en: 'en-US', zh: 'zh-CN' };

/** The language of any text that does not name its own. */
export const InterfaceLangContext = createContext<Lang>('en');
