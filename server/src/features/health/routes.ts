import { healthSchema, type Health } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import { createRouter, jsonReply, type Router } from '../../platform/http/router';
import type { Services } from '../services';

function viewHealth({ settings, standIn, modelStatus }: Services): Health {
  return {
    model: modelStatus(),
    standIn,
    codeDelivery: settings.SMTP_URL ? 'email' : 'console',
    oauth: settings.OIDC_ISSUER !== undefined,
    operatorContact: settings.OPERATOR_CONTACT ?? null,
  };
}

export function healthRoutes(services: Services): Router {
  const router = createRouter();
  router.openapi(
    createRoute({
      method: 'get',
      path: '/health',
      summary: "The model's state, and how this server is set up",
      responses: { 200: jsonReply(healthSchema, 'The server is serving') },
    }),
    (c) => c.json(viewHealth(services), 200),
  );
  return router;
}
