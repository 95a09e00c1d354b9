import type { Juror } from '@couple-verdict/contract';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { holdAccount } from '../../accounts/holdAccount';
import { JUROR_COLUMNS, users } from '../../accounts/tables';
import { aiRequests, type AiRequest } from '../../aiRequests/tables';
import type { Db } from '../../../platform/database/database';
import { prepared, type Preparable } from '../../../platform/database/prepared';
import { jointRecords, partyRecords, type JointRecord, type PartyRecord } from '../makingUp/tables';
import { rememberSafetyNotices } from './disclosures';
import {
  cases,
  statements,
  verdicts,
  type CaseRow,
  type Statement,
  type VerdictRow,
} from './tables';

/** Everything stored about a case. It reaches a reader only through `caseView.ts`. */
export interface CaseFile extends CaseRow {
  owner: Juror;
  story: Statement;
  answer: Statement | null;
  first: VerdictRow | null;
  second: VerdictRow | null;
  joint: JointRecord | null;
  ownerRecord: PartyRecord | null;
  partnerRecord: PartyRecord | null;
  hearing: Pick<AiRequest, 'id' | 'stage' | 'draft'> | null;
  requestsAhead: number;
  /** How many of its replays were made from version 1. */
  firstReplayCount: number;
}

const story = alias(statements, 'story');
const answer = alias(statements, 'answer');
const first = alias(verdicts, 'first');
const second = alias(verdicts, 'second');
const ownerRecord = alias(partyRecords, 'owner_record');
const partnerRecord = alias(partyRecords, 'partner_record');
const hearing = alias(aiRequests, 'hearing');

export function selectCaseFiles(db: Db, where: SQL, orderBy: SQL[] = []): Preparable<CaseFile[]> {
  return db
    .select({
      ...getTableColumns(cases),
      owner: JUROR_COLUMNS,
      story,
      answer,
      first,
      second,
      joint: jointRecords,
      ownerRecord,
      partnerRecord,
      hearing: { id: hearing.id, stage: hearing.stage, draft: hearing.draft },
      // By the table's name, since a higher layer declares it.
      firstReplayCount: sql<number>`case when ${second.id} is null then ${cases.replayCount} else (select count(*)::int from replays where replays.case_id = ${cases.id} and verdict_version = 1) end`,
      requestsAhead: sql<number>`(select count(*)::int from ${aiRequests} where ${hearing.stage} = 'queued' and (${aiRequests.rank}, ${aiRequests.seq}) < (${hearing.rank}, ${hearing.seq}))`,
    })
    .from(cases)
    .innerJoin(users, eq(users.id, cases.ownerId))
    .innerJoin(story, and(eq(story.caseId, cases.id), eq(story.side, 'A')))
    .leftJoin(answer, and(eq(answer.caseId, cases.id), eq(answer.side, 'B')))
    .leftJoin(first, and(eq(first.caseId, cases.id), eq(first.version, 1)))
    .leftJoin(second, and(eq(second.caseId, cases.id), eq(second.version, 2)))
    .leftJoin(jointRecords, eq(jointRecords.caseId, cases.id))
    .leftJoin(
      ownerRecord,
      and(eq(ownerRecord.caseId, cases.id), eq(ownerRecord.userId, cases.ownerId)),
    )
    .leftJoin(
      partnerRecord,
      and(eq(partnerRecord.caseId, cases.id), eq(partnerRecord.userId, answer.authorId)),
    )
    .leftJoin(hearing, and(eq(hearing.caseId, cases.id), eq(hearing.kind, 'hearing')))
    .where(where)
    .orderBy(...orderBy);
}

const selectCaseFile = prepared('case file', (db) =>
  selectCaseFiles(db, eq(cases.id, sql.placeholder('caseId'))),
);

export async function findCaseFile(db: Db, caseId: string): Promise<CaseFile | undefined> {
  const [file] = await selectCaseFile(db, { caseId });
  return file;
}

/** Changes to one case take turns. The read is its own statement, so it sees the turn before. */
export async function lockCaseFile(tx: Db, caseId: string): Promise<CaseFile | undefined> {
  await tx.select({ id: cases.id }).from(cases).where(eq(cases.id, caseId)).for('no key update');
  const file = await findCaseFile(tx, caseId);
  // Here, because whatever could take a notice away takes this lock first.
  if (file) await rememberSafetyNotices(tx, file);
  return file;
}

/** For a user's write. Its request to the AI refers to them or the owner, so both are held first. */
export async function lockCaseFileAs(
  tx: Db,
  caseId: string,
  userId: string,
): Promise<CaseFile | undefined> {
  await holdAccount(tx, userId);
  const ownerId = tx.select({ id: cases.ownerId }).from(cases).where(eq(cases.id, caseId));
  await tx.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for('key share');
  return lockCaseFile(tx, caseId);
}

export function latestVerdict(file: CaseFile): VerdictRow | null {
  return file.second ?? file.first;
}

export function partnerIds({ answer }: CaseFile): string[] {
  return answer?.authorId ? [answer.authorId] : [];
}

export function partyIds(file: CaseFile): string[] {
  return [file.ownerId, ...partnerIds(file)];
}
