import {
  balanceSchema,
  explanationSchema,
  healthSchema,
  lookupResponseSchema,
  shareResponseSchema,
  translateResponseSchema,
} from '@lts/protocol';
import { z } from 'zod';

import type { Backend } from '@/domain/ports/backend';

import { accountBackend } from './accountBackend';
import { type HttpClient, parseBody } from './httpClient';

/** A text model on a CPU gets only the time that live lines leave. */
const MODEL_TIMEOUT_MS = 180_000;

export function createBackend(address: string, http: HttpClient): Backend {
  const slowPost = { method: 'POST', timeout: MODEL_TIMEOUT_MS };
  return {
    ...accountBackend(http),
    address,
    token: http.token,
    forgetToken: http.forgetToken,
    health: async () => parseBody(healthSchema, await http.send({ url: '/health' })),
    balance: () => http.json(balanceSchema, { url: '/balance' }),
    lookUp: (data) => http.json(lookupResponseSchema, { method: 'POST', url: '/lookup', data }),
    translate: (data) =>
      http.json(translateResponseSchema, { ...slowPost, url: '/translate', data }),
    explain: (data) => http.json(explanationSchema, { ...slowPost, url: '/explain', data }),
    image: (data) => http.download({ ...slowPost, url: '/image', data }),
    speak: (data) => http.download({ ...slowPost, url: '/speak', data }),
    share: (data) => http.json(shareResponseSchema, { method: 'POST', url: '/share', data }),
    async revokeShare(id) {
      await http.json(z.unknown(), { method: 'DELETE', url: `/share/${encodeURIComponent(id)}` });
    },
  };
}
