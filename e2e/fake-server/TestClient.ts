import { randomUUID } from 'node:crypto';

import type { Balance, PurchaseKind } from '@lts/protocol';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed where it is JSON, else a Buffer. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

export const TEST_PASSWORD = 'correct horse battery';

/** Calls a server over real HTTP with one token. */
export class TestClient {
  constructor(
    readonly url: string,
    readonly token = '',
  ) {}

  static async newDevice(url: string, deviceId: string = randomUUID()): Promise<TestClient> {
    const { body } = await new TestClient(url).send('POST /device', { deviceId });
    return new TestClient(url, body.token);
  }

  /** `request` is a method and a path, such as `POST /share`. */
  async send(request: string, body?: unknown): Promise<Answer> {
    const [method, path] = request.split(' ');
    const response = await fetch(this.url + path, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.startsWith('application/json');
    return {
      status,
      headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** The same device, signed in to a new account. */
  async register(email = `${randomUUID()}@example.com`, recoveryProof?: string) {
    return this.withToken('POST /accounts', { email, password: TEST_PASSWORD, recoveryProof });
  }

  async signIn(email: string, password = TEST_PASSWORD) {
    return this.withToken('POST /accounts/sign-in', { email, password });
  }

  async withToken(request: string, body: unknown): Promise<TestClient> {
    const answer = await this.send(request, body);
    if (answer.status !== 200) throw new Error(`${request} gave ${answer.body.code}.`);
    return new TestClient(this.url, answer.body.token);
  }

  buy(kind: PurchaseKind, id: string = randomUUID()): Promise<Answer> {
    return this.send('POST /purchases', { receipt: `local:${kind}:${id}` });
  }

  async balance(): Promise<Balance> {
    return (await this.send('GET /balance')).body;
  }
}
