import type { Db } from '../../../platform/database/database';
import { publish } from '../../events';
import { partnerIds, partyIds, type CaseFile } from './caseFile';
import { statementOf } from './disclosures';
import { partnerAgrees } from './standing';
import { statements } from './tables';

/** Until version 2, the owner learns nothing of what the partner does with their statement. */
export function tellOfChoice(tx: Db, file: CaseFile): Promise<void> {
  const userIds = file.second ? partyIds(file) : partnerIds(file);
  return publish(tx, { type: 'frame', userIds, frame: { type: 'case.changed', caseId: file.id } });
}

/** The caller holds the case's lock. */
export async function saveConsent(tx: Db, file: CaseFile, mayPublish: boolean): Promise<void> {
  await tx.update(statements).set({ mayPublish }).where(statementOf(file.id, 'B'));
  if (mayPublish !== partnerAgrees(file)) await tellOfChoice(tx, file);
}
