import type { HearingStage } from '@couple-verdict/contract';
import { date, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { idColumn, parentIdColumn, parentIdIn, seqColumn } from '../../platform/database/columns';
import type { Ruling } from '../../judge/ruling';

/** Keyed by mailbox and not by account, so that a new account does not reset the day. */
export const aiUsage = pgTable(
  'ai_usage',
  {
    payerKey: text().notNull(),
    day: date().notNull(),
    used: integer().notNull(),
    refunded: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.payerKey, table.day] })],
);

/** What was taken from a day's allowance, and is given back on failure. */
export interface Charge {
  payerKey: string;
  day: string;
  cost: 0 | 1;
}

/**
 * A row exists only while its request is unfinished. Whoever deletes it writes the result in the
 * same transaction, so a request ends exactly once, and deleting its subject cancels it.
 */
export const aiRequests = pgTable(
  'ai_requests',
  {
    id: idColumn(),
    seq: seqColumn(),
    /** Requests are served by rank, then by `seq`. */
    rank: integer().notNull().default(0),
    kind: text().$type<'hearing' | 'replay' | 'counsel'>().notNull(),
    userId: parentIdColumn(() => users.id).notNull(),
    caseId: parentIdIn('cases'),
    threadId: parentIdIn('counsel_threads'),
    charge: jsonb().$type<Charge>(),
    stage: text().$type<HearingStage>().notNull().default('queued'),
    draft: jsonb().$type<Partial<Ruling>>(),
  },
  (table) => [index().on(table.caseId), index().on(table.threadId)],
);
export type AiRequest = typeof aiRequests.$inferSelect;
