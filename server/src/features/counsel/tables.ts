import type { AiFailure, Counsellor, SafetyKind } from '@couple-verdict/contract';
import { index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import {
  createdAtColumn,
  idColumn,
  parentIdColumn,
  seqColumn,
} from '../../platform/database/columns';

export const counselThreads = pgTable(
  'counsel_threads',
  {
    id: idColumn(),
    seq: seqColumn(),
    ownerId: parentIdColumn(() => users.id).notNull(),
    /** The same for a request that is sent twice. */
    sendKey: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.ownerId, table.seq), uniqueIndex().on(table.ownerId, table.sendKey)],
);
export type ThreadRow = typeof counselThreads.$inferSelect;

export type CounselAnswer = Record<Counsellor, string>;

/** One message from the user, with what came of it. */
export const counselExchanges = pgTable(
  'counsel_exchanges',
  {
    threadId: parentIdColumn(() => counselThreads.id).notNull(),
    /** From 1. */
    turn: integer().notNull(),
    sendKey: text().notNull(),
    message: text().notNull(),
    /** The message less its sentences about self-harm: all that the characters read. */
    heard: text().notNull(),
    safetyKind: text().$type<SafetyKind>(),
    answer: jsonb().$type<CounselAnswer>(),
    failure: text().$type<AiFailure>(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.turn] })],
);
export type Exchange = typeof counselExchanges.$inferSelect;
