import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import {
  createdAtColumn,
  hidingColumns,
  idColumn,
  instantColumn,
  parentIdColumn,
  seqColumn,
} from '../../../platform/database/columns';

/** What posts and comments share. */
export const bylineColumns = {
  id: idColumn(),
  seq: seqColumn(),
  authorId: parentIdColumn(() => users.id).notNull(),
  /** Of the request that made it, so that a repeat makes no second one. */
  fingerprint: text(),
  ...hidingColumns,
  editedAt: instantColumn(),
  createdAt: createdAtColumn(),
};

export const posts = pgTable(
  'posts',
  {
    ...bylineColumns,
    title: text().notNull(),
    body: text().notNull(),
    /** Of those not hidden. Kept by a trigger on `comments`. */
    commentCount: integer().notNull().default(0),
  },
  (table) => [
    unique('posts_sent_once').on(table.authorId, table.fingerprint),
    index('posts_newest')
      .on(table.seq)
      .where(sql`not hidden`),
    index().on(table.authorId, table.seq),
  ],
);
export type PostRow = typeof posts.$inferSelect;
