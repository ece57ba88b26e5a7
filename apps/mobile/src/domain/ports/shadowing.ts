import type { Rows } from './rows';

/** All that is kept of an attempt. */
export interface ShadowAttempt {
  id: string;
  cardId: string;
  /** From 0 to 100. */
  score: number;
  at: number;
}

export interface ShadowAttemptTable extends Rows<ShadowAttempt> {
  /** Latest first. */
  ofCard(cardId: string): Promise<ShadowAttempt[]>;
}

/** For the server's voice only: on a phone the sound passes through a file, which an attempt never may. */
export interface VoicePlayer {
  /** Resolves when the sound has ended or been stopped. */
  play(wav: Uint8Array, signal: AbortSignal): Promise<void>;
}
