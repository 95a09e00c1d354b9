import type { ErrorCode } from '@couple-verdict/contract';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from './apiError';

export function limitBody(maxSize: number, code: ErrorCode): MiddlewareHandler<object> {
  return bodyLimit({
    maxSize,
    onError: (c): never => {
      // The rest of the body is never read, so the connection cannot serve another request.
      c.header('Connection', 'close');
      throw new ApiError(code);
    },
  });
}
