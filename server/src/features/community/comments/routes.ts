import {
  commentEditSchema,
  commentSchema,
  commentTargetSchema,
  newCommentSchema,
  pageOf,
  pageQuerySchema,
} from '@couple-verdict/contract';
import { createRoute } from '@hono/zod-openapi';
import { gates } from '../../accounts/access';
import { idempotencyHeaders } from '../../../platform/http/idempotency';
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
import { deleteComment, editComment, listComments, writeComment } from './comments';

const theComment = jsonReply(commentSchema, 'The comment');

export function commentRoutes(services: Services): Router {
  const gate = gates(services);
  const router = createRouter();

  for (const targetType of commentTargetSchema.shape.targetType.options) {
    const path = `/${targetType}s/{id}/comments`;

    router.openapi(
      createRoute({
        method: 'post',
        path,
        summary: `Comment on a ${targetType}`,
        ...gate.onboarded,
        request: {
          params: idParams,
          headers: idempotencyHeaders,
          body: jsonBody(newCommentSchema),
        },
        responses: { 201: theComment, ...orError },
      }),
      async (c) => {
        const target = { targetType, targetId: c.req.valid('param').id };
        const key = c.req.valid('header')['idempotency-key'];
        return c.json(
          await writeComment(services, target, c.var.caller, c.req.valid('json'), key),
          201,
        );
      },
    );

    router.openapi(
      createRoute({
        method: 'get',
        path,
        summary: `List a ${targetType}'s comments, newest first`,
        ...gate.anyAccount,
        request: { params: idParams, query: pageQuerySchema },
        responses: { 200: jsonReply(pageOf(commentSchema), 'A page of comments'), ...orError },
      }),
      async (c) => {
        const target = { targetType, targetId: c.req.valid('param').id };
        const { cursor } = c.req.valid('query');
        return c.json(await listComments(services.db, target, c.var.caller.id, cursor), 200);
      },
    );
  }

  router.openapi(
    createRoute({
      method: 'patch',
      path: '/comments/{id}',
      summary: "Edit one's own comment",
      ...gate.member,
      request: { params: idParams, body: jsonBody(commentEditSchema) },
      responses: { 200: theComment, ...orError },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await editComment(services, id, c.var.caller, c.req.valid('json')), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/comments/{id}',
      summary: "Delete one's own comment",
      ...gate.member,
      request: { params: idParams },
      responses: doneOrError,
    }),
    async (c) => {
      await deleteComment(services.db, c.req.valid('param').id, c.var.caller.id);
      return c.body(null, 204);
    },
  );

  return router;
}
