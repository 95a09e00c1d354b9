import type { AgeBand, Gender, VoteChoice } from '@couple-verdict/contract';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { cases } from '../../court/cases/tables';
import { createdAtColumn, parentIdColumn } from '../../../platform/database/columns';

const ballot = {
  caseId: parentIdColumn(() => cases.id).notNull(),
  choice: text().$type<VoteChoice>().notNull(),
  // The profile as it was when the vote was cast.
  gender: text().$type<Gender>().notNull(),
  ageBand: text().$type<AgeBand>().notNull(),
};

export const votes = pgTable(
  'votes',
  {
    ...ballot,
    userId: parentIdColumn(() => users.id).notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.caseId, table.userId] }), index().on(table.userId)],
);

/** Kept by a trigger on `votes`. A case has at most 45 rows here, however many have voted. */
export const voteTallies = pgTable(
  'vote_tallies',
  { ...ballot, count: integer().notNull() },
  (table) => [primaryKey({ columns: [table.caseId, table.gender, table.ageBand, table.choice] })],
);
export type TallyCell = Omit<typeof voteTallies.$inferSelect, 'caseId'>;
