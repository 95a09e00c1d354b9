import type { ReplayMessage } from '@couple-verdict/contract';
import { index, integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { cases } from '../cases/tables';
import {
  createdAtColumn,
  idColumn,
  parentIdColumn,
  seqColumn,
} from '../../../platform/database/columns';

export const replays = pgTable(
  'replays',
  {
    /** The id of the request that made it. */
    id: idColumn(),
    seq: seqColumn(),
    caseId: parentIdColumn(() => cases.id).notNull(),
    verdictVersion: integer().notNull(),
    /** Captions name the parties by placeholder. */
    messages: jsonb().$type<ReplayMessage[]>().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.caseId)],
);
export type ReplayRow = typeof replays.$inferSelect;
