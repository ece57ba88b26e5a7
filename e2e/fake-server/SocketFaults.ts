import type { Duplex } from 'node:stream';

import type { FastifyInstance } from 'fastify';

/** What a network does to streams. To refuse new ones, set a fault on `GET /stream`. */
export class SocketFaults {
  /** How many times a client has tried to open a stream. */
  attempts = 0;
  private readonly sockets = new Set<Duplex>();

  constructor(app: FastifyInstance) {
    app.server.prependListener('upgrade', (_request, socket) => {
      this.attempts += 1;
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
    });
  }

  /** Cuts the open streams with no goodbye. */
  drop(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  /** Nothing passes either way on the open streams, until the function returned is called. */
  stall(): () => void {
    const stalled = [...this.sockets];
    for (const socket of stalled) socket.pause().cork();
    return () => stalled.forEach((socket) => socket.resume().uncork());
  }
}
