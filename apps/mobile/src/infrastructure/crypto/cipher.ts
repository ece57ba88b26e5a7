import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
} from 'expo-crypto';
import { z } from 'zod';

import type { Cipher } from '@/domain/ports/cipher';

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

export const cipher: Cipher = {
  // The synchronous twin falls back to Math.random in development builds.
  randomBytes: getRandomBytesAsync,
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  async sealWith(hexKey) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    return {
      async close(text, label) {
        const sealed = await aesEncryptAsync(utf8(text), key, { additionalData: utf8(label) });
        return sealed.combined('base64');
      },
      async open(sealed, label) {
        // Android takes only bytes here, whatever the types say.
        const data = AESSealedData.fromCombined(z.util.base64ToUint8Array(sealed));
        const bytes = await aesDecryptAsync(data, key, { additionalData: utf8(label) });
        // Android gives its whole buffer, which Java allows to be longer than the text.
        const length = data.combinedSize - data.ivSize - data.tagSize;
        return new TextDecoder().decode(bytes.subarray(0, length));
      },
    };
  },
};
