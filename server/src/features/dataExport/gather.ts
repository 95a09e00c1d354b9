import type { Page } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { ApiError } from '../../platform/http/apiError';
import type { Caller } from '../accounts/access';
import { viewMe } from '../accounts/profile';
import { balanceGames, balanceVotes } from '../community/balance/tables';
import { listBlocks } from '../community/blocks/blocks';
import { comments } from '../community/comments/tables';
import { listPosts } from '../community/posts/posts';
import { reports } from '../community/reports/tables';
import { votes } from '../community/votes/tables';
import { listThreads, readThread } from '../counsel/threads';
import { findCaseFile } from '../court/cases/caseFile';
import { viewCase } from '../court/cases/caseView';
import { standingOf } from '../court/cases/standing';
import { statements } from '../court/cases/tables';
import { viewVersion } from '../court/cases/verdictView';
import { partyRecords } from '../court/makingUp/tables';
import { viewReplay } from '../court/replays/replayView';
import { replays } from '../court/replays/tables';
import { listNotices } from '../notices/inbox';
import type { Services } from '../services';
import type { DataExport } from './schema';

async function everyPage<Item>(read: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  for (let page = await read(); ; page = await read(page.nextCursor)) {
    items.push(...page.items);
    if (!page.nextCursor) return items;
  }
}

async function dated<Row extends { createdAt: Date }>(
  rows: Promise<Row[]>,
): Promise<(Omit<Row, 'createdAt'> & { createdAt: string })[]> {
  return (await rows).map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

type CourtData = Pick<DataExport, 'cases' | 'earlierVerdicts' | 'replays'>;

/** A case holds another person's words, so it leaves only through the views that the routes use. */
async function courtData(db: Db, caller: Caller): Promise<CourtData> {
  const data: CourtData = { cases: [], earlierVerdicts: [], replays: [] };
  const joined = await db
    .select({ caseId: statements.caseId })
    .from(statements)
    .where(eq(statements.authorId, caller.id))
    .orderBy(statements.seq);
  for (const { caseId } of joined) {
    const standing = standingOf(await findCaseFile(db, caseId), caller.id);
    if (!standing) continue;
    data.cases.push(viewCase(standing, caller));
    const earlier = standing.file.second && viewVersion(standing, 1);
    if (earlier) data.earlierVerdicts.push(earlier);
    const stored = await db
      .select()
      .from(replays)
      .where(eq(replays.caseId, caseId))
      .orderBy(replays.seq);
    data.replays.push(...stored.flatMap((replay) => viewReplay(standing, replay) ?? []));
  }
  return data;
}

async function ownMakingUp(db: Db, userId: string): Promise<DataExport['makingUp']> {
  const records = await db.select().from(partyRecords).where(eq(partyRecords.userId, userId));
  return records.map(({ caseId, rewordings, factNotes, proposedRule, checkIn }) => ({
    caseId,
    rewordedSteps: rewordings.map(({ text }) => text),
    notesOnFacts: factNotes.map(({ text }) => text),
    proposedRule,
    helped: checkIn?.helped ?? null,
  }));
}

/** The list gives only each thread's opening. */
async function wholeThreads(db: Db, caller: Caller): Promise<DataExport['counselThreads']> {
  const threads: DataExport['counselThreads'] = [];
  for (const { id } of await everyPage((cursor) => listThreads(db, caller, cursor))) {
    try {
      threads.push(await readThread(db, id, caller));
    } catch (error) {
      const wasJustDeleted = error instanceof ApiError && error.code === 'notFound';
      if (!wasJustDeleted) throw error;
    }
  }
  return threads;
}

/** It reads in short steps and no transaction, which would hold up everyone on the embedded database. */
export async function gatherData(services: Services, caller: Caller): Promise<DataExport> {
  const { db, now } = services;
  const { id } = caller;
  return {
    exportedAt: now().toISOString(),
    account: await viewMe(services, caller),
    ...(await courtData(db, caller)),
    makingUp: await ownMakingUp(db, id),
    statementsInCasesLeft: await dated(
      db
        .select({
          text: statements.text,
          exhibit: statements.exhibit,
          createdAt: statements.createdAt,
        })
        .from(statements)
        .where(eq(statements.formerAuthorId, id)),
    ),
    counselThreads: await wholeThreads(db, caller),
    posts: await everyPage((cursor) => listPosts(db, id, { scope: 'mine', cursor })),
    comments: await dated(
      db
        .select({
          caseId: comments.caseId,
          postId: comments.postId,
          text: comments.text,
          createdAt: comments.createdAt,
        })
        .from(comments)
        .where(eq(comments.authorId, id))
        .orderBy(comments.seq),
    ),
    votes: await dated(
      db
        .select({ caseId: votes.caseId, choice: votes.choice, createdAt: votes.createdAt })
        .from(votes)
        .where(eq(votes.userId, id)),
    ),
    balanceVotes: await db
      .select({
        date: balanceGames.date,
        question: balanceGames.question,
        choice: balanceVotes.choice,
      })
      .from(balanceVotes)
      .innerJoin(balanceGames, eq(balanceGames.id, balanceVotes.gameId))
      .where(eq(balanceVotes.userId, id))
      .orderBy(balanceGames.date),
    reports: await dated(
      db
        .select({
          targetType: reports.targetType,
          targetId: reports.targetId,
          reason: reports.reason,
          createdAt: reports.createdAt,
        })
        .from(reports)
        .where(eq(reports.reporterId, id)),
    ),
    blocks: await everyPage((cursor) => listBlocks(db, id, cursor)),
    notices: await everyPage((cursor) => listNotices(services, id, { scope: 'all', cursor })),
  };
}
