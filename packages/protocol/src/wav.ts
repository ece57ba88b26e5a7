/** Mono 16-bit audio. */
export interface Pcm {
  samples: Int16Array;
  sampleRate: number;
}

const HEADER_BYTES = 44;
const PCM_FORMAT = 1;

const tagAt = (bytes: Uint8Array, at: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + 4));

export function encodeWav({ samples, sampleRate }: Pcm): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const view = new DataView(bytes.buffer);
  const writeTag = (tag: string, at: number): void =>
    bytes.set(
      Array.from(tag, (letter) => letter.charCodeAt(0)),
      at,
    );
  writeTag('RIFF', 0);
  view.setUint32(4, bytes.length - 8, true);
  writeTag('WAVEfmt ', 8);
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * 2, true);
  view.setUint16(32, 2, true);
  view.setUint16(34, 16, true);
  writeTag('data', 36);
  view.setUint32(40, samples.byteLength, true);
  bytes.set(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), HEADER_BYTES);
  return bytes;
}

/** Throws unless the bytes are a mono PCM16 WAV file. */
export function decodeWav(bytes: Uint8Array): Pcm {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const isWav = tagAt(bytes, 0) === 'RIFF' && tagAt(bytes, 8) === 'WAVE';
  let sampleRate = 0;
  for (let at = 12; isWav && at + 8 <= bytes.length;) {
    const start = at + 8;
    const size = Math.min(view.getUint32(at + 4, true), bytes.length - start);
    if (tagAt(bytes, at) === 'fmt ' && size >= 16) {
      const [format, channels, bits] = [0, 2, 14].map((field) =>
        view.getUint16(start + field, true),
      );
      if (format !== PCM_FORMAT || channels !== 1 || bits !== 16) break;
      sampleRate = view.getUint32(start + 4, true);
    } else if (tagAt(bytes, at) === 'data' && sampleRate > 0) {
      const copy = new Uint8Array(bytes.subarray(start, start + size - (size % 2)));
      return { samples: new Int16Array(copy.buffer), sampleRate };
    }
    at = start + size + (size % 2);
  }
  throw new Error('This is not a mono 16-bit WAV file.');
}
