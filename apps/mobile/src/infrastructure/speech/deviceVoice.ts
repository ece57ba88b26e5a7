import type { Lang } from '@lts/protocol';
import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import type { DeviceVoice } from '@/domain/ports/deviceVoice';

const VOICE_TAGS: Record<Lang, string> = { ja: 'ja-JP', en: 'en-US', zh: 'zh-CN' };

export const deviceVoice: DeviceVoice = {
  async say(text, lang) {
    await Speech.stop();
    // iOS stays record-only after the microphone stops.
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
    await new Promise<void>((resolve, reject) => {
      const end = (): void => resolve();
      Speech.speak(text, {
        language: VOICE_TAGS[lang],
        onDone: end,
        onStopped: end,
        onError: reject,
      });
    });
  },
  stop: Speech.stop,
};
