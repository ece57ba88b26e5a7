import type { Lang } from '@lts/protocol';
import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';

import { fontAssets, fontNameOf } from './fontAssets';

/** Only declares the faces, so that the browser fetches each large font when text first needs it. */
export async function loadFonts(): Promise<void> {
  for (const [name, asset] of Object.entries(fontAssets)) {
    const source = `url("${Asset.fromModule(asset).uri}")`;
    document.fonts.add(new FontFace(name, source, { display: 'swap' }));
  }
}

export function fontOf(lang: Lang, isBold = false): TextStyle {
  const names = [lang, 'ja', 'zh'] as const;
  return { fontFamily: `${names.map((name) => fontNameOf(name, isBold)).join(', ')}, sans-serif` };
}
