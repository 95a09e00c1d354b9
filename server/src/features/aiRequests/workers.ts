import type { Job } from 'pg-boss';
import type { LanguageModel } from '../../model/languageModel';
import type { Services } from '../services';
import { AI_QUEUE, HEARTBEAT_SECONDS } from './jobs';
import { requeueUnfinished } from './queue';
import { serveRequest } from './serveRequest';
import type { TaskLoaders } from './task';

export async function startWorkers(
  services: Services,
  model: LanguageModel,
  tasks: TaskLoaders,
): Promise<void> {
  const { jobs, events, log } = services;
  await requeueUnfinished(services);
  const workerIds: string[] = [];
  // Otherwise a worker looks for a job only at its next poll.
  const wake = (): void => workerIds.forEach((id) => jobs.notifyWorker(id));
  events.subscribe(({ type }) => (type === 'requestQueued' || type === 'reconnected') && wake());

  const options = { pollingIntervalSeconds: 5, heartbeatRefreshSeconds: HEARTBEAT_SECONDS / 5 };
  while (workerIds.length < model.concurrency) {
    const workerId = await jobs.work(AI_QUEUE, options, async (batch: Job<unknown>[]) => {
      try {
        for (const job of batch) await serveRequest(services, model, tasks, job);
      } catch (error) {
        log.error({ error }, 'AI request interrupted');
        // pg-boss stores what is thrown, and the cause may hold a story.
        throw new Error('interrupted');
      }
      jobs.notifyWorker(workerId);
    });
    workerIds.push(workerId);
  }
}
