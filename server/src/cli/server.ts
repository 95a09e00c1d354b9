import { LIMITS } from '@couple-verdict/contract';
import { createEmailCodes } from '../features/accounts/emailCodes';
import { startJobs } from '../features/aiRequests/jobs';
import { startWorkers } from '../features/aiRequests/workers';
import { createApi } from './api';
import type { Database } from '../platform/database/database';
import { UPKEEP_MS } from '../platform/database/upkeep';
import { ANNOUNCEMENT_MS, followJudges } from '../features/health/sharedStatus';
import { DISK_CHECK_MS, loggingChanges } from './fullDisk';
import { HOUSEKEEPING_MS, removeExpired } from './housekeeping';
import { listen, type Listener } from '../platform/http/listen';
import { createRateLimits } from '../platform/http/rateLimits';
import type { Router } from '../platform/http/router';
import type { Log } from '../platform/log';
import type { LanguageModel } from '../model/languageModel';
import { createDeliveryQueues, startDelivering } from '../features/notices/delivery';
import { createEmailPush } from '../features/notices/emailGateway';
import { announceDue, DUE_CHECK_MS } from '../features/notices/recordNotice';
import { createLocalPush } from '../features/notices/pushGateway';
import { createSocketServer } from '../features/realtime/socketServer';
import { listenForEvents, publish } from '../features/events';
import { loadKeyedHash } from '../platform/database/keyedHash';
import type { BaseServices, Services } from '../features/services';
import type { Settings } from '../platform/settings';
import { SECOND_MS } from '../platform/time';
import { ScreenshotReader } from '../screenshots/reader';
import { AI_TASKS, HOLDINGS } from './wiring';

/** Long enough for a long poll to answer. A hearing that takes longer resumes elsewhere. */
const DRAIN_MS = (LIMITS.longPollSeconds + 1) * SECOND_MS;

export interface ServerParts {
  settings: Settings;
  log: Log;
  database: Database;
  /** Null on a server that only serves the API. */
  model: LanguageModel | null;
  replacing?: Partial<Pick<Services, 'now' | 'push' | 'emailCodes' | 'rateLimits' | 'standIn'>>;
  extraRoutes?: Router;
}

export interface RunningServer {
  url: string;
  services: Services;
  close(): Promise<void>;
}

/** The server takes over the database and the model, and closes them with itself. */
export async function startServer({
  settings,
  log,
  database,
  model,
  replacing,
  extraRoutes,
}: ServerParts): Promise<RunningServer> {
  const { db } = database;
  const jobs = await startJobs(database, log);
  await createDeliveryQueues(jobs);
  const events = await listenForEvents(jobs);
  let listener: Listener | undefined;
  const base: BaseServices = {
    settings,
    log,
    db,
    jobs,
    events,
    push: createLocalPush(log),
    now: () => new Date(),
    keyedHash: await loadKeyedHash(db),
    publicUrl: () => settings.PUBLIC_URL ?? listener?.url ?? '',
    model,
    modelStatus: model ? model.status.bind(model) : followJudges(events),
    checkDisk: database.checkDisk && loggingChanges(database.checkDisk, log),
    ...replacing,
  };
  const services: Services = {
    ...base,
    emailCodes: createEmailCodes(base),
    emailPush: createEmailPush(base),
    rateLimits: createRateLimits(db, base.keyedHash),
    holdings: HOLDINGS,
    screenshots: new ScreenshotReader(),
    standIn: false,
    ...replacing,
  };

  const timers: NodeJS.Timeout[] = [];
  function repeat(intervalMs: number, chore: () => Promise<unknown>): Promise<unknown> {
    const run = (): Promise<unknown> =>
      chore().catch((error: unknown) => log.warn({ error }, 'chore failed'));
    timers.push(setInterval(run, intervalMs));
    return run();
  }

  async function close(): Promise<void> {
    timers.forEach(clearInterval);
    // A request that waits for the model to load has no work to finish.
    const graceful = !model || model.status().state === 'ready';
    await Promise.all([
      listener?.close(DRAIN_MS),
      jobs.stop({ graceful, timeout: DRAIN_MS, close: false }).then(() => events.close()),
    ]);
    await services.screenshots.close();
    await jobs.stop();
    await database.close();
    await model?.close();
  }

  try {
    listener = await listen(createApi(services, extraRoutes), createSocketServer(), settings);
    if (services.checkDisk) await repeat(DISK_CHECK_MS, services.checkDisk);
    await repeat(HOUSEKEEPING_MS, () => removeExpired(services));
    await startDelivering(services);
    await repeat(DUE_CHECK_MS, () => announceDue(services));
    if (database.upkeep) await repeat(UPKEEP_MS, database.upkeep);
    if (model) await startWorkers(services, model, AI_TASKS);
    if (model && settings.DATABASE_URL) {
      await repeat(ANNOUNCEMENT_MS, () =>
        publish(db, { type: 'modelStatus', status: model.status() }),
      );
    }
    return { url: listener.url, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
