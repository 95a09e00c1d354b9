import {
  counselFollowUpSchema,
  counselQuestionSchema,
  counselThreadSchema,
  pageOf,
  pageQuerySchema,
  type CounselThread,
} from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';
import { gates, type Caller } from '../accounts/access';
import { waitForEnd } from '../aiRequests/queue';
import { idempotencyHeaders } from '../../platform/http/idempotency';
import { withNoticeOnRefusal } from '../notices/noticeOnRefusal';
import {
  createRouter,
  doneOrError,
  idParams,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../platform/http/router';
import type { Services } from '../services';
import { followUp, retryTurn, startThread, type Sent } from './sending';
import { deleteThread, listThreads, readThread } from './threads';

const headers = idempotencyHeaders.extend({
  prefer: z.string().optional().describe('respond-async answers 202 without waiting for the model'),
});

const answeredOrWaiting = {
  201: jsonReply(counselThreadSchema, 'The thread, answered or failed'),
  202: jsonReply(counselThreadSchema, 'The thread, still being answered'),
  ...orError,
};

export function counselRoutes(services: Services): Router {
  const gate = gates(services);
  const router = createRouter();

  async function outcomeOf(
    { threadId, requestId }: Sent,
    owner: Caller,
    prefer?: string,
  ): Promise<[CounselThread, 201 | 202]> {
    if (requestId && !prefer?.includes('respond-async')) await waitForEnd(services, requestId);
    const thread = await readThread(services.db, threadId, owner);
    return [thread, thread.state === 'answering' ? 202 : 201];
  }

  router.openapi(
    createRoute({
      method: 'post',
      path: '/counsel/threads',
      summary: 'Bring a worry to the two counsellors',
      ...withNoticeOnRefusal(services, gate.onboarded),
      request: { headers, body: jsonBody(counselQuestionSchema) },
      responses: answeredOrWaiting,
    }),
    async (c) => {
      const { prefer, 'idempotency-key': idempotencyKey } = c.req.valid('header');
      const sending = { ...c.req.valid('json'), owner: c.var.caller, idempotencyKey };
      const sent = await startThread(services, sending);
      return c.json(...(await outcomeOf(sent, c.var.caller, prefer)));
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/counsel/threads/{id}/turns',
      summary: 'Send a follow-up, or replace a message that failed',
      ...withNoticeOnRefusal(services, gate.onboarded),
      request: { params: idParams, headers, body: jsonBody(counselFollowUpSchema) },
      responses: answeredOrWaiting,
    }),
    async (c) => {
      const { prefer, 'idempotency-key': idempotencyKey } = c.req.valid('header');
      const sending = { ...c.req.valid('json'), owner: c.var.caller, idempotencyKey };
      const sent = await followUp(services, c.req.valid('param').id, sending);
      return c.json(...(await outcomeOf(sent, c.var.caller, prefer)));
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/counsel/threads/{id}/retry',
      summary: 'Ask again for the answer to a message that failed',
      ...gate.member,
      request: { params: idParams, headers: headers.pick({ prefer: true }) },
      responses: answeredOrWaiting,
    }),
    async (c) => {
      const sent = await retryTurn(services, c.req.valid('param').id, c.var.caller);
      return c.json(...(await outcomeOf(sent, c.var.caller, c.req.valid('header').prefer)));
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/counsel/threads',
      summary: 'List my threads, newest first',
      ...gate.anyAccount,
      request: { query: pageQuerySchema },
      responses: { 200: jsonReply(pageOf(counselThreadSchema), 'A page of threads'), ...orError },
    }),
    async (c) =>
      c.json(await listThreads(services.db, c.var.caller, c.req.valid('query').cursor), 200),
  );

  const ofThread = {
    path: '/counsel/threads/{id}',
    request: { params: idParams },
    ...gate.anyAccount,
  };

  router.openapi(
    createRoute({
      ...ofThread,
      method: 'get',
      summary: 'Read a thread',
      responses: { 200: jsonReply(counselThreadSchema, 'The thread'), ...orError },
    }),
    async (c) => c.json(await readThread(services.db, c.req.valid('param').id, c.var.caller), 200),
  );

  router.openapi(
    createRoute({
      ...ofThread,
      method: 'delete',
      summary: 'Delete a thread',
      responses: doneOrError,
    }),
    async (c) => {
      await deleteThread(services.db, c.req.valid('param').id, c.var.caller.id);
      return c.body(null, 204);
    },
  );

  return router;
}
