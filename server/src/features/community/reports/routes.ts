import { newReportSchema } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import { gates } from '../../accounts/access';
import { createRouter, doneOrError, jsonBody, type Router } from '../../../platform/http/router';
import type { Services } from '../../services';
import { fileReport } from './reports';

export function reportRoutes(services: Services): Router {
  const router = createRouter();
  router.openapi(
    createRoute({
      method: 'post',
      path: '/reports',
      summary: 'Report a case, a post, a comment or an AI answer to the moderator',
      ...gates(services).onboarded,
      request: { body: jsonBody(newReportSchema) },
      responses: doneOrError,
    }),
    async (c) => {
      await fileReport(services, c.var.caller, c.req.valid('json'));
      return c.body(null, 204);
    },
  );
  return router;
}
