import { resolve } from 'node:path';

import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** Expo puts a hash of the content in the name of each file in these folders. */
const HASHED_FOLDERS = ['_expo/static/', 'assets/'];

/** Serves the built web app. A page that is no file is one of the app's own routes. */
export const webApp: FastifyPluginAsync<{ webDir: string }> = async (app, { webDir }) => {
  await app.register(compress, { globalDecompression: false });
  await app.register(fastifyStatic, { root: resolve(webDir), serve: false });
  app.get<{ Params: { '*': string } }>('/*', { config: { rateLimit: false } }, (request, reply) => {
    const path = request.params['*'];
    if (HASHED_FOLDERS.some((folder) => path.startsWith(folder))) {
      return reply.sendFile(path, { maxAge: '1y', immutable: true });
    }
    const isPage = !/\.\w+$/.test(path) && request.headers.accept?.includes('text/html');
    return reply.sendFile(isPage || path === '' ? 'index.html' : path);
  });
};
