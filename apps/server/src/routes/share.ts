import compress from '@fastify/compress';
import { shareRequestSchema, type ShareResponse } from '@lts/protocol';
import { z } from 'zod';

import { Refusal } from '../refusal';
import { SHARE_PAGE_HEADERS, sharePage } from '../share/sharePage';
import { createShare, readShare, revokeShare } from '../share/shares';
import type { Routes } from './routes';

const MAX_SHARE_BYTES = 4 * 1024 * 1024;

const params = z.object({ id: z.string() });

export const shareRoutes: Routes = async (app, { database, caps, settings }) => {
  app.post(
    '/share',
    { schema: { body: shareRequestSchema }, bodyLimit: MAX_SHARE_BYTES },
    async ({ caller, body, protocol, host }): Promise<ShareResponse> => {
      await caps.take('share', caller.deviceId);
      const id = await createShare(database, caller.deviceId, body.segments);
      return { id, url: `${settings.PUBLIC_URL ?? `${protocol}://${host}`}/s/${id}` };
    },
  );

  app.delete('/share/:id', { schema: { params } }, async (request, reply) => {
    if (!(await revokeShare(database, request.caller.deviceId, request.params.id))) {
      throw new Refusal(404, 'no_such_link', 'This device has no such link.');
    }
    return reply.status(204).send();
  });
};

export const sharePageRoutes: Routes = async (app, { database }) => {
  await app.register(compress, { globalDecompression: false });
  app.get('/s/:id', { schema: { params } }, async (request, reply) => {
    const lines = await readShare(database, request.params.id);
    return reply
      .status(lines ? 200 : 404)
      .headers(SHARE_PAGE_HEADERS)
      .send(sharePage(lines, request.headers['accept-language']));
  });
};
