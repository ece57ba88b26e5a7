import type { ErrorBody } from '@lts/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { EngineUnavailableError } from '../engines/process/EngineProcess';
import { logFailure } from '../logFailure';
import { Refusal } from '../refusal';

const MAX_MESSAGE_LENGTH = 300;
const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'not_json',
  429: 'rate_limited',
};

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof EngineUnavailableError) {
    return new Refusal(503, 'engine_down', error.message);
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new Refusal(status, 'too_large', `The request is over the limit of ${limit} bytes.`);
  }
  if (status >= 400 && status < 500) {
    const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
    return new Refusal(status, CODES_BY_STATUS[status] ?? 'bad_request', message);
  }
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  return new Refusal(500, 'internal', 'The server failed. Try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, retryAfterSeconds } = toRefusal(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply
    .status(status)
    .type('application/json')
    .send({ code, message } satisfies ErrorBody);
}
