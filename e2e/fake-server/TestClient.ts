import { randomUUID } from 'node:crypto';

import type { Balance } from '@lts/protocol';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed where it is JSON, else a Buffer. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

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

  async balance(): Promise<Balance> {
    return (await this.send('GET /balance')).body;
  }
}
