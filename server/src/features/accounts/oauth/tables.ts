import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { users } from '../tables';
import { instantColumn, parentIdColumn } from '../../../platform/database/columns';

export const oauthLinks = pgTable(
  'oauth_links',
  {
    /** A keyed hash of the provider and its id for the user. */
    subjectKey: text().primaryKey(),
    userId: parentIdColumn(() => users.id).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Sign-ins that are away at the provider. */
export const oauthAttempts = pgTable('oauth_attempts', {
  stateHash: text().primaryKey(),
  verifierHash: text().notNull(),
  pkceVerifier: text().notNull(),
  nonce: text().notNull(),
  returnTo: text().notNull(),
  expiresAt: instantColumn().notNull(),
});

/** Sign-ins that the provider has vouched for, on their way back to the app. */
export const oauthCodes = pgTable('oauth_codes', {
  codeHash: text().primaryKey(),
  verifierHash: text().notNull(),
  subjectKey: text().notNull(),
  verifiedEmail: text(),
  expiresAt: instantColumn().notNull(),
});
