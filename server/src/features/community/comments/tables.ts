import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { cases } from '../../court/cases/tables';
import { parentIdColumn } from '../../../platform/database/columns';
import { bylineColumns, posts } from '../posts/tables';

/** A foreign key for each kind of target, so that a row goes when its target does. */
export const parentColumns = {
  caseId: parentIdColumn(() => cases.id),
  postId: parentIdColumn(() => posts.id),
};
export const PARENT_KEYS = { case: 'caseId', post: 'postId' } as const;

export const comments = pgTable(
  'comments',
  {
    ...bylineColumns,
    ...parentColumns,
    text: text().notNull(),
    /** Written or edited while the partner's words were public, so it may repeat them. */
    followsAnswer: boolean().notNull().default(false),
  },
  (table) => [
    check('comments_have_one_target', sql`num_nonnulls(case_id, post_id) = 1`),
    unique('comments_sent_once').on(table.authorId, table.fingerprint),
    index().on(table.caseId, table.seq),
    index().on(table.postId, table.seq),
  ],
);
export type CommentRow = typeof comments.$inferSelect;
