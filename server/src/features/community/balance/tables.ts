import type { BalanceChoice } from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { idColumn, parentIdColumn } from '../../../platform/database/columns';

export const balanceGames = pgTable(
  'balance_games',
  {
    id: idColumn(),
    date: date().notNull().unique(),
    /** The archive's cursor. */
    dayNumber: integer()
      .notNull()
      .generatedAlwaysAs(sql`"date" - date '1970-01-01'`),
    question: text().notNull(),
    optionA: text().notNull(),
    optionB: text().notNull(),
    /** An operator may leave the Korean out. Everyone then reads the text above. */
    questionKo: text(),
    optionAKo: text('option_a_ko'),
    optionBKo: text('option_b_ko'),
    /** Kept by triggers on the votes, so that reading a game never counts them. */
    votesA: integer().notNull().default(0),
    votesB: integer().notNull().default(0),
  },
  (table) => [index().on(table.dayNumber)],
);
export type GameRow = typeof balanceGames.$inferSelect;

/** Days that an operator left empty. A game already made for such a day is not served. */
export const balanceDaysOff = pgTable('balance_days_off', { date: date().primaryKey() });

export const balanceVotes = pgTable(
  'balance_votes',
  {
    gameId: parentIdColumn(() => balanceGames.id).notNull(),
    userId: parentIdColumn(() => users.id).notNull(),
    choice: text().$type<BalanceChoice>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.userId] }), index().on(table.userId)],
);
