import { createHash, randomBytes } from 'node:crypto';

export function randomSecret(bits: number): string {
  return randomBytes(bits / 8).toString('base64url');
}

/** For values that are too random to guess. Passwords need `accounts/passwords`. */
export function fingerprint(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
