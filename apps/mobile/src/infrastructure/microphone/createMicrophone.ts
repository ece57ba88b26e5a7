import { SAMPLE_RATE_HZ } from '@lts/protocol';
import { createStore } from 'zustand/vanilla';

import { toPcm16 } from '@/domain/audio/pcm';
import { Resampler } from '@/domain/audio/Resampler';
import { type Microphone, MicrophoneError } from '@/domain/ports/microphone';

/** What differs between a phone and a browser. */
export interface AudioInput {
  requestPermission(): Promise<boolean>;
  /** Delivers mono samples at whatever rate the hardware has. Gives the function that ends this. */
  start(onChunk: (samples: Float32Array, sampleRateHz: number) => void): Promise<() => void>;
}

export function createMicrophone(input: AudioInput): Microphone {
  const holders = createStore<number>(() => 0);

  async function open(onAudio: (samples: Int16Array) => void): Promise<() => void> {
    let resampler: Resampler | undefined;
    let isOpen = true;
    function letGo(): void {
      isOpen = false;
      holders.setState((count) => count - 1, true);
    }

    holders.setState((count) => count + 1, true);
    const stop = await input
      .start((chunk, sampleRateHz) => {
        if (!isOpen) return;
        if (resampler?.fromHz !== sampleRateHz) {
          resampler = new Resampler(sampleRateHz, SAMPLE_RATE_HZ);
        }
        const samples = toPcm16(resampler.push(chunk));
        if (samples.length > 0) onAudio(samples);
      })
      .catch((error: unknown) => {
        letGo();
        throw error instanceof MicrophoneError ? error : new MicrophoneError('unavailable');
      });

    return () => {
      if (!isOpen) return;
      stop();
      letGo();
    };
  }

  return {
    open,
    requestPermission: () => input.requestPermission().catch(() => false),
    isLive: { get: () => holders.getState() > 0, subscribe: holders.subscribe },
  };
}
