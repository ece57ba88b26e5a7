import { createAudioPlayer } from 'expo-audio';
import { randomUUID } from 'expo-crypto';

import type { VoicePlayer } from '@/domain/ports/shadowing';

import { appendBytes } from '../files/appendBytes';
import { scratchFile } from '../files/scratch';
import { preparePlayback } from './preparePlayback';

export const voicePlayer: VoicePlayer = {
  async play(wav, signal) {
    await preparePlayback();
    if (signal.aborted) return;
    // expo-audio plays from addresses only.
    const file = scratchFile(`voice-${randomUUID()}.wav`);
    appendBytes(file, wav);
    // Otherwise iOS ends the audio session 100 ms after the voice, under a microphone just opened.
    const player = createAudioPlayer(file.uri, { keepAudioSessionActive: true });
    try {
      await new Promise<void>((resolve, reject) => {
        let hasStarted = false;
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', (status) => {
          // A call, or earphones pulled out, pause the voice, and it never finishes.
          const isInterrupted = hasStarted && !status.playing && !status.isBuffering;
          hasStarted ||= status.playing && status.currentTime > 0;
          if (status.error) reject(new Error(status.error));
          else if (status.didJustFinish || isInterrupted) resolve();
        });
        player.play();
      });
    } finally {
      player.pause();
      player.remove();
      player.release();
      if (file.exists) file.delete();
    }
  },
};
