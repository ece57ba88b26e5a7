import { scrypt, timingSafeEqual } from 'node:crypto';

import { randomSecret } from '../secrets';

/** One of OWASP's settings for scrypt: 32 MiB for each hash. */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

function derive(password: string, salt: string, cost: typeof COST): Promise<Buffer> {
  const options = { ...cost, maxmem: 256 * cost.N * cost.r };
  return new Promise((resolve, reject) => {
    // NFKC, so that a password is the same from any keyboard.
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

/** The hash carries its cost, so the cost can rise later. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomSecret(128);
  const key = await derive(password, salt, COST);
  return JSON.stringify({ cost: COST, salt, key: key.toString('base64') });
}

/** With no hash it takes just as long, so timing does not tell which emails have accounts. */
export async function isPasswordOf(hash: string | undefined, password: string): Promise<boolean> {
  if (!hash) return hashPassword(password).then(() => false);
  const { cost, salt, key } = JSON.parse(hash) as { cost: typeof COST; salt: string; key: string };
  return timingSafeEqual(await derive(password, salt, cost), Buffer.from(key, 'base64'));
}
