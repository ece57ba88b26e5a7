import type { Lang } from '@lts/protocol';
import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja as jaJP } from 'date-fns/locale/ja';
import { zhCN } from 'date-fns/locale/zh-CN';

import * as en from './en';
import * as ja from './ja';
import * as zh from './zh';

export type Strings = typeof en;

export const catalogues: Record<Lang, Strings> = { en, ja, zh };

export const dateLocales: Record<Lang, Locale> = { en: enUS, ja: jaJP, zh: zhCN };

/** A language as its own speakers name it. */
export function ownNameOf(lang: Lang): string {
  return catalogues[lang].common.languageNames[lang];
}
