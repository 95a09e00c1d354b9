import {
  balanceQuerySchema,
  balanceRoundSchema,
  balanceTodaySchema,
  balanceVoteSchema,
  pageOf,
  pageQuerySchema,
} from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import type { HonoRequest } from 'hono';
import { gates, type Caller } from '../../accounts/access';
import {
  createRouter,
  idParams,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../../platform/http/router';
import type { Services } from '../../services';
import { castVote, listPastGames, readToday, type Player } from './games';

function playerOf(c: {
  var: { caller: Caller };
  req: Pick<HonoRequest, 'query' | 'header'>;
}): Player {
  const wanted = c.req.query('language') ?? c.req.header('Accept-Language') ?? '';
  return { userId: c.var.caller.id, language: /^ko\b/i.test(wanted) ? 'ko' : 'en' };
}

export function balanceRoutes(services: Services): Router {
  const gate = gates(services);
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'get',
      path: '/balance/today',
      summary: "Read today's balance game",
      ...gate.anyAccount,
      request: { query: balanceQuerySchema },
      responses: { 200: jsonReply(balanceTodaySchema, 'The game, if there is one'), ...orError },
    }),
    async (c) => c.json(await readToday(services, playerOf(c)), 200),
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/balance/{id}/vote',
      summary: "Pick an option in today's game, once",
      ...gate.member,
      request: { params: idParams, query: balanceQuerySchema, body: jsonBody(balanceVoteSchema) },
      responses: { 200: jsonReply(balanceRoundSchema, 'The game with its tally'), ...orError },
    }),
    async (c) => {
      const { choice } = c.req.valid('json');
      return c.json(await castVote(services, playerOf(c), c.req.valid('param').id, choice), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/balance/archive',
      summary: 'List past games with their results, newest first',
      ...gate.anyAccount,
      request: { query: balanceQuerySchema.extend(pageQuerySchema.shape) },
      responses: { 200: jsonReply(pageOf(balanceRoundSchema), 'A page of games'), ...orError },
    }),
    async (c) =>
      c.json(await listPastGames(services, playerOf(c), c.req.valid('query').cursor), 200),
  );

  return router;
}
