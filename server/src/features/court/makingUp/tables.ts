import type { CheckIn, FactNote, SafetyKind } from '@couple-verdict/contract';
import { index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { instantColumn, parentIdColumn, parentIdIn } from '../../../platform/database/columns';

export interface StepPlace {
  verdictId: string;
  /** In the ruling's steps, from 0. */
  position: number;
}

/** What the two hold together. Like the verdict, it outlasts a partner who leaves. */
export const jointRecords = pgTable('joint_records', {
  caseId: parentIdIn('cases').primaryKey(),
  doneSteps: jsonb().$type<(StepPlace & { doneAt: string | null })[]>().notNull().default([]),
  rule: text(),
  ruleAgreedAt: instantColumn(),
});
export type JointRecord = typeof jointRecords.$inferSelect;

/** What one party has written while making up. A trigger makes it follow their statement's author. */
export const partyRecords = pgTable(
  'party_records',
  {
    caseId: parentIdIn('cases').notNull(),
    userId: parentIdColumn(() => users.id).notNull(),
    rewordings: jsonb().$type<(StepPlace & { text: string })[]>().notNull().default([]),
    proposedRule: text(),
    factNotes: jsonb().$type<Omit<FactNote, 'by'>[]>().notNull().default([]),
    checkIn: jsonb().$type<CheckIn & { verdictId: string }>(),
    /** Words for a step, the rule or a note that tell of danger. Only their author reads them. */
    heldWords: text(),
    safetyKind: text().$type<SafetyKind>(),
  },
  (table) => [primaryKey({ columns: [table.caseId, table.userId] }), index().on(table.userId)],
);
export type PartyRecord = typeof partyRecords.$inferSelect;
