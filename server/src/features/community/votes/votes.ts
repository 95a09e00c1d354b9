import type { Tally, VoteChoice } from '@couple-verdict/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { assertMember } from '../../accounts/access';
import { holdAccount } from '../../accounts/holdAccount';
import { aliasesOf } from '../../accounts/mailbox';
import type { User } from '../../accounts/tables';
import { lockCaseFile, partyIds } from '../../court/cases/caseFile';
import { openCase, requireStanding, type Standing } from '../../court/cases/standing';
import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import type { Services } from '../../services';
import { chartsOf, splitOf, totalOf } from './charts';
import { votes, voteTallies } from './tables';

async function viewTally(
  db: Db,
  { file, can, isProtected }: Standing,
  userId: string,
): Promise<Tally> {
  const [own] = await db
    .select({ choice: votes.choice })
    .from(votes)
    .where(and(eq(votes.caseId, file.id), eq(votes.userId, userId)));
  const cells = await db.select().from(voteTallies).where(eq(voteTallies.caseId, file.id));
  const total = totalOf(cells);
  // A juror decides before seeing the crowd. Someone who was hurt is shown no share of fault.
  const revealed = can.vote ? own !== undefined : !isProtected;
  return {
    myChoice: own?.choice ?? null,
    total,
    percentages: revealed && total > 0 ? splitOf(cells) : null,
    charts: revealed ? chartsOf(cells) : null,
  };
}

export async function readTally(db: Db, caseId: string, userId: string): Promise<Tally> {
  return viewTally(db, await openCase(db, caseId, userId), userId);
}

export async function castVote(
  { db, now }: Services,
  caseId: string,
  juror: User,
  choice: VoteChoice,
): Promise<Tally> {
  const { id: userId, gender, ageBand } = juror;
  if (!gender || !ageBand) throw new ApiError('onboardingRequired');
  const standing = await db.transaction(async (tx) => {
    await holdAccount(tx, userId);
    const locked = requireStanding(await lockCaseFile(tx, caseId), userId);
    if (!locked.can.vote) throw new ApiError('ownCase');
    assertMember(juror);
    // One mailbox is one person, however many accounts it has.
    const aliases = await aliasesOf(tx, juror);
    const parties = [...partyIds(locked.file), locked.file.answer?.formerAuthorId];
    if (aliases.some((id) => parties.includes(id))) throw new ApiError('ownCase');
    if (aliases.length > 0)
      await tx.delete(votes).where(and(eq(votes.caseId, caseId), inArray(votes.userId, aliases)));
    const ballot = { choice, gender, ageBand };
    await tx
      .insert(votes)
      .values({ ...ballot, caseId, userId, createdAt: now() })
      .onConflictDoUpdate({ target: [votes.caseId, votes.userId], set: ballot });
    return locked;
  });
  return viewTally(db, standing, userId);
}
