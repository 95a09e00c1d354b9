import type { NoticeKind } from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import {
  createdAtColumn,
  idColumn,
  parentIdColumn,
  parentIdIn,
  seqColumn,
} from '../../platform/database/columns';
import { users } from '../accounts/tables';

/** A trigger makes a case's notices follow the statement: to a guest's account, or away with it. */
export const notices = pgTable(
  'notices',
  {
    id: idColumn(),
    seq: seqColumn(),
    userId: parentIdColumn(() => users.id).notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    caseId: parentIdIn('cases'),
    postId: parentIdIn('posts'),
    read: boolean().notNull().default(false),
    /** Its push and its e-mail have been queued, where the user takes them. */
    announced: boolean().notNull().default(false),
    /** It may lie ahead. Until then the notice does not exist for its user. */
    createdAt: createdAtColumn(),
  },
  (table) => [
    check('notices_have_one_subject', sql`num_nonnulls(case_id, post_id) = 1`),
    unique('notices_once_per_case').on(table.caseId, table.userId, table.kind),
    unique('notices_once_per_post').on(table.postId, table.userId, table.kind),
    index('notices_newest').on(table.userId, table.createdAt, table.seq),
    index('notices_unread')
      .on(table.userId, table.createdAt, table.seq)
      .where(sql`not read`),
    index('notices_to_announce')
      .on(table.createdAt)
      .where(sql`not announced`),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;
