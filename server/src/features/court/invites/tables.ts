import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { SUMMARY_ONLY, type Sharing } from '../cases/sharing';
import { cases } from '../cases/tables';
import { instantColumn, parentIdColumn } from '../../../platform/database/columns';

/** All of a case's links are used once the case has the partner's statement. */
export const invites = pgTable(
  'invites',
  {
    tokenHash: text().primaryKey(),
    caseId: parentIdColumn(() => cases.id).notNull(),
    sharing: jsonb().$type<Sharing>().notNull().default(SUMMARY_ONLY),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.caseId)],
);
export type InviteRow = typeof invites.$inferSelect;
