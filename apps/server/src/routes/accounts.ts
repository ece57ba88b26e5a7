import {
  codeCheckRequestSchema,
  deleteAccountRequestSchema,
  newCodeRequestSchema,
  recoverRequestSchema,
  registerRequestSchema,
  signInRequestSchema,
} from '@lts/protocol';
import type { FastifyRequest } from 'fastify';

import { Accounts } from '../accounts/Accounts';
import { revokeAccountToken } from '../accounts/tokens';
import { addressOf } from '../http/address';
import { bearerToken } from '../http/authentication';
import type { Routes } from './routes';

export const accountRoutes: Routes = async (app, context) => {
  const accounts = (request: FastifyRequest): Accounts =>
    new Accounts(context, request.caller, addressOf(request));

  app.post('/accounts', { schema: { body: registerRequestSchema } }, async (request) => ({
    token: await accounts(request).register(request.body),
  }));

  app.post('/accounts/sign-in', { schema: { body: signInRequestSchema } }, async (request) => ({
    token: await accounts(request).signIn(request.body),
  }));

  app.post('/accounts/recover', { schema: { body: recoverRequestSchema } }, async (request) => ({
    token: await accounts(request).recover(request.body),
  }));

  app.post('/accounts/new-code', { schema: { body: newCodeRequestSchema } }, async (request) => ({
    token: await accounts(request).replaceCode(request.body),
  }));

  app.post(
    '/accounts/check-code',
    { schema: { body: codeCheckRequestSchema } },
    async (request, reply) => {
      await accounts(request).checkCode(request.body.recoveryProof);
      return reply.status(204).send();
    },
  );

  app.post('/accounts/sign-out', async (request, reply) => {
    await revokeAccountToken(context.database, bearerToken(request));
    return reply.status(204).send();
  });

  app.post(
    '/accounts/delete',
    { schema: { body: deleteAccountRequestSchema } },
    async (request, reply) => {
      await accounts(request).delete(request.body.password);
      return reply.status(204).send();
    },
  );
};
