import { replayListSchema, replaySchema } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import { gates } from '../../accounts/access';
import { waitForEnd } from '../../aiRequests/queue';
import { ApiError } from '../../../platform/http/apiError';
import {
  createRouter,
  idParams,
  jsonReply,
  orError,
  type Router,
} from '../../../platform/http/router';
import type { Services } from '../../services';
import { listReplays, requestReplay } from './replays';

export function replayRoutes(services: Services): Router {
  const gate = gates(services);
  const ofCase = { path: '/cases/{id}/replay', request: { params: idParams } };
  const router = createRouter();

  router.openapi(
    createRoute({
      ...ofCase,
      method: 'post',
      summary: 'Replay the case as a chat',
      ...gate.onboarded,
      responses: {
        201: jsonReply(replaySchema, 'The replay'),
        202: jsonReply(replayListSchema, 'The replays so far: this one is still being written'),
        ...orError,
      },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const requestId = await requestReplay(services, id, c.var.caller);
      const ended = await waitForEnd(services, requestId);
      const list = await listReplays(services.db, id, c.var.caller.id);
      const replay = list.items.find((item) => item.id === requestId);
      if (replay) return c.json(replay, 201);
      if (!ended) return c.json(list, 202);
      throw new ApiError(list.failure === 'judgeUnavailable' ? list.failure : 'modelFailed');
    },
  );

  router.openapi(
    createRoute({
      ...ofCase,
      method: 'get',
      summary: "List the case's replays",
      ...gate.anyAccount,
      responses: { 200: jsonReply(replayListSchema, 'The replays'), ...orError },
    }),
    async (c) =>
      c.json(await listReplays(services.db, c.req.valid('param').id, c.var.caller.id), 200),
  );

  return router;
}
