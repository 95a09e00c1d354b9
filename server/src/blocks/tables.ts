import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { createdAtColumn, seqColumn } from '../database/columns';

export const blocks = pgTable(
  'blocks',
  {
    seq: seqColumn(),
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: createdAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.blockedId, table.blockerId] }),
    index().on(table.blockerId, table.seq),
  ],
);
