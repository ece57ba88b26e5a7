import { imageRequestSchema } from '@lts/protocol';

import type { Routes } from './routes';

export const imageRoutes: Routes = async (app, { engines, caps }) => {
  app.post('/image', { schema: { body: imageRequestSchema } }, async ({ caller, body }, reply) => {
    const { bytes, contentType } = await caps.spendOn('image', caller.deviceId, () =>
      caps.spendOn('imagePerCard', `${caller.deviceId}:${body.cardId}`, () =>
        engines.illustrator.draw(body),
      ),
    );
    return reply.type(contentType).send(bytes);
  });
};
