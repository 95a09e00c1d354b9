import type { MiddlewareHandler } from 'hono';
import type { DiskRoom } from '../platform/database/diskRoom';
import { ApiError } from '../platform/http/apiError';
import type { Log } from '../platform/log';
import { SECOND_MS } from '../platform/time';

/** For the writes that no request makes, such as the job queue's. */
export const DISK_CHECK_MS = SECOND_MS;
/** Reading needs fresh tokens, and anyone may leave. */
const ESSENTIAL = /^(DELETE |POST \/auth\/(refresh|sign-out)$|POST \/unsubscribe\/)/;

/** The same check, which also tells the operator of each change. */
export function loggingChanges(
  checkDisk: () => Promise<DiskRoom>,
  log: Log,
): () => Promise<DiskRoom> {
  let known: DiskRoom = 'plenty';
  return async () => {
    const room = await checkDisk();
    if (room !== known) log.warn({ room }, 'the room on the disk of DATA_DIR changed');
    return (known = room);
  };
}

export function refuseWithoutRoom(checkDisk?: () => Promise<DiskRoom>): MiddlewareHandler {
  return async (c, next) => {
    const room = await checkDisk?.();
    if (room === 'none' || (room === 'low' && !ESSENTIAL.test(`${c.req.method} ${c.req.path}`))) {
      throw new ApiError('unavailable', {
        message: "The server's disk is nearly full, so nothing was saved. Try again later.",
      });
    }
    await next();
  };
}
