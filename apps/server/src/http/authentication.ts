import type { FastifyInstance, FastifyRequest } from 'fastify';

import { type Caller, findCaller } from '../accounts/tokens';
import type { Database } from '../database/tables';
import { Refusal } from '../refusal';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only in routes behind `requireToken`. */
    caller: Caller;
  }
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Checks the token after the rate limit, and before the body is read. */
export function requireToken(scope: FastifyInstance, database: Database): void {
  scope.decorateRequest('caller');
  scope.addHook('preParsing', async (request) => {
    const caller = await findCaller(database, bearerToken(request));
    if (!caller) throw new Refusal(401, 'unauthorized', 'The token is missing or not valid.');
    request.caller = caller;
  });
}
