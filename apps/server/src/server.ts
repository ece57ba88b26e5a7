import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerContext } from './context';
import { trustedProxies } from './http/address';
import { requireToken } from './http/authentication';
import { Caps } from './http/Caps';
import { sendError } from './http/errors';
import { allowEmptyJsonBodies } from './http/jsonBodies';
import { webApp } from './http/webApp';
import { Ledger } from './ledger/Ledger';
import { Refusal } from './refusal';
import { accountRoutes } from './routes/accounts';
import { balanceRoutes } from './routes/balance';
import { deviceRoutes } from './routes/device';
import { explainRoutes } from './routes/explain';
import { healthRoutes } from './routes/health';
import { purchaseRoutes } from './routes/purchases';
import { imageRoutes } from './routes/image';
import type { Routes } from './routes/routes';
import { sharePageRoutes, shareRoutes } from './routes/share';
import { speakRoutes } from './routes/speak';
import { streamRoutes } from './routes/stream';
import { syncRoutes } from './routes/sync';
import { wordRoutes } from './routes/words';

export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_REQUESTS_PER_MINUTE = 1200;
const REQUEST_TIMEOUT_MS = 120_000;

const OPEN_ROUTES: Routes[] = [healthRoutes, deviceRoutes, sharePageRoutes, streamRoutes];
/** These see `request.caller`. */
const TOKEN_ROUTES: Routes[] = [
  wordRoutes,
  balanceRoutes,
  explainRoutes,
  imageRoutes,
  speakRoutes,
  accountRoutes,
  purchaseRoutes,
  syncRoutes,
  shareRoutes,
];

export interface ServerParts extends Omit<ServerContext, 'ledger' | 'caps'> {
  /** The built web app. Without it only the API is served. */
  webDir?: string;
}

/** The caller listens, and closes the database and the engines after the server. */
export async function buildServer({ webDir, ...parts }: ServerParts): Promise<FastifyInstance> {
  const { settings, database, clock } = parts;
  const context: ServerContext = {
    ...parts,
    ledger: new Ledger(database, clock),
    caps: new Caps(database, clock, settings.RATE_LIMITS),
  };
  // No request logger: addresses and bodies carry share ids and what people said.
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies(settings.TRUST_PROXY),
    frameworkErrors: sendError,
  });
  allowEmptyJsonBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is no such route.');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });

  // Any origin may call, since tokens travel in a header that no other site can borrow.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
  if (settings.RATE_LIMITS) {
    await app.register(rateLimit, { max: MAX_REQUESTS_PER_MINUTE, timeWindow: '1 minute' });
  }

  for (const routes of OPEN_ROUTES) app.register(routes, context);
  app.register(async (scope) => {
    requireToken(scope, database);
    for (const routes of TOKEN_ROUTES) scope.register(routes, context);
  });
  if (webDir) app.register(webApp, { webDir });
  return app;
}
