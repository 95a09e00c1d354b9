import type {
  AiFailure,
  Amendment,
  CaseState,
  Mode,
  NewExhibit,
  SafetyKind,
  Side,
  Visibility,
} from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import {
  createdAtColumn,
  hidingColumns,
  idColumn,
  instantColumn,
  parentIdColumn,
  seqColumn,
} from '../../../platform/database/columns';
import type { Ruling } from '../../../judge/ruling';
import { SUMMARY_ONLY, type Sharing } from './sharing';

/** Written without parameters, so that the planner can match it to the feed's indexes. */
export const IN_PUBLIC_VIEW = sql`"cases"."visibility" = 'public' and not "cases"."hidden"`;

export const cases = pgTable(
  'cases',
  {
    id: idColumn(),
    seq: seqColumn(),
    /** The order of publishing, which the feed's Newest follows. */
    feedSeq: seqColumn(),
    ownerId: parentIdColumn(() => users.id).notNull(),
    /** The fingerprint of the request that filed it. */
    filingKey: text(),
    /** The case that this one repeats. It never reaches the judge. */
    earlierCaseId: uuid().references((): AnyPgColumn => cases.id, { onDelete: 'set null' }),
    title: text().notNull(),
    labelA: text().notNull(),
    labelB: text().notNull(),
    /** What the title or a label tells of. Only the owner then reads them. */
    wordingSafetyKind: text().$type<SafetyKind>(),
    mode: text().$type<Mode>().notNull(),
    visibility: text().$type<Visibility>().notNull(),
    state: text().$type<CaseState>().notNull(),
    failure: text().$type<AiFailure>(),
    amendment: jsonb().$type<Amendment>(),
    ...hidingColumns,
    invitedAt: instantColumn(),
    /** Said through a link, since the newest one was made. */
    partnerWantsToTalk: boolean().notNull().default(false),
    /** The owner's latest choice. The answer narrows it to what its link shared. */
    sharing: jsonb().$type<Sharing>().notNull().default(SUMMARY_ONLY),
    replayCount: integer().notNull().default(0),
    replayFailure: text().$type<AiFailure>(),
    voteCount: integer().notNull().default(0),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('cases_filed_once').on(table.ownerId, table.filingKey),
    index()
      .on(table.earlierCaseId)
      .where(sql`earlier_case_id is not null`),
    index('cases_newest').on(table.feedSeq).where(IN_PUBLIC_VIEW),
    index('cases_most_voted').on(table.voteCount, table.seq).where(IN_PUBLIC_VIEW),
  ],
);
export type CaseRow = typeof cases.$inferSelect;

/** Side A's statement is the case's story. */
export const statements = pgTable(
  'statements',
  {
    id: idColumn(),
    seq: seqColumn(),
    caseId: parentIdColumn(() => cases.id).notNull(),
    side: text().$type<Side>().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** A partner who left the case. It serves only to keep them from voting. */
    formerAuthorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The partner's choice. A trigger withdraws it when the statement loses its author. */
    mayPublish: boolean().notNull().default(false),
    text: text().notNull(),
    chatSpeaker: text(),
    chatPartner: text(),
    exhibit: jsonb().$type<NewExhibit>(),
    /** Its author agrees that jurors read the case's exhibits, the other party's too. */
    mayPublishExhibits: boolean().notNull().default(false),
    safetyKind: text().$type<SafetyKind>(),
    /** Its author was shown a safety notice in this case. Rewording does not undo that. */
    hadSafetyNotice: boolean().notNull().default(false),
    /** Sentences about self-harm: the partner's, which the owner never reads, or an amended story's. */
    withheld: jsonb().$type<string[]>().notNull().default([]),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('statements_one_per_side').on(table.caseId, table.side),
    index().on(table.authorId, table.seq),
    index()
      .on(table.formerAuthorId)
      .where(sql`former_author_id is not null`),
  ],
);
export type Statement = typeof statements.$inferSelect;

export const verdicts = pgTable(
  'verdicts',
  {
    id: idColumn(),
    caseId: parentIdColumn(() => cases.id).notNull(),
    version: integer().notNull(),
    ruling: jsonb().$type<Ruling>().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [unique('verdicts_one_per_version').on(table.caseId, table.version)],
);
export type VerdictRow = typeof verdicts.$inferSelect;
