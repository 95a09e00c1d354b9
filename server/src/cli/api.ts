import { LIMITS } from '@couple-verdict/contract';
import { except } from 'hono/combine';
import { authRoutes } from '../features/accounts/authRoutes';
import { meRoutes } from '../features/accounts/meRoutes';
import { notBlockedBy } from '../features/community/blocks/blocks';
import { blockRoutes } from '../features/community/blocks/routes';
import { commentAudience } from '../features/community/comments/audience';
import { commentRoutes } from '../features/community/comments/routes';
import { balanceRoutes } from '../features/community/balance/routes';
import { COURT } from '../features/court/cases/court';
import { makingUpRoutes } from '../features/court/makingUp/routes';
import { exhibitConsentRoutes } from '../features/court/cases/exhibitRoutes';
import { correctionRoutes } from '../features/court/cases/correctionRoutes';
import { caseRoutes } from '../features/court/cases/routes';
import { counselRoutes } from '../features/counsel/routes';
import { exportRoutes } from '../features/dataExport/routes';
import { healthRoutes } from '../features/health/routes';
import { noticeRoutes } from '../features/notices/routes';
import { unsubscribeRoutes } from '../features/notices/unsubscribe';
import { ApiError } from '../platform/http/apiError';
import { limitBody } from '../platform/http/bodyLimit';
import { replyWithError } from '../platform/http/errorHandler';
import { createRouter, type Router } from '../platform/http/router';
import { securityHeaders } from '../platform/http/securityHeaders';
import { leadBrowserToLostLink, webAppRoutes } from '../platform/http/webApp';
import { inviteRoutes } from '../features/court/invites/routes';
import { oauthRoutes } from '../features/accounts/oauth/routes';
import { postRoutes } from '../features/community/posts/routes';
import { socketRoute } from '../features/realtime/socketRoute';
import { replayRoutes } from '../features/court/replays/routes';
import { reportRoutes } from '../features/community/reports/routes';
import { screenshotRoutes, SCREENSHOTS_PATH } from '../features/screenshots/routes';
import type { Services } from '../features/services';
import { voteRoutes } from '../features/community/votes/routes';
import { refuseWithoutRoom } from './fullDisk';

export const FEATURES = [
  // Each feature's routes.
  authRoutes,
  oauthRoutes,
  meRoutes,
  exportRoutes,
  noticeRoutes,
  unsubscribeRoutes,
  (services: Services): Router => caseRoutes(services, notBlockedBy),
  (services: Services): Router => makingUpRoutes(services, COURT),
  correctionRoutes,
  inviteRoutes,
  exhibitConsentRoutes,
  replayRoutes,
  screenshotRoutes,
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
    // That route has a limit of its own, for callers that it has let in.
    except(SCREENSHOTS_PATH, limitBody(LIMITS.bodyBytes, 'bodyTooLarge')),
    refuseWithoutRoom(services.checkDisk),
  );

  api.route('/', healthRoutes(services));
  if (services.settings.SERVER_ROLE === 'judge') return api;

  // One letter from a link's own address.
  api.get('/invites/*', leadBrowserToLostLink);
  for (const routes of FEATURES) api.route('/', routes(services));
  if (extraRoutes) api.route('/', extraRoutes);
  api.get('/ws', socketRoute(services, commentAudience));
  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  api.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Couple Verdict', version: '1' } });
  api.route('/', webAppRoutes());
  return api;
}
