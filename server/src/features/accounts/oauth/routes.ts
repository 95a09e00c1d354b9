import { oauthAttemptSchema, oauthFinishSchema, oauthStartSchema } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import { gates } from '../access';
import { tokensOrError } from '../authRoutes';
import { clientAddress } from '../../../platform/http/clientAddress';
import {
  createRouter,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../../platform/http/router';
import type { Services } from '../../services';
import { createProvider } from './provider';
import { returnPageRoutes } from './returnAddress';
import { CALLBACK_PATH, receiveCallback, redeemCode, startAttempt } from './signIn';

export function oauthRoutes(services: Services): Router {
  const { settings, rateLimits } = services;
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_SCOPE, OIDC_CLIENT_SECRET } = settings;
  const router = createRouter();
  if (!OIDC_ISSUER || !OIDC_CLIENT_ID) return router;
  const provider = createProvider(
    new URL(OIDC_ISSUER),
    OIDC_CLIENT_ID,
    OIDC_SCOPE,
    OIDC_CLIENT_SECRET,
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/oauth/start',
      summary: 'Start a sign-in with the OpenID provider',
      request: { body: jsonBody(oauthStartSchema) },
      responses: { 200: jsonReply(oauthAttemptSchema, 'Where to send the browser'), ...orError },
    }),
    async (c) => {
      await rateLimits.spend('oauthPerClient', clientAddress(c, settings));
      return c.json(await startAttempt(services, provider, c.req.valid('json').returnTo), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: CALLBACK_PATH,
      summary: 'The redirect address to register with the provider',
      responses: { 302: { description: 'On to `returnTo`, with `code` or `error`' } },
    }),
    async (c) => c.redirect(await receiveCallback(services, provider, new URL(c.req.url).search)),
  );

  // The same answer as a posted form, which only the provider's page sends.
  router.post(CALLBACK_PATH, async (c) => {
    const query = `?${new URLSearchParams(await c.req.text())}`;
    return c.redirect(await receiveCallback(services, provider, query), 303);
  });

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/oauth/finish',
      summary: "Trade the code and verifier for tokens. A guest's token upgrades that guest",
      ...gates(services).optional,
      request: { body: jsonBody(oauthFinishSchema) },
      responses: tokensOrError,
    }),
    async (c) => c.json(await redeemCode(services, c.req.valid('json'), c.var.caller), 200),
  );

  router.route('/', returnPageRoutes());
  return router;
}
