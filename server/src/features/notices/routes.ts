import {
  noticeListQuerySchema,
  noticeSchema,
  noticeSelectionSchema,
  pageOf,
} from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import {
  createRouter,
  doneOrError,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../platform/http/router';
import { gates } from '../accounts/access';
import type { Services } from '../services';
import { listNotices, markRead } from './inbox';

export function noticeRoutes(services: Services): Router {
  const { anyAccount } = gates(services);
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'get',
      path: '/notices',
      summary: "List what happened in one's cases and posts, newest first",
      ...anyAccount,
      request: { query: noticeListQuerySchema },
      responses: { 200: jsonReply(pageOf(noticeSchema), 'A page of notices'), ...orError },
    }),
    async (c) => c.json(await listNotices(services, c.var.caller.id, c.req.valid('query')), 200),
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/notices/read',
      summary: 'Mark notices as read: all of them, or those of one case, post or kind',
      ...anyAccount,
      request: { body: jsonBody(noticeSelectionSchema) },
      responses: doneOrError,
    }),
    async (c) => {
      await markRead(services, c.var.caller.id, c.req.valid('json'));
      return c.body(null, 204);
    },
  );

  return router;
}
