import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeWav, encodeWav } from '@lts/protocol';
import fc from 'fast-check';

test('audio comes back from a WAV file exactly', () => {
  const audio = fc.record({
    samples: fc.int16Array(),
    sampleRate: fc.integer({ min: 8000, max: 48000 }),
  });
  fc.assert(
    fc.property(audio, (pcm) => assert.deepEqual(decodeWav(encodeWav(pcm)), { ...pcm })),
    { seed: 1 },
  );
});

test('other chunks are skipped, and other files refused', () => {
  const pcm = { samples: Int16Array.of(1, -2), sampleRate: 16000 };
  const wav = Buffer.from(encodeWav(pcm));
  const oddChunk = Buffer.from('LIST\x01\0\0\0x\0', 'latin1');
  assert.deepEqual(
    decodeWav(Buffer.concat([wav.subarray(0, 36), oddChunk, wav.subarray(36)])),
    pcm,
  );

  const stereo = Buffer.from(wav);
  stereo[22] = 2;
  for (const bytes of [stereo, wav.subarray(0, 30), Buffer.from('<html>')]) {
    assert.throws(() => decodeWav(bytes), /not a mono 16-bit WAV/);
  }
});
