import type { Lang } from '@lts/protocol';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

import { fontAssets, fontNameOf } from './fontAssets';

export function loadFonts(): Promise<void> {
  return loadAsync(fontAssets);
}

export function fontOf(lang: Lang, isBold = false): TextStyle {
  return { fontFamily: fontNameOf(lang, isBold), includeFontPadding: false };
}
