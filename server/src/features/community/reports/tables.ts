import type { ReportTargetType } from '@couple-verdict/contract';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { comments, parentColumns } from '../comments/tables';
import { counselThreads } from '../../counsel/tables';
import { createdAtColumn, idColumn, parentIdColumn } from '../../../platform/database/columns';

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    ...parentColumns,
    commentId: parentIdColumn(() => comments.id),
    threadId: parentIdColumn(() => counselThreads.id),
    reporterId: parentIdColumn(() => users.id).notNull(),
    /** The reporter's mailbox key, or a guest partner's id. */
    reporterKey: text().notNull(),
    reason: text().notNull(),
    /** A moderator agreed, and keeps the item hidden. Reports that one rejects are deleted. */
    upheld: boolean().notNull().default(false),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('reports_one_per_mailbox').on(table.targetId, table.targetType, table.reporterKey),
    index().on(table.reporterId),
    index().on(table.caseId),
    index().on(table.postId),
    index().on(table.commentId),
    index().on(table.threadId),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
