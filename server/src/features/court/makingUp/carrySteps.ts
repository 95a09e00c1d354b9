import type { ReconciliationStep } from '@couple-verdict/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../../platform/database/database';
import { recordOf } from './records';
import {
  jointRecords,
  partyRecords,
  type JointRecord,
  type PartyRecord,
  type StepPlace,
} from './tables';

interface Advice {
  id: string;
  ruling: { steps: ReconciliationStep[] };
}

/** When a ruling replaces another, only a step that it repeats keeps its tick and its rewording. */
export async function carrySteps(
  tx: Db,
  { joint, ownerRecord }: { joint: JointRecord | null; ownerRecord: PartyRecord | null },
  from: Advice,
  to: Advice,
): Promise<void> {
  function carried<Entry extends StepPlace>(entries: Entry[]): Entry[] {
    return entries.flatMap((entry) => {
      const old = from.ruling.steps[entry.position];
      const position = to.ruling.steps.findIndex(
        ({ who, action }) => who === old?.who && action === old.action,
      );
      return position < 0 ? [] : [{ ...entry, verdictId: to.id, position }];
    });
  }

  if (joint)
    await tx
      .update(jointRecords)
      .set({ doneSteps: carried(joint.doneSteps) })
      .where(eq(jointRecords.caseId, joint.caseId));
  if (ownerRecord)
    await tx
      .update(partyRecords)
      .set({ rewordings: carried(ownerRecord.rewordings) })
      .where(recordOf(ownerRecord.caseId, ownerRecord.userId));
}
