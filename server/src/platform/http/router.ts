import { errorReplySchema, idSchema } from '@couple-verdict/contract';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import * as z from 'zod';
import { ApiError, invalidFields } from './apiError';
import { describeIssues } from './fieldErrors';

export type Router = OpenAPIHono;

export function createRouter(): Router {
  return new OpenAPIHono({
    defaultHook: (result): void => {
      if (result.success) return;
      if (result.target === 'param') throw new ApiError('notFound');
      throw invalidFields(describeIssues(result.error.issues));
    },
  });
}

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export function jsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

/** For a route whose body is optional: some clients name a content type even when they send none. */
export const allowEmptyBody: MiddlewareHandler<object> = async (c, next) => {
  if ((await c.req.text()) === '') c.req.raw.headers.delete('Content-Type');
  await next();
};

export function jsonReply<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

export const idParams = z.object({ id: idSchema });
export const orError = { default: jsonReply(errorReplySchema, 'An error') };
export const doneOrError = { 204: { description: 'Done' }, ...orError };
