import type { Notice, NoticeListQuery, NoticeSelection, Page } from '@couple-verdict/contract';
import { and, desc, eq, lte, not, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { keysIn, PAGE_FETCH, toPage } from '../../platform/http/paging';
import { publish } from '../events';
import type { Services } from '../services';
import { notices, type NoticeRow } from './tables';

export function isUnread(now: Date): SQL | undefined {
  return and(not(notices.read), lte(notices.createdAt, now));
}

export function tellInboxChanged(tx: Db, userId: string): Promise<void> {
  return publish(tx, { type: 'frame', userIds: [userId], frame: { type: 'notices.changed' } });
}

function viewNotice({ id, kind, caseId, postId, read, createdAt }: NoticeRow): Notice {
  return {
    id,
    kind,
    ...(caseId && { caseId }),
    ...(postId && { postId }),
    read,
    createdAt: createdAt.toISOString(),
  };
}

export async function listNotices(
  { db, now }: Services,
  userId: string,
  { scope, cursor }: NoticeListQuery,
): Promise<Page<Notice>> {
  const [time, seq] = keysIn(cursor, 2);
  // No page begins later than now, so none holds a notice that is not yet due.
  const latest = new Date(Math.min(Number(time), now().getTime())).toISOString();
  const rows = await db
    .select()
    .from(notices)
    .where(
      and(
        eq(notices.userId, userId),
        scope === 'unread' ? not(notices.read) : undefined,
        sql`(${notices.createdAt}, ${notices.seq}) < (${latest}::timestamptz, ${seq}::bigint)`,
      ),
    )
    .orderBy(desc(notices.createdAt), desc(notices.seq))
    .limit(PAGE_FETCH);
  return toPage(rows, (row) => [row.createdAt.getTime(), row.seq], viewNotice);
}

export async function markRead(
  { db, now }: Services,
  userId: string,
  { caseId, postId, kind }: NoticeSelection,
): Promise<void> {
  const marked = await db
    .update(notices)
    .set({ read: true })
    .where(
      and(
        eq(notices.userId, userId),
        isUnread(now()),
        caseId ? eq(notices.caseId, caseId) : undefined,
        postId ? eq(notices.postId, postId) : undefined,
        kind ? eq(notices.kind, kind) : undefined,
      ),
    )
    .returning({ id: notices.id });
  if (marked.length > 0) await tellInboxChanged(db, userId);
}
