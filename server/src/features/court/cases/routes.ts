import {
  caseChangesSchema,
  caseListQuerySchema,
  caseSchema,
  idSchema,
  isBeingHeard,
  newCaseSchema,
  pageOf,
  verdictSchema,
  type Case,
} from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';
import { gates, type Caller } from '../../accounts/access';
import { waitForEnd } from '../../aiRequests/queue';
import { ApiError } from '../../../platform/http/apiError';
import { idempotencyHeaders } from '../../../platform/http/idempotency';
import { withNoticeOnRefusal } from '../../notices/noticeOnRefusal';
import {
  createRouter,
  doneOrError,
  idParams,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../../platform/http/router';
import type { Services } from '../../services';
import { viewCase } from './caseView';
import { deleteCase, editCase, ensureHearing } from './changes';
import { fileCase } from './filing';
import { caseLister, type AuthorFilter } from './lists';
import { openCase } from './standing';
import { viewVersion } from './verdictView';

export const caseOrError = { 200: jsonReply(caseSchema, 'The case'), ...orError };

export async function readCase({ db }: Services, caseId: string, caller: Caller): Promise<Case> {
  return viewCase(await openCase(db, caseId, caller.id), caller);
}

export function caseRoutes(services: Services, showsAuthor: AuthorFilter): Router {
  const listCases = caseLister(showsAuthor);
  const gate = gates(services);
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/cases',
      summary: 'File a case, which is then heard in the background',
      ...withNoticeOnRefusal(services, gate.onboarded),
      request: {
        headers: idempotencyHeaders,
        query: z.object({
          replaces: idSchema.optional().describe("One's own case with no verdict, to delete"),
          repeats: idSchema.optional().describe("One's own earlier case, whose quarrel came back"),
        }),
        body: jsonBody(newCaseSchema),
      },
      responses: { 201: caseOrError[200], ...orError },
    }),
    async (c) => {
      const { caller } = c.var;
      const filed = await fileCase(services, caller, {
        form: c.req.valid('json'),
        idempotencyKey: c.req.valid('header')['idempotency-key'],
        ...c.req.valid('query'),
      });
      return c.json(viewCase(filed, caller), 201);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/cases',
      summary: "List one's own cases, or the public feed",
      ...gate.anyAccount,
      request: { query: caseListQuerySchema },
      responses: { 200: jsonReply(pageOf(caseSchema), 'A page of cases'), ...orError },
    }),
    async (c) => c.json(await listCases(services.db, c.var.caller, c.req.valid('query')), 200),
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/cases/{id}',
      summary: 'Read a case',
      ...gate.anyAccount,
      request: { params: idParams },
      responses: caseOrError,
    }),
    async (c) => c.json(await readCase(services, c.req.valid('param').id, c.var.caller), 200),
  );

  router.openapi(
    createRoute({
      method: 'patch',
      path: '/cases/{id}',
      summary: 'Change the visibility, the title or the labels',
      ...withNoticeOnRefusal(services, gate.onboarded),
      request: { params: idParams, body: jsonBody(caseChangesSchema) },
      responses: caseOrError,
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await editCase(services, id, c.var.caller, c.req.valid('json'));
      return c.json(await readCase(services, id, c.var.caller), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/cases/{id}',
      summary: 'Delete a case, with all that belongs to it',
      ...gate.onboarded,
      request: { params: idParams },
      responses: doneOrError,
    }),
    async (c) => {
      await deleteCase(services, c.req.valid('param').id, c.var.caller);
      return c.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/cases/{id}/judge',
      summary: 'Wait for the running hearing, or retry a failed one',
      ...gate.onboarded,
      request: { params: idParams },
      responses: { ...caseOrError, 202: jsonReply(caseSchema, 'The case, still being heard') },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const requestId = await ensureHearing(services, id, c.var.caller);
      if (requestId) await waitForEnd(services, requestId);
      const view = await readCase(services, id, c.var.caller);
      return c.json(view, isBeingHeard(view.state) ? 202 : 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/cases/{id}/verdicts/{version}',
      summary: 'Read one version of the verdict',
      ...gate.anyAccount,
      request: { params: idParams.extend({ version: z.enum(['1', '2']) }) },
      responses: { 200: jsonReply(verdictSchema, 'The verdict'), ...orError },
    }),
    async (c) => {
      const { id, version } = c.req.valid('param');
      const standing = await openCase(services.db, id, c.var.caller.id);
      const verdict = viewVersion(standing, version === '1' ? 1 : 2);
      if (!verdict) throw new ApiError('notFound');
      return c.json(verdict, 200);
    },
  );

  return router;
}
