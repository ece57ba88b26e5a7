import type { Health } from '@lts/protocol';

import type { Routes } from './routes';

export const healthRoutes: Routes = async (app, { engines, settings }) => {
  app.get('/health', { config: { rateLimit: false } }, async (_request, reply) => {
    const health: Health = {
      translator: engines.translator.state(),
      explainer: engines.explainer.state(),
      testPurchases: settings.TEST_PURCHASES,
    };
    if (engines.listener.state() === 'ready') return health;
    return reply
      .status(503)
      .send({ code: 'engine_down', message: 'The recogniser is not running.', ...health });
  });
};
