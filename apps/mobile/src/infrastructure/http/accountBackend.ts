import { purchaseResponseSchema, syncResponseSchema, tokenResponseSchema } from '@lts/protocol';
import { z, type ZodType } from 'zod';

import type { AccountBackend } from '@/domain/ports/accountBackend';

import type { HttpClient } from './httpClient';

const SYNC_TIMEOUT_MS = 120_000;
const SIGN_OUT_TIMEOUT_MS = 5000;

export function accountBackend(http: HttpClient): AccountBackend {
  const post = <Body>(url: string, schema: ZodType<Body>, data: unknown): Promise<Body> =>
    http.json(schema, { method: 'POST', url, data });
  const signInAt = (url: string) => async (data: unknown) =>
    http.setAccountToken((await post(url, tokenResponseSchema, data)).token);

  return {
    isSignedIn: async () => (await http.accountToken()) !== null,
    register: signInAt('/accounts'),
    signIn: signInAt('/accounts/sign-in'),
    recover: signInAt('/accounts/recover'),
    replaceCode: signInAt('/accounts/new-code'),
    async checkCode(recoveryProof) {
      await post('/accounts/check-code', z.unknown(), { recoveryProof });
    },
    async signOut() {
      if ((await http.accountToken()) === null) return;
      const request = { method: 'POST', url: '/accounts/sign-out', data: {} };
      await http.json(z.unknown(), { ...request, timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => null);
      await http.setAccountToken(null);
    },
    async deleteAccount(password) {
      await post('/accounts/delete', z.unknown(), { password });
      await http.setAccountToken(null);
    },
    confirmPurchase: (receipt) => post('/purchases', purchaseResponseSchema, { receipt }),
    sync: (data) =>
      http.json(syncResponseSchema, {
        method: 'PUT',
        url: '/sync',
        data,
        timeout: SYNC_TIMEOUT_MS,
      }),
  };
}
