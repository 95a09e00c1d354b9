import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../../platform/database/database';
import { publish } from '../../events';
import type { Party } from './party';
import { jointRecords, partyRecords, type JointRecord, type PartyRecord } from './tables';

export function recordOf(caseId: string, userId: string): SQL | undefined {
  return and(eq(partyRecords.caseId, caseId), eq(partyRecords.userId, userId));
}

export async function saveJoint(
  tx: Db,
  { verdict: { caseId } }: Party,
  changes: Partial<JointRecord>,
): Promise<void> {
  await tx
    .insert(jointRecords)
    .values({ caseId, ...changes })
    .onConflictDoUpdate({ target: jointRecords.caseId, set: changes });
}

export async function saveOwn(
  tx: Db,
  { id: userId, verdict: { caseId } }: Party,
  changes: Partial<PartyRecord>,
): Promise<void> {
  await tx
    .insert(partyRecords)
    .values({ caseId, userId, ...changes })
    .onConflictDoUpdate({ target: [partyRecords.caseId, partyRecords.userId], set: changes });
}

/** For the other's words that this party's have replaced. */
export async function saveOther(
  tx: Db,
  { other }: Party,
  changes: Partial<PartyRecord>,
): Promise<void> {
  if (other) await tx.update(partyRecords).set(changes).where(recordOf(other.caseId, other.userId));
}

export function tell(tx: Db, caseId: string, userIds: string[]): Promise<void> {
  return publish(tx, { type: 'frame', userIds, frame: { type: 'case.changed', caseId } });
}

export function tellBoth(tx: Db, { id, otherId, verdict }: Party): Promise<void> {
  return tell(tx, verdict.caseId, otherId ? [id, otherId] : [id]);
}
