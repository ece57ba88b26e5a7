import type { Secrets } from '@/domain/ports/storage';

import { keyValuesUnder } from './keyValues';

/** A browser has no keychain; its storage is private to the origin. */
export const secrets: Secrets = keyValuesUnder('secret:');
