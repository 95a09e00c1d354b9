import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { createdAtColumn, parentIdColumn, seqColumn } from '../../../platform/database/columns';

export const blocks = pgTable(
  'blocks',
  {
    seq: seqColumn(),
    blockerId: parentIdColumn(() => users.id).notNull(),
    blockedId: parentIdColumn(() => users.id).notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.blockedId, table.blockerId] }),
    index().on(table.blockerId, table.seq),
  ],
);
