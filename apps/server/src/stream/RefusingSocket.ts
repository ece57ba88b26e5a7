import type { ServerMessage } from '@lts/protocol';
import { WebSocket } from 'ws';

import { MAX_MESSAGE_BYTES } from './clientMessages';

const FAULTS_BY_CODE: Record<number, string> = {
  1002: 'A frame broke the WebSocket protocol.',
  1007: 'A text message must be UTF-8.',
  1009: `A message has at most ${MAX_MESSAGE_BYTES} bytes.`,
};

/** `ws` closes on a broken or huge frame before any listener hears of it; this names the reason. */
export class RefusingSocket extends WebSocket {
  override close(code?: number, data?: string | Buffer): void {
    const message = FAULTS_BY_CODE[code ?? 0];
    if (message) {
      const closed: ServerMessage = { type: 'closed', reason: 'bad_request', message };
      this.send(JSON.stringify(closed));
    }
    super.close(code, data);
  }
}
