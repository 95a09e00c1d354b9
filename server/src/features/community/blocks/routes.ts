import { blockSchema, newBlockSchema, pageOf, pageQuerySchema } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';
import { gates } from '../../accounts/access';
import {
  createRouter,
  doneOrError,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../../platform/http/router';
import type { Services } from '../../services';
import { blockJuror, listBlocks, unblockJuror } from './blocks';

export function blockRoutes(services: Services): Router {
  const gate = gates(services);
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/blocks',
      summary: "Leave a juror's cases, posts and comments out of one's lists",
      ...gate.member,
      request: { body: jsonBody(newBlockSchema) },
      responses: doneOrError,
    }),
    async (c) => {
      await blockJuror(services, c.var.caller.id, c.req.valid('json').jurorNo);
      return c.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/blocks',
      summary: 'List the jurors whom one has blocked',
      ...gate.anyAccount,
      request: { query: pageQuerySchema },
      responses: { 200: jsonReply(pageOf(blockSchema), 'A page of blocks'), ...orError },
    }),
    async (c) =>
      c.json(await listBlocks(services.db, c.var.caller.id, c.req.valid('query').cursor), 200),
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/blocks/{jurorNo}',
      summary: 'Unblock a juror',
      ...gate.member,
      request: {
        params: z.object({ jurorNo: z.coerce.number().pipe(newBlockSchema.shape.jurorNo) }),
      },
      responses: doneOrError,
    }),
    async (c) => {
      await unblockJuror(services.db, c.var.caller.id, c.req.valid('param').jurorNo);
      return c.body(null, 204);
    },
  );

  return router;
}
