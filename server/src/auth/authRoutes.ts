import {
  codeRequestSchema,
  refreshReplySchema,
  refreshRequestSchema,
  verifyReplySchema,
  verifyRequestSchema,
} from '@lahira/domain';
import { z } from 'zod';
import type { Routes } from '../context';
import { endSession, refreshSession, startSessions } from './sessions';
import { redeemCode, sendCode } from './signInCodes';

export const authRoutes: Routes = async (server, context) => {
  server.post(
    '/auth/code',
    { schema: { security: [], body: codeRequestSchema, response: { 204: z.undefined() } } },
    async ({ body, ip }, reply) => {
      await sendCode(context, body.email, ip);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/verify',
    { schema: { security: [], body: verifyRequestSchema, response: { 200: verifyReplySchema } } },
    async ({ body, ip }) => {
      await redeemCode(context, body.email, body.code, ip);
      return startSessions(context, body.email, body.addsMembership);
    },
  );

  server.post(
    '/auth/refresh',
    { schema: { security: [], body: refreshRequestSchema, response: { 200: refreshReplySchema } } },
    async ({ body }) => ({ accessToken: await refreshSession(context, body.refreshToken) }),
  );

  server.post(
    '/auth/sign-out',
    { schema: { security: [], body: refreshRequestSchema, response: { 204: z.undefined() } } },
    async ({ body }, reply) => {
      await endSession(context, body.refreshToken);
      return reply.status(204).send();
    },
  );
};
