import type { NoticeKind } from '@couple-verdict/contract';
import { and, eq, inArray, lte, not, sql } from 'drizzle-orm';
import { single, type Db } from '../../platform/database/database';
import { users } from '../accounts/tables';
import type { Services } from '../services';
import { queueDeliveries } from './delivery';
import { tellInboxChanged } from './inbox';
import { notices } from './tables';

/** How often notices that were recorded ahead are looked for. */
export const DUE_CHECK_MS = 30_000;

type NewNotice = ({ caseId: string } | { postId: string }) & {
  kind: NoticeKind;
  userIds: string[];
  /** Left out, it is due at once. */
  dueAt?: Date;
};

async function announce(services: Services, tx: Db, noticeId: string): Promise<void> {
  const [found] = await tx
    .select({ notice: notices, user: users })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .where(eq(notices.id, noticeId))
    .for('no key update', { of: notices });
  if (!found) return;
  const { notice, user } = found;
  const thisNotice = eq(notices.id, noticeId);
  const reach = await services.holdings.reachOf(tx, notice);
  if (reach === 'nowhere') return void (await tx.delete(notices).where(thisNotice));
  await tellInboxChanged(tx, user.id);
  if (notice.announced) return;
  await tx.update(notices).set({ announced: true }).where(thisNotice);
  if (reach === 'anywhere') await queueDeliveries(services, tx, notice, user);
}

/**
 * Call it in the transaction that makes the news, once that is written. A user has one notice of a
 * kind about a case or post, so a second takes the first one's place, and its due time. If the
 * first was still unread, no second push or e-mail follows.
 */
export async function recordNotice(
  services: Services,
  tx: Db,
  { userIds, dueAt, ...news }: NewNotice,
): Promise<void> {
  // Waiting for an account that is being deleted would deadlock with the caller's lock.
  const readers = await tx
    .select({ userId: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .for('key share', { skipLocked: true });
  const fresh = { createdAt: dueAt ?? services.now(), read: false };
  const announced = dueAt ? false : sql`${notices.announced} and not ${notices.read}`;
  for (const reader of readers) {
    const { id } = single(
      await tx
        .insert(notices)
        .values({ ...news, ...reader, ...fresh })
        .onConflictDoUpdate({
          target: [
            'caseId' in news ? notices.caseId : notices.postId,
            notices.userId,
            notices.kind,
          ],
          set: { ...fresh, announced },
        })
        .returning({ id: notices.id }),
    );
    if (!dueAt) await announce(services, tx, id);
  }
}

/** Any number of servers may run it at once. */
export async function announceDue(services: Services): Promise<void> {
  const { db, now } = services;
  const isWaiting = and(not(notices.announced), lte(notices.createdAt, now()));
  const claimNext = async (tx: Db): Promise<boolean> => {
    const [due] = await tx
      .select({ id: notices.id })
      .from(notices)
      .where(isWaiting)
      .limit(1)
      .for('no key update', { skipLocked: true });
    if (due) await announce(services, tx, due.id);
    return due !== undefined;
  };
  while (await db.transaction(claimNext));
}
