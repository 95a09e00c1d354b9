import { newVoteSchema, tallySchema } from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import { gates } from '../../accounts/access';
import {
  createRouter,
  idParams,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../../platform/http/router';
import type { Services } from '../../services';
import { castVote, readTally } from './votes';

export function voteRoutes(services: Services): Router {
  const gate = gates(services);
  const ofCase = {
    path: '/cases/{id}/votes',
    responses: { 200: jsonReply(tallySchema, 'The tally'), ...orError },
  };
  const router = createRouter();

  router.openapi(
    createRoute({
      ...ofCase,
      method: 'post',
      summary: "Cast or change one's vote",
      ...gate.onboarded,
      request: { params: idParams, body: jsonBody(newVoteSchema) },
    }),
    async (c) => {
      const { choice } = c.req.valid('json');
      return c.json(await castVote(services, c.req.valid('param').id, c.var.caller, choice), 200);
    },
  );

  router.openapi(
    createRoute({
      ...ofCase,
      method: 'get',
      summary: 'Read how the jury voted',
      ...gate.anyAccount,
      request: { params: idParams },
    }),
    async (c) =>
      c.json(await readTally(services.db, c.req.valid('param').id, c.var.caller.id), 200),
  );

  return router;
}
