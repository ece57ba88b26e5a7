import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';

/** Gives the address of a server that lasts as long as the test. */
export async function serveOnLoopback(t: TestContext, listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Starts a reply as the hub would, ranges included, and gives the bytes that should follow. */
export function startFileReply(request: IncomingMessage, response: ServerResponse, file: Buffer) {
  const [, first = 0, last = file.length - 1] =
    /(\d+)-(\d+)/.exec(request.headers.range ?? '') ?? [];
  const bytes = file.subarray(Number(first), Number(last) + 1);
  response.writeHead(request.headers.range ? 206 : 200, {
    'accept-ranges': 'bytes',
    'content-length': bytes.length,
    ...(request.headers.range && { 'content-range': `bytes ${first}-${last}/${file.length}` }),
  });
  return bytes;
}

export async function temporaryFolder(t: TestContext) {
  const folder = await mkdtemp(join(tmpdir(), 'lts-test-'));
  t.after(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}
