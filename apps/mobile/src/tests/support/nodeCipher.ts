import { createHash, randomBytes, webcrypto } from 'node:crypto';

import type { Cipher } from '@/domain/ports/cipher';

const { subtle } = webcrypto;
const gcm = (iv: Uint8Array, label: string) => ({
  name: 'AES-GCM',
  iv: new Uint8Array(iv),
  additionalData: Buffer.from(label),
});

/** Writes the same bytes as expo-crypto: a 12-byte nonce, the ciphertext, then the tag. */
export const nodeCipher: Cipher = {
  randomBytes: async (count) => randomBytes(count),
  sha256: async (text) => createHash('sha256').update(text).digest('hex'),
  async sealWith(hexKey) {
    const raw = Buffer.from(hexKey, 'hex');
    const key = await subtle.importKey('raw', raw, 'AES-GCM', false, ['encrypt', 'decrypt']);
    return {
      async close(text, label) {
        const nonce = randomBytes(12);
        const sealed = await subtle.encrypt(gcm(nonce, label), key, Buffer.from(text));
        return Buffer.concat([nonce, Buffer.from(sealed)]).toString('base64');
      },
      async open(sealed, label) {
        const bytes = Buffer.from(sealed, 'base64');
        const text = await subtle.decrypt(
          gcm(bytes.subarray(0, 12), label),
          key,
          bytes.subarray(12),
        );
        return Buffer.from(text).toString();
      },
    };
  },
};
