import type { Health } from '@lts/protocol';

import type { Routes } from './routes';

export const healthRoutes: Routes = async (app, { engines, settings }) => {
  app.get('/health', { config: { rateLimit: false } }, async (_request, reply) => {
    const health: Health = {
      translator: engines.translator.state(),
      explainer: engines.explainer.state(),
      testPurchases: settings.TEST_PURCHASES,
    };
    const state = engines.listener.state();
    if (state === 'ready') return health;
    return reply
      .status(503)
      .send({ code: 'engine_down', message: `The recogniser is ${state}.`, ...health });
  });
};
