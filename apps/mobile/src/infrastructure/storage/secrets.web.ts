import type { Secrets } from '@/domain/ports/storage';

import { keyValues } from './keyValues';

/** A browser has no keychain; its storage is private to the origin. */
export const secrets: Secrets = {
  read: (key) => keyValues.read(`secret:${key}`),
  write: (key, value) => keyValues.write(`secret:${key}`, value),
  remove: (key) => keyValues.remove(`secret:${key}`),
};
