import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansSC_700Bold } from '@expo-google-fonts/noto-sans-sc/700Bold';
import type { Lang } from '@lts/protocol';

/** A font for each language, since Japanese and Chinese draw the same character differently. */
export const fontAssets = {
  'en-regular': Inter_400Regular,
  'en-bold': Inter_700Bold,
  'ja-regular': NotoSansJP_400Regular,
  'ja-bold': NotoSansJP_700Bold,
  'zh-regular': NotoSansSC_400Regular,
  'zh-bold': NotoSansSC_700Bold,
};

export function fontNameOf(lang: Lang, isBold: boolean): keyof typeof fontAssets {
  return `${lang}-${isBold ? 'bold' : 'regular'}`;
}
