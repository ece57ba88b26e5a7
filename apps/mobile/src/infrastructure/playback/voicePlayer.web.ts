import type { VoicePlayer } from '@/domain/ports/shadowing';

export const voicePlayer: VoicePlayer = {
  async play(wav, signal) {
    const url = URL.createObjectURL(new Blob([new Uint8Array(wav)], { type: 'audio/wav' }));
    const audio = new Audio(url);
    try {
      await new Promise<unknown>((resolve, reject) => {
        signal.addEventListener('abort', resolve);
        audio.onended = resolve;
        audio.onerror = reject;
        audio.play().catch(reject);
      });
    } finally {
      audio.pause();
      URL.revokeObjectURL(url);
    }
  },
};
