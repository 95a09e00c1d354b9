import { nextCaseState, type CaseEvent, type ServerFrame } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../../platform/database/database';
import { ApiError } from '../../../platform/http/apiError';
import { publish } from '../../events';
import { cases, statements, type CaseRow } from './tables';

/** The parties are looked up afresh, since a guest partner may have signed in during a hearing. */
export async function tellParties(
  db: Db,
  frame: Extract<ServerFrame, { caseId: string }>,
): Promise<void> {
  const authors = await db
    .select({ id: statements.authorId })
    .from(statements)
    .where(eq(statements.caseId, frame.caseId));
  await publish(db, { type: 'frame', userIds: authors.flatMap(({ id }) => id ?? []), frame });
}

/** So that a case does not stay on the other party's screen as it was. */
export async function tellPartiesOfLeaving(tx: Db, userId: string): Promise<void> {
  const joined = await tx
    .select({ caseId: statements.caseId })
    .from(statements)
    .where(eq(statements.authorId, userId));
  for (const { caseId } of joined) await tellParties(tx, { type: 'case.changed', caseId });
}

/** The only way a stored case changes state. The caller holds the case's lock. */
export async function advanceCase(
  tx: Db,
  current: CaseRow,
  event: CaseEvent,
  changes: Partial<CaseRow> = {},
): Promise<void> {
  const state = nextCaseState(current.state, event);
  if (!state) throw new ApiError('wrongState');
  await tx
    .update(cases)
    .set({ failure: null, ...changes, state })
    .where(eq(cases.id, current.id));
  await tellParties(tx, { type: 'case.state', caseId: current.id, state });
}
