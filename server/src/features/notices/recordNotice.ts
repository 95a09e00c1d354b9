import type { NoticeKind } from '@couple-verdict/contract';
import { inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { users } from '../accounts/tables';
import { publish } from '../events';
import type { Services } from '../services';
import { notices } from './tables';

type NewNotice = ({ caseId: string } | { postId: string }) & {
  kind: NoticeKind;
  userIds: string[];
  /** Left out, it is due at once. */
  dueAt?: Date;
};

/**
 * Call it in the transaction that makes the news. A user has one notice of a kind about a case or
 * post, so a second takes the first one's place, and its due time.
 */
export async function recordNotice(
  { now }: Services,
  tx: Db,
  { userIds, dueAt, ...news }: NewNotice,
): Promise<void> {
  // Waiting for an account that is being deleted would deadlock with the caller's lock.
  const readers = await tx
    .select()
    .from(users)
    .where(inArray(users.id, userIds))
    .for('key share', { skipLocked: true });
  if (readers.length === 0) return;
  const fresh = { createdAt: dueAt ?? now(), read: false };
  await tx
    .insert(notices)
    .values(readers.map(({ id }) => ({ ...news, ...fresh, userId: id })))
    .onConflictDoUpdate({
      target: ['caseId' in news ? notices.caseId : notices.postId, notices.userId, notices.kind],
      set: fresh,
    });
  if (!dueAt) await publish(tx, { type: 'frame', userIds, frame: { type: 'notices.changed' } });
}
