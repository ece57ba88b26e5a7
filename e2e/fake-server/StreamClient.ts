import { once } from 'node:events';

import {
  SAMPLE_RATE_HZ,
  type ServerMessage,
  serverMessageSchema,
  type StartMessage,
} from '@lts/protocol';
import { WebSocket } from 'ws';

type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

const FRAME_MS = 100;
const FRAME_BYTES = (SAMPLE_RATE_HZ * 2 * FRAME_MS) / 1000;

/** Speaks to `WS /stream` over a real socket, and keeps all that comes back. */
export class StreamClient {
  readonly messages: ServerMessage[] = [];
  /** Resolves when the socket has closed, with the `closed` message if there was one. */
  readonly closed: Promise<MessageOf<'closed'> | undefined>;
  sentMs = 0;
  private onChange = new Set<() => void>();

  private constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => {
      this.messages.push(serverMessageSchema.parse(JSON.parse(data.toString())));
      this.onChange.forEach((check) => check());
    });
    socket.on('error', () => undefined);
    this.closed = new Promise((resolve) => {
      socket.on('close', () => resolve(this.all('closed')[0]));
    });
  }

  static async connect(url: string): Promise<StreamClient> {
    const client = new StreamClient(new WebSocket(`${url.replace('http', 'ws')}/stream`));
    await once(client.socket, 'open');
    return client;
  }

  /** Resolves at `ready`, or at the refusal. */
  static async start(
    { url, token }: { url: string; token: string },
    options: Partial<StartMessage> = {},
  ): Promise<StreamClient> {
    const client = await StreamClient.connect(url);
    const defaults = { mode: 'listen', sourceLangs: ['ja', 'en', 'zh'], targetLangs: ['en'] };
    client.send({ type: 'start', token, ...defaults, ...options });
    await client.waitFor('ready').catch(() => undefined);
    return client;
  }

  send(message: unknown): void {
    this.socket.send(JSON.stringify(message));
  }

  /** Sends PCM, or that many milliseconds of silence, all at once. */
  sendAudio(audio: Uint8Array | number): void {
    const bytes =
      typeof audio === 'number' ? new Uint8Array((audio * FRAME_BYTES) / FRAME_MS) : audio;
    for (let at = 0; at < bytes.length; at += FRAME_BYTES) {
      this.socket.send(bytes.subarray(at, at + FRAME_BYTES));
    }
    this.sentMs += (bytes.length * FRAME_MS) / FRAME_BYTES;
  }

  /** Sends PCM at the pace of speech, and then silence until the socket closes. */
  talk(pcm: Uint8Array = new Uint8Array()): void {
    const startedAtMs = performance.now();
    let frames = 0;
    const timer = setInterval(() => {
      for (; (frames + 1) * FRAME_MS <= performance.now() - startedAtMs; frames++) {
        const frame = new Uint8Array(FRAME_BYTES);
        frame.set(pcm.subarray(frames * FRAME_BYTES, (frames + 1) * FRAME_BYTES));
        this.sendAudio(frame);
      }
    }, FRAME_MS / 2);
    void this.closed.then(() => clearInterval(timer));
  }

  stop(): Promise<MessageOf<'closed'> | undefined> {
    this.send({ type: 'stop' });
    return this.closed;
  }

  all<Type extends ServerMessage['type']>(type: Type): MessageOf<Type>[] {
    return this.messages.filter((message): message is MessageOf<Type> => message.type === type);
  }

  /** The first such message, past or to come. Rejects if the socket closes without one. */
  waitFor<Type extends ServerMessage['type']>(
    type: Type,
    matches: (message: MessageOf<Type>) => boolean = () => true,
  ): Promise<MessageOf<Type>> {
    return new Promise((resolve, reject) => {
      const check = () => {
        const found = this.all(type).find(matches);
        if (!found) return;
        this.onChange.delete(check);
        resolve(found);
      };
      this.onChange.add(check);
      check();
      void this.closed.then((closed) =>
        reject(new Error(`The stream closed (${closed?.reason}) with no such ${type}.`)),
      );
    });
  }
}
