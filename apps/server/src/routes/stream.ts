import websocket from '@fastify/websocket';

import { Refusal } from '../refusal';
import { MAX_MESSAGE_BYTES } from '../stream/clientMessages';
import { RefusingSocket } from '../stream/RefusingSocket';
import { StreamConnection } from '../stream/StreamConnection';
import { StreamRefusal } from '../stream/StreamRefusal';
import type { Routes } from './routes';

export const streamRoutes: Routes = async (app, context) => {
  const connections = new Set<StreamConnection>();
  const endAll = async (): Promise<void> => {
    const refusal = new StreamRefusal('restarting', 'The server is restarting.');
    await Promise.all([...connections].map((connection) => connection.end(refusal)));
  };

  await app.register(websocket, {
    // The plugin's types ask for the whole module of `ws`, where only the class is used.
    options: { maxPayload: MAX_MESSAGE_BYTES, WebSocket: RefusingSocket as never },
    // `ws` is already closing a socket that reports an error; cutting it would lose the reason.
    errorHandler: () => undefined,
    // Not awaited here, where Fastify would give the last lines only ten seconds.
    preClose: async () => void endAll(),
  });
  app.addHook('onClose', endAll);

  app.route({
    method: 'GET',
    url: '/stream',
    wsHandler(socket) {
      const connection = new StreamConnection(socket, context, () =>
        connections.delete(connection),
      );
      connections.add(connection);
    },
    handler() {
      throw new Refusal(400, 'not_websocket', 'Open a WebSocket. A proxy must pass Upgrade on.');
    },
  });
};
