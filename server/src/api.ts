import { LIMITS } from '@couple-verdict/contract';
import { bodyLimit } from 'hono/body-limit';
import { authRoutes } from './accounts/authRoutes';
import { meRoutes } from './accounts/meRoutes';
import { blockRoutes } from './blocks/routes';
import { commentRoutes } from './comments/routes';
import { balanceRoutes } from './balance/routes';
import { caseRoutes } from './cases/routes';
import { counselRoutes } from './counsel/routes';
import { healthRoutes } from './health/routes';
import { ApiError } from './http/apiError';
import { replyWithError } from './http/errorHandler';
import { createRouter, type Router } from './http/router';
import { securityHeaders } from './http/securityHeaders';
import { webAppRoutes } from './http/webApp';
import { inviteRoutes } from './invites/routes';
import { oauthRoutes } from './oauth/routes';
import { postRoutes } from './posts/routes';
import { socketRoute } from './realtime/socketRoute';
import { replayRoutes } from './replays/routes';
import { reportRoutes } from './reports/routes';
import type { Services } from './services';
import { voteRoutes } from './votes/routes';

const FEATURES = [
  // Each feature's routes.
  authRoutes,
  oauthRoutes,
  meRoutes,
  caseRoutes,
  inviteRoutes,
  replayRoutes,
  voteRoutes,
  postRoutes,
  commentRoutes,
  reportRoutes,
  blockRoutes,
  counselRoutes,
  balanceRoutes,
];

export function createApi(services: Services, extraRoutes?: Router): Router {
  const api = createRouter();
  api.onError(replyWithError(services.log));
  api.notFound((c) => c.json(new ApiError('notFound').toReply(), 404));
  api.use(securityHeaders, async (c, next) => {
    c.header('Cache-Control', 'no-store');
    await next();
  });
  api.on(
    ['POST', 'PUT', 'PATCH', 'DELETE'],
    '*',
    bodyLimit({
      maxSize: LIMITS.bodyBytes,
      onError: (c): never => {
        // The rest of the body is never read, so the connection cannot serve another request.
        c.header('Connection', 'close');
        throw new ApiError('bodyTooLarge');
      },
    }),
  );

  api.route('/', healthRoutes(services));
  if (services.settings.SERVER_ROLE === 'judge') return api;

  for (const routes of FEATURES) api.route('/', routes(services));
  if (extraRoutes) api.route('/', extraRoutes);
  api.get('/ws', socketRoute(services));
  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  api.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Couple Verdict', version: '1' } });
  api.route('/', webAppRoutes());
  return api;
}
