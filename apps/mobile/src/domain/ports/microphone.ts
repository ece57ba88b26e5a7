import type { Watchable } from './storage';

/** `insecurePage`: a browser offers the microphone only over HTTPS or on localhost. */
export type MicrophoneProblem = 'denied' | 'unavailable' | 'insecurePage';

export class MicrophoneError extends Error {
  constructor(readonly problem: MicrophoneProblem) {
    super(problem);
  }
}

/** Audio from here lives in memory only: nothing may write it anywhere. */
export interface Microphone {
  /** Asks the user where that is still open. Never rejects. */
  requestPermission(): Promise<boolean>;
  /**
   * Asks for permission, and then delivers 16 kHz mono PCM16, about a tenth of a second at a time.
   * Gives the function that releases the microphone, or rejects with a `MicrophoneError`.
   */
  open(onAudio: (samples: Int16Array) => void): Promise<() => void>;
  /** Nothing is played aloud while this is true. */
  isLive: Watchable<boolean>;
}
