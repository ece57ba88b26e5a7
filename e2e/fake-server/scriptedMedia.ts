import { encodeWav, type ImageRequest, SAMPLE_RATE_HZ, type SpeakRequest } from '@lts/protocol';
import sharp from 'sharp';

import type { Illustrator, Voice } from '../../apps/server/src/engines/engines';
import { ScriptedEngine } from './ScriptedEngine';

const PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="320">
  <rect width="480" height="320" fill="#F8FAFC"/>
  <circle cx="240" cy="160" r="90" fill="none" stroke="#2563EB" stroke-width="8"/>
</svg>`;

export class ScriptedIllustrator extends ScriptedEngine implements Illustrator {
  readonly requests: ImageRequest[] = [];

  async draw(request: ImageRequest): Promise<{ bytes: Uint8Array; contentType: string }> {
    this.requireReady();
    this.requests.push(request);
    const bytes = await sharp(Buffer.from(PICTURE)).png().toBuffer();
    return { bytes, contentType: 'image/png' };
  }
}

/** One second of a tone that rises from 150 to 250 Hz. */
function risingToneWav(): Uint8Array {
  const samples = Int16Array.from({ length: SAMPLE_RATE_HZ }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    return 12000 * Math.sin(2 * Math.PI * (150 * seconds + 50 * seconds ** 2));
  });
  return encodeWav({ samples, sampleRate: SAMPLE_RATE_HZ });
}

export class ScriptedVoice extends ScriptedEngine implements Voice {
  readonly requests: SpeakRequest[] = [];
  wav = risingToneWav();

  async speak(request: SpeakRequest): Promise<Uint8Array> {
    this.requireReady();
    this.requests.push(request);
    return this.wav;
  }
}
