import { meChangesSchema, meSchema } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import {
  createRouter,
  doneOrError,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../platform/http/router';
import type { Services } from '../services';
import { gates } from './access';
import { deleteAccount } from './deletion';
import { changeMe, viewMe } from './profile';

export function meRoutes(services: Services): Router {
  const me = { path: '/me', ...gates(services).anyAccount };
  const responses = { 200: jsonReply(meSchema, 'The account'), ...orError };
  const router = createRouter();

  router.openapi(
    createRoute({ ...me, method: 'get', summary: 'Read the account', responses }),
    async (c) => c.json(await viewMe(services, c.var.caller), 200),
  );

  router.openapi(
    createRoute({
      ...me,
      method: 'patch',
      summary: 'Change the profile or settings, or complete onboarding',
      request: { body: jsonBody(meChangesSchema) },
      responses,
    }),
    async (c) => {
      const user = await changeMe(services, c.var.caller.id, c.req.valid('json'));
      return c.json(await viewMe(services, user), 200);
    },
  );

  router.openapi(
    createRoute({
      ...me,
      method: 'delete',
      summary: 'Delete the account and its records',
      responses: doneOrError,
    }),
    async (c) => {
      await deleteAccount(services, c.var.caller);
      return c.body(null, 204);
    },
  );

  return router;
}
