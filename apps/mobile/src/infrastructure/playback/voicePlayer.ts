import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { VoicePlayer } from '@/domain/ports/shadowing';

export const voicePlayer: VoicePlayer = {
  async play(wav, signal) {
    // iOS stays record-only after the microphone stops.
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
    if (signal.aborted) return;
    // expo-audio plays from addresses only.
    const file = new File(Paths.cache, `voice-${randomUUID()}.wav`);
    file.write(wav);
    const player = createAudioPlayer(file.uri);
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
          if (error) reject(new Error(error));
          else if (didJustFinish) resolve();
        });
        player.play();
      });
    } finally {
      player.pause();
      player.remove();
      player.release();
      file.delete();
    }
  },
};
