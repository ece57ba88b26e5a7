import type { ClientMessage, ServerMessage } from '@lts/protocol';

export interface StreamSocketEvents {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  onClose(): void;
}

export interface StreamSocket {
  send(message: ClientMessage): void;
  sendAudio(samples: Int16Array): void;
  /** No event follows this. */
  close(): void;
}

export type OpenStreamSocket = (address: string, events: StreamSocketEvents) => StreamSocket;
