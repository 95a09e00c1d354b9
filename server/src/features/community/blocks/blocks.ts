import type { Block, Page } from '@couple-verdict/contract';
import { and, desc, eq, inArray, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Db } from '../../../platform/database/database';
import { afterCursor, PAGE_FETCH, toPage } from '../../../platform/http/paging';
import { ApiError, invalidFields } from '../../../platform/http/apiError';
import type { Services } from '../../services';
import { blocks } from './tables';

/** The condition that keeps blocked authors out of a reader's list. */
export function notBlockedBy(readerId: string | Placeholder, authorId: Column): SQL {
  return sql`${authorId} not in (select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${readerId})`;
}

/** Those of the users who have not blocked the author. They may be thousands, so they go as one value. */
export async function stillListening(
  db: Db,
  authorId: string,
  userIds: string[],
): Promise<string[]> {
  const found = await db
    .select({ id: blocks.blockerId })
    .from(blocks)
    .where(
      and(eq(blocks.blockedId, authorId), sql`${blocks.blockerId} = any(${sql.param(userIds)})`),
    );
  const blockers = new Set(found.map(({ id }) => id));
  return userIds.filter((id) => !blockers.has(id));
}

export async function blockJuror(
  { db, now }: Services,
  blockerId: string,
  jurorNo: number,
): Promise<void> {
  const [juror] = await db.select({ id: users.id }).from(users).where(eq(users.jurorNo, jurorNo));
  if (!juror) throw new ApiError('notFound');
  if (juror.id === blockerId) throw invalidFields({ jurorNo: "jurorNo must be another juror's." });
  await db
    .insert(blocks)
    .values({ blockerId, blockedId: juror.id, createdAt: now() })
    .onConflictDoNothing();
}

export async function unblockJuror(db: Db, blockerId: string, jurorNo: number): Promise<void> {
  const juror = db.select({ id: users.id }).from(users).where(eq(users.jurorNo, jurorNo));
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), inArray(blocks.blockedId, juror)));
}

export async function listBlocks(
  db: Db,
  blockerId: string,
  cursor: string | undefined,
): Promise<Page<Block>> {
  return toPage(
    await db
      .select({ seq: blocks.seq, jurorNo: users.jurorNo, createdAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(and(eq(blocks.blockerId, blockerId), afterCursor(cursor, [blocks.seq])))
      .orderBy(desc(blocks.seq))
      .limit(PAGE_FETCH),
    ({ seq }) => [seq],
    ({ jurorNo, createdAt }) => ({ jurorNo, createdAt: createdAt.toISOString() }),
  );
}
