import { LIMITS, type ReplayList } from '@couple-verdict/contract';
import { and, eq } from 'drizzle-orm';
import { assertMember } from '../../accounts/access';
import type { User } from '../../accounts/tables';
import { chargeRequest } from '../../aiRequests/allowance';
import { enqueue } from '../../aiRequests/queue';
import { aiRequests } from '../../aiRequests/tables';
import { tellParties } from '../cases/caseEvents';
import { lockCase, openCase } from '../cases/standing';
import { cases } from '../cases/tables';
import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import type { Services } from '../../services';
import { viewReplay } from './replayView';
import { replays } from './tables';

async function countPending(db: Db, caseId: string): Promise<number> {
  return db.$count(aiRequests, and(eq(aiRequests.caseId, caseId), eq(aiRequests.kind, 'replay')));
}

/** Returns the request's id, which the replay will carry. */
export function requestReplay(services: Services, caseId: string, user: User): Promise<string> {
  return services.db.transaction(async (tx) => {
    const { file, can } = await lockCase(tx, caseId, user.id, ['owner', 'partner']);
    assertMember(user);
    if (!can.replay) throw new ApiError('wrongState');
    if (file.replayCount + (await countPending(tx, caseId)) >= LIMITS.replaysPerCase)
      throw new ApiError('replayLimit');
    const charge = await chargeRequest(services, tx, user);
    await tx.update(cases).set({ replayFailure: null }).where(eq(cases.id, caseId));
    await tellParties(tx, { type: 'case.changed', caseId });
    return enqueue(services, tx, { kind: 'replay', userId: user.id, caseId, charge });
  });
}

async function readReplays(tx: Db, caseId: string, userId: string): Promise<ReplayList> {
  const standing = await openCase(tx, caseId, userId);
  const { file, can } = standing;
  const pending = can.replay ? await countPending(tx, caseId) : 0;
  const stored = await tx
    .select()
    .from(replays)
    .where(eq(replays.caseId, caseId))
    .orderBy(replays.seq);
  const items = stored.flatMap((replay) => viewReplay(standing, replay) ?? []);
  const made = standing.role === 'juror' ? items.length : file.replayCount;
  return {
    items,
    nextCursor: null,
    remaining: LIMITS.replaysPerCase - made - pending,
    pending,
    failure: can.replay ? file.replayFailure : null,
  };
}

export function listReplays(db: Db, caseId: string, userId: string): Promise<ReplayList> {
  // One snapshot, so that a replay which is just finishing is counted once.
  return db.transaction((tx) => readReplays(tx, caseId, userId), {
    isolationLevel: 'repeatable read',
  });
}
