import { decodeWav, type SpeakRequest } from '@lts/protocol';

import { BackendError } from '@/domain/ports/backend';
import type { Services } from '@/domain/ports/services';
import { type Contour, contourOf } from '@/domain/shadowing/contour';

/** The server's voice saying a phrase. */
export interface Reference {
  wav: Uint8Array;
  durationMs: number;
  contour: Contour;
}

export const UNSPEAKABLE_STATUS = 422;

export async function fetchReference(
  services: Services,
  { phrase, lang }: SpeakRequest,
): Promise<Reference> {
  const { bytes: wav } = await services.backend().speak({ phrase, lang });
  const audio = decodeWav(wav);
  const contour = contourOf(audio);
  if (!contour) throw new BackendError(UNSPEAKABLE_STATUS, 'unspeakable');
  return { wav, contour, durationMs: (audio.samples.length * 1000) / audio.sampleRate };
}
