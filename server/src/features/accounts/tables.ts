import type { AgeBand, Gender, Language, NotificationSettings } from '@couple-verdict/contract';
import { boolean, date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import {
  createdAtColumn,
  idColumn,
  instantColumn,
  parentIdColumn,
} from '../../platform/database/columns';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    jurorNo: integer().generatedByDefaultAsIdentity({ startWith: 1001 }).unique(),
    gender: text().$type<Gender>(),
    ageBand: text().$type<AgeBand>(),
    noticeAcceptedAt: instantColumn(),
    profileEditedAt: instantColumn(),
    email: text().unique(),
    /** What limits, reports and votes count by. A guest has none. */
    mailboxKey: text(),
    language: text().$type<Language>().notNull().default('en'),
    pushToken: text(),
    emailEnabled: boolean().notNull().default(false),
    notifications: jsonb()
      .$type<NotificationSettings>()
      .notNull()
      .default({ verdicts: true, partner: true, comments: true }),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.mailboxKey)],
);
export type User = typeof users.$inferSelect;

/** All that one user ever learns of another. */
export const JUROR_COLUMNS = {
  jurorNo: users.jurorNo,
  gender: users.gender,
  ageBand: users.ageBand,
};

export const signIns = pgTable(
  'sign_ins',
  {
    id: idColumn(),
    userId: parentIdColumn(() => users.id).notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId)],
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    refreshHash: text().primaryKey(),
    accessHash: text().notNull().unique(),
    signInId: parentIdColumn(() => signIns.id).notNull(),
    issuedAt: instantColumn().notNull(),
    /** When it was first traded for a new pair. */
    rotatedAt: instantColumn(),
    /** When a later token of the sign-in was traded. From then on, whoever shows this one stole it. */
    retiredAt: instantColumn(),
  },
  (table) => [index().on(table.signInId)],
);

/** Hashes of a deleted account's tokens, tied to nobody, so that its devices can be told to wipe. */
export const deletedTokens = pgTable('deleted_tokens', {
  refreshHash: text().primaryKey(),
  expiresOn: date().notNull(),
});

export const emailCodes = pgTable('email_codes', {
  addressKey: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instantColumn().notNull(),
});
