import { eq } from 'drizzle-orm';
import type { Job } from 'pg-boss';
import { abortable } from '../../model/abortable';
import { AiFailed, type LanguageModel } from '../../model/languageModel';
import type { Services } from '../services';
import { SECOND_MS } from '../../platform/time';
import { refund } from './allowance';
import { isUnfinished } from './queue';
import { aiRequests } from './tables';
import type { AiTask, Ending, TaskLoaders } from './task';

/** A request interrupted more often than this is probably the cause. */
const MOST_RESUMPTIONS = 10;
const CANCELLATION_CHECK_MS = 2 * SECOND_MS;

async function attempt(
  { db, log }: Services,
  task: AiTask,
  model: LanguageModel,
  job: Job<unknown>,
): Promise<Ending> {
  const cancellation = new AbortController();
  const watch = setInterval(() => {
    isUnfinished(db, job.id).then(
      (wanted) => wanted || cancellation.abort(new AiFailed('modelFailed', 'cancelled')),
      (error: unknown) => log.warn({ error }, 'cancellation not checked'),
    );
  }, CANCELLATION_CHECK_MS);
  try {
    if (job.retryCount > MOST_RESUMPTIONS)
      throw new AiFailed('modelFailed', 'interrupted too often');
    const signal = AbortSignal.any([job.signal, cancellation.signal]);
    // A download can take an hour, so the wait for it must end with the request.
    return await task.run({ ...model, ready: () => abortable(model.ready(), signal) }, signal);
  } catch (error) {
    // A shutdown or a lost database is no fault of the request: the job runs again.
    if (job.signal.aborted || !(error instanceof AiFailed)) throw error;
    log.warn({ failure: error.failure, reason: error.message }, 'AI request failed');
    return { refund: true, save: (tx) => task.saveFailure(tx, error.failure) };
  } finally {
    clearInterval(watch);
  }
}

export async function serveRequest(
  services: Services,
  model: LanguageModel,
  tasks: TaskLoaders,
  job: Job<unknown>,
): Promise<void> {
  const { db } = services;
  const thisRequest = eq(aiRequests.id, job.id);
  const [request] = await db.select().from(aiRequests).where(thisRequest);
  const task = request && (await tasks[request.kind](services, request));
  if (!task) return;

  const ending = await attempt(services, task, model, job);
  await db.transaction(async (tx) => {
    await task.lockSubject(tx);
    const [ended] = await tx.delete(aiRequests).where(thisRequest).returning();
    if (!ended) return;
    await ending.save(tx);
    if (ending.refund && ended.charge) await refund(tx, ended.charge);
  });
}
