import { ERROR_STATUS, type ErrorCode } from '@couple-verdict/contract';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { Log } from '../log';
import { ApiError } from './apiError';

const FOREIGN_KEY_VIOLATION = '23503';
// Socket errors, and PostgreSQL's classes for lost connections, deadlocks, overload, shutdown
// and a database that is read-only for now.
const PASSING_FAULT = /^(E[A-Z_]+$|08|40|53|57|25006)/;
// node-postgres gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

function codeOf(error: unknown): ErrorCode {
  if (error instanceof DrizzleQueryError) return codeOf(error.cause);
  if (error instanceof HTTPException && error.status < 500) return 'invalidInput';
  const { code = '', message } = error as NodeJS.ErrnoException;
  // What the write referred to was deleted a moment before.
  if (code === FOREIGN_KEY_VIOLATION) return 'notFound';
  return PASSING_FAULT.test(code) || LOST_CONNECTION.test(message) ? 'unavailable' : 'internal';
}

export function replyWithError(log: Log): ErrorHandler {
  return (error, c) => {
    const known = error instanceof ApiError ? error : new ApiError(codeOf(error));
    const status = ERROR_STATUS[known.code];
    if (known !== error && status >= 500)
      log.error({ error, route: routePath(c) }, 'request failed');
    c.header('Retry-After', known.details.retryAfterSeconds?.toString());
    return c.json(known.toReply(), status);
  };
}
