import { deviceRequestSchema } from '@lts/protocol';

import { registerDevice } from '../accounts/devices';
import { addressOf } from '../http/address';
import type { Routes } from './routes';

export const deviceRoutes: Routes = async (app, context) => {
  app.post('/device', { schema: { body: deviceRequestSchema } }, async (request) => ({
    token: await registerDevice(context, request.body.deviceId, addressOf(request)),
  }));
};
