import { createRoute } from '@hono/zod-openapi';
import { createRouter, jsonReply, orError, type Router } from '../../platform/http/router';
import { gates } from '../accounts/access';
import type { Services } from '../services';
import { gatherData } from './gather';
import { dataExportSchema } from './schema';

export function exportRoutes(services: Services): Router {
  const router = createRouter();
  router.openapi(
    createRoute({
      method: 'get',
      path: '/me/export',
      summary: 'Download all that the user wrote, and their cases as they may see them',
      ...gates(services).anyAccount,
      responses: { 200: jsonReply(dataExportSchema, "The user's data"), ...orError },
    }),
    async (c) => {
      await services.rateLimits.spend('exportsPerAccount', c.var.caller.id);
      return c.json(await gatherData(services, c.var.caller), 200);
    },
  );
  return router;
}
