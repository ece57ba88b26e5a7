import type { Cipher } from '../ports/cipher';

const CODE_BYTES = 16;

function grouped(digits: string): string {
  return digits.replace(/.{4}(?=.)/g, '$&-');
}

export async function newRecoveryCode(cipher: Cipher): Promise<string> {
  const bytes = [...(await cipher.randomBytes(CODE_BYTES))];
  return grouped(bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')).toUpperCase();
}

/** Reads a code as people copy one down: any case, width or spacing, O for 0, and I or L for 1. */
export function parseRecoveryCode(typed: string): string | null {
  const digits = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]|ー/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return /^[0-9A-F]{32}$/.test(digits) ? grouped(digits) : null;
}

// The code is 128 random bits, so one hash under a label is enough. The proof, which the server
// sees, tells nothing about the key.

export function recoveryProofOf(cipher: Cipher, code: string): Promise<string> {
  return cipher.sha256(`recovery proof:${code}`);
}

export function syncKeyOf(cipher: Cipher, code: string): Promise<string> {
  return cipher.sha256(`sync key:${code}`);
}
