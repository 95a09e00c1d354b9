import { PgBoss } from 'pg-boss';
import type { Database } from '../../platform/database/database';
import type { Log } from '../../platform/log';

/** A job carries nothing but its id, which is its request's. */
export const AI_QUEUE = 'ai-requests';
/** A job whose server has been silent this long goes to another, or to the restarted one. */
export const HEARTBEAT_SECONDS = 20;

export async function startJobs({ jobConnection }: Database, log: Log): Promise<PgBoss> {
  const jobs = new PgBoss({
    ...jobConnection,
    schedule: false,
    registerInstance: false,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 4,
  });
  jobs.on('error', (error) => log.warn({ error }, 'job queue error'));
  await jobs.start();
  await jobs.createQueue(AI_QUEUE, {
    heartbeatSeconds: HEARTBEAT_SECONDS,
    // The heartbeat finds dead jobs, so expiry must never cut a slow, live one.
    expireInSeconds: 23 * 60 * 60,
    // The worker gives up long before this, and fails the request as it does.
    retryLimit: 1000,
    retryDelay: 1,
    deleteAfterSeconds: 60,
  });
  return jobs;
}
