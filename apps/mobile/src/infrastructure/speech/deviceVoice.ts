import type { Lang } from '@lts/protocol';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { DeviceVoice } from '@/domain/ports/deviceVoice';

import { preparePlayback } from '../playback/preparePlayback';

const REGIONS: Record<Lang, string> = { ja: 'JP', en: 'US', zh: 'CN' };

let stopCount = 0;

function stop(): Promise<void> {
  stopCount++;
  return Speech.stop();
}

/** Without a voice, a phone would silently read the characters in its own language. */
async function prepareOnPhone(lang: Lang): Promise<void> {
  const voices = await Speech.getAvailableVoicesAsync();
  if (!voices.some(({ language }) => language.startsWith(lang))) throw new Error('No such voice.');
  await preparePlayback();
}

export const deviceVoice: DeviceVoice = {
  stop,
  async say(text, lang) {
    await stop();
    const turn = stopCount;
    if (Platform.OS !== 'web') await prepareOnPhone(lang);
    if (turn !== stopCount) return;
    await new Promise<void>((resolve, reject) => {
      Speech.speak(text, {
        // Android takes the whole tag for a language's name, and then knows no such language.
        language: Platform.OS === 'android' ? lang : `${lang}-${REGIONS[lang]}`,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        // A browser reports being cut off as an error.
        onError: (error) => (turn === stopCount ? reject(error) : resolve()),
      });
    });
  },
};
