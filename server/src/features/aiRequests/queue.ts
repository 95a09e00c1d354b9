import { LIMITS } from '@couple-verdict/contract';
import { eq, sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';
import { single, type Db } from '../../platform/database/database';
import { ApiError } from '../../platform/http/apiError';
import { publish } from '../events';
import type { Services } from '../services';
import { SECOND_MS } from '../../platform/time';
import { AI_QUEUE } from './jobs';
import { aiRequests } from './tables';

/** Call it in the transaction that saves the user's text, so that neither exists without the other. */
export async function enqueue(
  { jobs, settings }: Services,
  tx: Db,
  request: typeof aiRequests.$inferInsert,
): Promise<string> {
  if ((await tx.$count(aiRequests)) >= settings.QUEUE_LIMIT) throw new ApiError('queueFull');
  const { id } = single(await tx.insert(aiRequests).values(request).returning());
  await jobs.send(AI_QUEUE, null, {
    id,
    db: fromDrizzle(tx as Parameters<typeof fromDrizzle>[0], sql),
  });
  await publish(tx, { type: 'requestQueued' });
  return id;
}

/** A restored database has requests and no jobs. A request that has its job keeps it. */
export async function requeueUnfinished({ db, jobs }: Services): Promise<void> {
  const requests = await db.select({ id: aiRequests.id }).from(aiRequests).orderBy(aiRequests.seq);
  for (const { id } of requests) await jobs.send(AI_QUEUE, null, { id });
}

export async function isUnfinished(db: Db, requestId: string): Promise<boolean> {
  return (await db.$count(aiRequests, eq(aiRequests.id, requestId))) > 0;
}

/** True when the request ends within the long poll. */
export async function waitForEnd({ db, events }: Services, requestId: string): Promise<boolean> {
  let stopWaiting = (): void => {};
  const waited = new Promise<void>((resolve) => (stopWaiting = resolve));
  const timer = setTimeout(stopWaiting, LIMITS.longPollSeconds * SECOND_MS);
  const unsubscribe = events.subscribe((event) => {
    if (event.type === 'closed') stopWaiting();
    if (event.type === 'requestEnded' && event.requestId === requestId) stopWaiting();
  });
  try {
    if (!(await isUnfinished(db, requestId))) return true;
    await waited;
    return !(await isUnfinished(db, requestId));
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
