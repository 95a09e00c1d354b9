import {
  emailStartSchema,
  emailVerifySchema,
  onboardingSchema,
  refreshSchema,
  tokenPairSchema,
} from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import { ApiError } from '../../platform/http/apiError';
import { clientAddress } from '../../platform/http/clientAddress';
import { idempotencyHeaders } from '../../platform/http/idempotency';
import {
  createRouter,
  doneOrError,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../platform/http/router';
import type { Services } from '../services';
import { bearerToken, gates } from './access';
import { isOfDeletedAccount } from './deletion';
import { mailboxOf } from './mailbox';
import { createGuest, emailIdentity, signInAs } from './signIn';
import { endSignIn, rotateTokens, signInOf } from './tokens';

export const tokensOrError = { 200: jsonReply(tokenPairSchema, 'The tokens'), ...orError };

export function authRoutes(services: Services): Router {
  const { db, settings, rateLimits, emailCodes } = services;
  const gate = gates(services);
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/guest',
      summary: 'Onboard as a guest',
      request: { body: jsonBody(onboardingSchema) },
      responses: tokensOrError,
    }),
    async (c) => {
      await rateLimits.spend('guestsPerClient', clientAddress(c, settings));
      return c.json(await createGuest(services, c.req.valid('json')), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/email/start',
      summary: 'Send a sign-in code',
      request: { body: jsonBody(emailStartSchema) },
      responses: doneOrError,
    }),
    async (c) => {
      const { email, language = 'en' } = c.req.valid('json');
      await rateLimits.spend('codesPerClient', clientAddress(c, settings));
      await rateLimits.spend('codesPerMailbox', mailboxOf(email));
      try {
        await emailCodes.send(email, language);
      } catch (error) {
        await rateLimits.giveBack('codesPerMailbox', mailboxOf(email));
        throw error;
      }
      return c.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/email/verify',
      summary: "Sign in with a code. A guest's token upgrades that guest",
      ...gate.optional,
      request: { headers: idempotencyHeaders, body: jsonBody(emailVerifySchema) },
      responses: tokensOrError,
    }),
    async (c) => {
      const { email, code } = c.req.valid('json');
      const key = c.req.valid('header')['idempotency-key'];
      if (!(await emailCodes.redeem(email, code, key))) throw new ApiError('wrongCode');
      const tokens = await db.transaction(async (tx) =>
        signInAs(services, tx, await emailIdentity(services, tx, email), c.var.caller),
      );
      return c.json(tokens, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/refresh',
      summary: 'Trade a refresh token for a new pair',
      request: { body: jsonBody(refreshSchema) },
      responses: tokensOrError,
    }),
    async (c) => {
      await rateLimits.spend('refreshesPerClient', clientAddress(c, settings));
      const { refreshToken } = c.req.valid('json');
      const tokens = await rotateTokens(services, refreshToken);
      if (tokens) return c.json(tokens, 200);
      const deleted = await isOfDeletedAccount(db, refreshToken);
      throw new ApiError('unauthenticated', deleted ? { accountDeleted: true } : {});
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/sign-out',
      summary: 'End this sign-in, with its tokens and sockets. An expired access token will do',
      security: gate.anyAccount.security,
      responses: doneOrError,
    }),
    async (c) => {
      const signIn = await signInOf(db, bearerToken(c) ?? '');
      if (!signIn) throw new ApiError('unauthenticated');
      await endSignIn(db, signIn);
      return c.body(null, 204);
    },
  );

  return router;
}
