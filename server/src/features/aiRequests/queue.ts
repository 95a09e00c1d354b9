import { LIMITS } from '@couple-verdict/contract';
import { eq, sql, type SQL } from 'drizzle-orm';
import { fromDrizzle, type SendOptions } from 'pg-boss';
import { single, type Db } from '../../platform/database/database';
import { ApiError } from '../../platform/http/apiError';
import { publish } from '../events';
import type { Services } from '../services';
import { SECOND_MS } from '../../platform/time';
import { AI_QUEUE } from './jobs';
import { aiRequests, type AiRequest } from './tables';

/**
 * Users take turns. One with nothing waiting goes just behind the front of the queue, and each
 * further request of theirs leaves room for others. Nobody joins the front itself, so it moves on.
 */
function nextRankFor(userId: string): SQL<number> {
  const { rank } = aiRequests;
  return sql`(select coalesce(max(${rank}) filter (where ${aiRequests.userId} = ${userId}) + 2, min(${rank}) + 1, 0) from ${aiRequests})`;
}

function jobFor({ id, rank }: Pick<AiRequest, 'id' | 'rank'>): SendOptions {
  return { id, priority: -rank };
}

/** Call it in the transaction that saves the user's text, so that neither exists without the other. */
export async function enqueue(
  { jobs, settings }: Services,
  tx: Db,
  request: typeof aiRequests.$inferInsert,
): Promise<string> {
  if ((await tx.$count(aiRequests)) >= settings.QUEUE_LIMIT) throw new ApiError('queueFull');
  const rank = nextRankFor(request.userId);
  const queued = single(
    await tx
      .insert(aiRequests)
      .values({ ...request, rank })
      .returning(),
  );
  await jobs.send(AI_QUEUE, null, {
    ...jobFor(queued),
    db: fromDrizzle(tx as Parameters<typeof fromDrizzle>[0], sql),
  });
  await publish(tx, { type: 'requestQueued' });
  return queued.id;
}

/** A restored database has requests and no jobs. A request that has its job keeps it. */
export async function requeueUnfinished({ db, jobs }: Services): Promise<void> {
  const requests = await db
    .select({ id: aiRequests.id, rank: aiRequests.rank })
    .from(aiRequests)
    .orderBy(aiRequests.seq);
  for (const request of requests) await jobs.send(AI_QUEUE, null, jobFor(request));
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
