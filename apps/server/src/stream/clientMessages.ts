import { type ClientMessage, clientMessageSchema, MAX_FRAME_BYTES } from '@lts/protocol';

import { StreamRefusal } from './StreamRefusal';

/** Room for 500 hints of full length, with every character escaped. */
export const MAX_MESSAGE_BYTES = 512 * 1024;

export type Incoming = ClientMessage | { type: 'audio'; samples: Int16Array };

function readAudio(frame: Buffer): Incoming {
  if (frame.length > MAX_FRAME_BYTES) {
    throw new StreamRefusal('bad_request', `An audio frame has at most ${MAX_FRAME_BYTES} bytes.`);
  }
  if (frame.length % 2 !== 0) {
    throw new StreamRefusal('bad_request', 'An audio frame holds whole 16-bit samples.');
  }
  // A copy, since the frame may lie at an odd address in the socket's buffer.
  return { type: 'audio', samples: new Int16Array(new Uint8Array(frame).buffer) };
}

function readJson(data: Buffer): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    throw new StreamRefusal('bad_request', 'A text message must be JSON.');
  }
}

export function readIncoming(data: Buffer, isBinary: boolean): Incoming {
  if (isBinary) return readAudio(data);
  const { data: message, error } = clientMessageSchema.safeParse(readJson(data));
  if (message) return message;
  const { path, message: fault } = error.issues[0]!;
  throw new StreamRefusal('bad_request', `${path.join('.') || 'message'}: ${fault}`);
}
