import { SAMPLE_RATE_HZ } from '@lts/protocol';

import { FRAME_SAMPLES } from '../../engines/speech/speechDetector';

export const FRAME_MS = (1000 * FRAME_SAMPLES) / SAMPLE_RATE_HZ;

export function framesIn(ms: number): number {
  return Math.round(ms / FRAME_MS);
}
