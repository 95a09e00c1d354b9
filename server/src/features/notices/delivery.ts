import { and, eq, sql } from 'drizzle-orm';
import { fromDrizzle, type Job, type PgBoss } from 'pg-boss';
import type { Db } from '../../platform/database/database';
import { canPushTo } from '../accounts/profile';
import { users, type User } from '../accounts/tables';
import { publish } from '../events';
import type { PushGateway, Services } from '../services';
import { isUnread } from './inbox';
import { MESSAGES, type NoticeMessage } from './messages';
import { notices, type NoticeRow } from './tables';

/** A way for a notice to leave the app. Each has its own queue, so a slow one holds up no other. */
interface Way {
  queue: string;
  gateway(services: Services): PushGateway;
  isOpen(services: Services, user: User, message: NoticeMessage): boolean;
  delaySeconds: number;
  pollingIntervalSeconds: number;
}

const WAYS: Way[] = [
  {
    queue: 'notice-pushes',
    gateway: ({ push }) => push,
    isOpen: ({ push }, user) => canPushTo(push, user),
    delaySeconds: 0,
    pollingIntervalSeconds: 30,
  },
  {
    queue: 'notice-emails',
    gateway: ({ emailPush }) => emailPush,
    // Asked of the user alone: the server that queues it need not be the one that can send it.
    isOpen: (_services, user, message) => user.emailEnabled && !message.neverByEmail,
    // Long enough for an open case to mark it read.
    delaySeconds: 3,
    pollingIntervalSeconds: 2,
  },
];

interface Delivery {
  noticeId: string;
}

function isWanted(services: Services, way: Way, { kind }: NoticeRow, user: User): boolean {
  const message = MESSAGES[kind];
  return user.notifications[message.setting] && way.isOpen(services, user, message);
}

export async function createDeliveryQueues(jobs: PgBoss): Promise<void> {
  for (const { queue } of WAYS) {
    await jobs.createQueue(queue, {
      policy: 'exclusive',
      // A job that a crash cut off is taken up after this long.
      expireInSeconds: 120,
      // The waits double, and add up to about a day.
      retryLimit: 15,
      retryDelay: 2,
      retryBackoff: true,
      deleteAfterSeconds: 60,
    });
  }
}

export async function queueDeliveries(
  services: Services,
  tx: Db,
  notice: NoticeRow,
  user: User,
): Promise<void> {
  for (const way of WAYS.filter((each) => isWanted(services, each, notice, user))) {
    await services.jobs.send(way.queue, { noticeId: notice.id } satisfies Delivery, {
      singletonKey: notice.id,
      startAfter: way.delaySeconds,
      db: fromDrizzle(tx as Parameters<typeof fromDrizzle>[0], sql),
    });
    await publish(tx, { type: 'deliveryQueued', queue: way.queue });
  }
}

/** Everything is asked again, since a job can wait for hours. */
async function deliver(services: Services, way: Way, { noticeId }: Delivery): Promise<void> {
  const { db, holdings, now } = services;
  const [found] = await db
    .select({ notice: notices, user: users })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .where(and(eq(notices.id, noticeId), isUnread(now())));
  if (!found) return;
  const { notice, user } = found;
  if (isWanted(services, way, notice, user) && (await holdings.reachOf(db, notice)) === 'anywhere')
    await way.gateway(services).send(user.id, ...MESSAGES[notice.kind][user.language]);
}

export async function startDelivering(services: Services): Promise<void> {
  const { jobs, events, log } = services;
  for (const way of WAYS) {
    const { queue, pollingIntervalSeconds } = way;
    if (way.gateway(services).permission() === 'denied') continue;
    const options = { pollingIntervalSeconds };
    const workerId = await jobs.work(queue, options, async (batch: Job<Delivery>[]) => {
      try {
        for (const { data } of batch) await deliver(services, way, data);
      } catch (error) {
        log.warn({ error, queue }, 'notice not sent');
        // pg-boss stores what is thrown, and the cause may hold an address.
        throw new Error('not sent');
      } finally {
        jobs.notifyWorker(workerId);
      }
    });
    events.subscribe((event) => {
      if (event.type === 'deliveryQueued' && event.queue === queue) jobs.notifyWorker(workerId);
    });
  }
}
