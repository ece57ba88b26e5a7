import { errorBodySchema, tokenResponseSchema } from '@lts/protocol';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { BackendError, type Download } from '@/domain/ports/backend';
import type { Secrets } from '@/domain/ports/storage';

const TIMEOUT_MS = 20_000;

export interface HttpClient {
  token(): Promise<string>;
  forgetToken(token: string): Promise<void>;
  accountToken(): Promise<string | null>;
  setAccountToken(token: string | null): Promise<void>;
  /** Sends no token, and gives the answer whatever its status. */
  send(config: AxiosRequestConfig): Promise<AxiosResponse>;
  json<Body>(schema: ZodType<Body>, config: AxiosRequestConfig): Promise<Body>;
  download(config: AxiosRequestConfig): Promise<Download>;
}

export function tokenKeysOf(address: string): { account: string; device: string } {
  return { account: `accountToken:${address}`, device: `deviceToken:${address}` };
}

/** A proxy or a captive portal may answer in the server's place, with anything. */
export function parseBody<Body>(schema: ZodType<Body>, response: AxiosResponse): Body {
  const body = schema.safeParse(response.data);
  if (!body.success) throw new BackendError(502, 'not_our_server');
  return body.data;
}

function throwIfRefused(response: AxiosResponse): AxiosResponse {
  if (response.status < 300) return response;
  throw new BackendError(
    response.status,
    errorBodySchema.safeParse(response.data).data?.code ?? 'refused',
  );
}

export function createHttpClient(
  address: string,
  secrets: Secrets,
  deviceId: () => Promise<string>,
): HttpClient {
  const http = axios.create({ baseURL: address, timeout: TIMEOUT_MS, validateStatus: null });
  const keys = tokenKeysOf(address);
  let registration: Promise<string> | undefined;

  function send(config: AxiosRequestConfig): Promise<AxiosResponse> {
    return http.request(config).catch(() => {
      throw new BackendError(0, 'unreachable');
    });
  }

  async function register(): Promise<string> {
    const response = await send({
      method: 'POST',
      url: '/device',
      data: { deviceId: await deviceId() },
    });
    const issued = parseBody(tokenResponseSchema, throwIfRefused(response)).token;
    await secrets.write(keys.device, issued);
    return issued;
  }

  async function token(): Promise<string> {
    const known = (await secrets.read(keys.account)) ?? (await secrets.read(keys.device));
    return known ?? (registration ??= register().finally(() => (registration = undefined)));
  }

  async function forgetToken(stale: string): Promise<void> {
    for (const key of Object.values(keys)) {
      if ((await secrets.read(key)) === stale) await secrets.remove(key);
    }
  }

  async function sendWithToken(
    config: AxiosRequestConfig,
    retriesLeft = 2,
  ): Promise<AxiosResponse> {
    const bearer = await token();
    const response = await send({ ...config, headers: { Authorization: `Bearer ${bearer}` } });
    if (response.status !== 401 || retriesLeft === 0) return throwIfRefused(response);
    await forgetToken(bearer);
    return sendWithToken(config, retriesLeft - 1);
  }

  return {
    token,
    forgetToken,
    accountToken: () => secrets.read(keys.account),
    setAccountToken: (issued) =>
      issued ? secrets.write(keys.account, issued) : secrets.remove(keys.account),
    send,
    json: async (schema, config) => parseBody(schema, await sendWithToken(config)),
    async download(config) {
      const response = await sendWithToken({ ...config, responseType: 'arraybuffer' });
      return {
        bytes: new Uint8Array(response.data as ArrayBuffer),
        contentType: String(response.headers['content-type']),
      };
    },
  };
}
