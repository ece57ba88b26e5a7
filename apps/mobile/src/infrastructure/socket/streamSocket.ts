import { MAX_FRAME_BYTES, type ServerMessage, serverMessageSchema } from '@lts/protocol';

import type { OpenStreamSocket } from '@/domain/ports/streamSocket';

const MAX_FRAME_SAMPLES = MAX_FRAME_BYTES / Int16Array.BYTES_PER_ELEMENT;
const MAX_UNSENT_BYTES = 10 * MAX_FRAME_BYTES;

/** What this app does not know, such as a newer server's additions, is passed over. */
function readMessage(data: unknown): ServerMessage | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

export function streamSocketsOver(Socket: typeof WebSocket): OpenStreamSocket {
  return (address, events) => {
    const socket = new Socket(`${address.replace(/^http/i, 'ws')}/stream`);
    socket.onopen = () => events.onOpen();
    socket.onclose = () => events.onClose();
    // A close follows every error.
    socket.onerror = () => undefined;
    socket.onmessage = ({ data }) => {
      const message = readMessage(data);
      if (message) events.onMessage(message);
    };
    return {
      send: (message) => socket.send(JSON.stringify(message)),
      sendAudio(samples) {
        // A link too slow for speech would pile up audio, and lines would come ever later.
        if (socket.bufferedAmount > MAX_UNSENT_BYTES) return events.onClose();
        for (let at = 0; at < samples.length; at += MAX_FRAME_SAMPLES) {
          socket.send(samples.slice(at, at + MAX_FRAME_SAMPLES));
        }
      },
      close() {
        socket.onopen = socket.onclose = socket.onmessage = null;
        socket.close();
      },
    };
  };
}
