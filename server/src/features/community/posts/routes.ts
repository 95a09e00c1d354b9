import {
  newPostSchema,
  pageOf,
  postEditSchema,
  postListQuerySchema,
  postSchema,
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
import { deletePost, editPost, listPosts, readPost, writePost } from './posts';

const thePost = jsonReply(postSchema, 'The post');

export function postRoutes(services: Services): Router {
  const { db } = services;
  const gate = gates(services);
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/posts',
      summary: 'Post on the board',
      ...gate.member,
      request: { headers: idempotencyHeaders, body: jsonBody(newPostSchema) },
      responses: { 201: thePost, ...orError },
    }),
    async (c) => {
      const key = c.req.valid('header')['idempotency-key'];
      return c.json(await writePost(services, c.var.caller, c.req.valid('json'), key), 201);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/posts',
      summary: "List the board, or one's own posts, newest first",
      ...gate.anyAccount,
      request: { query: postListQuerySchema },
      responses: { 200: jsonReply(pageOf(postSchema), 'A page of posts'), ...orError },
    }),
    async (c) => c.json(await listPosts(db, c.var.caller.id, c.req.valid('query')), 200),
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/posts/{id}',
      summary: 'Read a post',
      ...gate.anyAccount,
      request: { params: idParams },
      responses: { 200: thePost, ...orError },
    }),
    async (c) => c.json(await readPost(db, c.req.valid('param').id, c.var.caller.id), 200),
  );

  router.openapi(
    createRoute({
      method: 'patch',
      path: '/posts/{id}',
      summary: "Edit one's own post",
      ...gate.member,
      request: { params: idParams, body: jsonBody(postEditSchema.partial()) },
      responses: { 200: thePost, ...orError },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await editPost(services, id, c.var.caller.id, c.req.valid('json')), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/posts/{id}',
      summary: "Delete one's own post, with its comments",
      ...gate.member,
      request: { params: idParams },
      responses: doneOrError,
    }),
    async (c) => {
      await deletePost(db, c.req.valid('param').id, c.var.caller.id);
      return c.body(null, 204);
    },
  );

  return router;
}
