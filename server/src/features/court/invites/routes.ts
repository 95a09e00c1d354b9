import {
  consentSchema,
  inviteAnswerSchema,
  invitePreviewSchema,
  inviteRehearsalSchema,
  inviteSchema,
  newInviteSchema,
  partnerStatementSchema,
} from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import * as z from 'zod';
import { gates } from '../../accounts/access';
import { viewCase } from '../cases/caseView';
import { caseOrError } from '../cases/routes';
import { withNoticeOnRefusal } from '../../notices/noticeOnRefusal';
import {
  allowEmptyBody,
  createRouter,
  doneOrError,
  idParams,
  jsonBody,
  jsonReply,
  orError,
  type Router,
} from '../../../platform/http/router';
import type { Services } from '../../services';
import { answerInvite } from './answer';
import { createInvite, previewInvite, rehearseInvite } from './links';
import { eraseStatement, rewordStatement } from './ownStatement';
import { askToTalk, leaveCase, setConsent } from './partnerChoices';

const tokenParams = z.object({ token: z.string() });

export function inviteRoutes(services: Services): Router {
  const gate = gates(services);
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'get',
      path: '/cases/{id}/invite',
      summary: 'Read what a link would show the partner',
      ...gate.onboarded,
      request: { params: idParams },
      responses: {
        200: jsonReply(inviteRehearsalSchema, 'What an open link shows, and the facts'),
        ...orError,
      },
    }),
    async (c) =>
      c.json(await rehearseInvite(services.db, c.req.valid('param').id, c.var.caller.id), 200),
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/cases/{id}/invite',
      summary: 'Make a link for the partner',
      ...gate.onboarded,
      middleware: [gate.onboarded.middleware[0], allowEmptyBody] as const,
      request: { params: idParams, body: { ...jsonBody(newInviteSchema), required: false } },
      responses: { 201: jsonReply(inviteSchema, 'The link'), ...orError },
    }),
    async (c) =>
      c.json(
        await createInvite(
          services,
          c.req.valid('param').id,
          c.var.caller.id,
          c.req.valid('json') ?? {},
        ),
        201,
      ),
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/invites/{token}',
      summary: 'Read what a link shows, without using it up',
      ...gate.optional,
      request: { params: tokenParams },
      responses: { 200: jsonReply(invitePreviewSchema, "The link's status"), ...orError },
    }),
    async (c) =>
      c.json(await previewInvite(services, c.req.valid('param').token, c.var.caller?.id), 200),
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/invites/{token}',
      summary: "Give the partner's statement, which starts the second hearing",
      ...withNoticeOnRefusal(services, gate.onboarded),
      request: { params: tokenParams, body: jsonBody(inviteAnswerSchema) },
      responses: caseOrError,
    }),
    async (c) => {
      const { caller } = c.var;
      const answered = await answerInvite(
        services,
        c.req.valid('param').token,
        caller,
        c.req.valid('json'),
      );
      return c.json(viewCase(answered, caller), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/invites/{token}/talk',
      summary: 'Tell the owner that the partner would rather talk. The link stays open.',
      ...gate.optional,
      request: { params: tokenParams },
      responses: doneOrError,
    }),
    async (c) => {
      await askToTalk(services, c.req.valid('param').token, c.var.caller?.id);
      return c.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      method: 'put',
      path: '/cases/{id}/consent',
      summary: "Let jurors read the partner's words, or take that back",
      ...gate.onboarded,
      request: { params: idParams, body: jsonBody(consentSchema) },
      responses: caseOrError,
    }),
    async (c) => {
      const { caller } = c.var;
      const { id } = c.req.valid('param');
      const changed = await setConsent(services, id, caller.id, c.req.valid('json').mayPublish);
      return c.json(viewCase(changed, caller), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/cases/{id}/leave',
      summary: 'Leave the case as its partner, which withdraws consent',
      ...gate.onboarded,
      request: { params: idParams },
      responses: doneOrError,
    }),
    async (c) => {
      await leaveCase(services, c.req.valid('param').id, c.var.caller.id);
      return c.body(null, 204);
    },
  );

  const ofStatement = { path: '/cases/{id}/statement', request: { params: idParams } };

  router.openapi(
    createRoute({
      ...ofStatement,
      method: 'put',
      summary: "Reword the partner's statement, after it was read as telling of abuse",
      ...withNoticeOnRefusal(services, gate.onboarded),
      request: { params: idParams, body: jsonBody(partnerStatementSchema) },
      responses: caseOrError,
    }),
    async (c) => {
      const { caller } = c.var;
      const { id } = c.req.valid('param');
      const reworded = await rewordStatement(services, id, caller, c.req.valid('json'));
      return c.json(viewCase(reworded, caller), 200);
    },
  );

  router.openapi(
    createRoute({
      ...ofStatement,
      method: 'delete',
      summary: 'Erase such a statement, and leave the case unseen',
      ...gate.onboarded,
      responses: doneOrError,
    }),
    async (c) => {
      await eraseStatement(services, c.req.valid('param').id, c.var.caller);
      return c.body(null, 204);
    },
  );

  return router;
}
