import { type ImageRequest, SAMPLE_RATE_HZ, type SpeakRequest } from '@lts/protocol';
import { Resvg } from '@resvg/resvg-js';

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
    const bytes = new Resvg(PICTURE, { font: { loadSystemFonts: false } }).render().asPng();
    return { bytes, contentType: 'image/png' };
  }
}

/** One second of a tone that rises from 150 to 250 Hz. */
function risingToneWav(): Uint8Array {
  const wav = Buffer.alloc(44 + SAMPLE_RATE_HZ * 2);
  wav.write('RIFF....WAVEfmt ');
  wav.writeUInt32LE(wav.length - 8, 4);
  [16, 0x10001, SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * 2, 0x100002].forEach((field, index) =>
    wav.writeUInt32LE(field, 16 + index * 4),
  );
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - 44, 40);
  for (let index = 0; index < SAMPLE_RATE_HZ; index++) {
    const seconds = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * (150 * seconds + 50 * seconds ** 2);
    wav.writeInt16LE(Math.round(12000 * Math.sin(phase)), 44 + index * 2);
  }
  return wav;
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
