import { eq } from 'drizzle-orm';
import type { Court } from '../makingUp/party';
import { findCaseFile } from './caseFile';
import { saveConsent } from './consent';
import { statementOf } from './disclosures';
import { partyOf } from './party';
import { readCase } from './routes';
import { lockCase } from './standing';
import { cases, statements } from './tables';

export const COURT: Court = {
  read: readCase,
  async lock(tx, caseId, userId) {
    return partyOf(await lockCase(tx, caseId, userId, ['owner', 'partner']));
  },
  async noteDisclosure(tx, caseId, side, kind) {
    await tx.update(statements).set({ hadSafetyNotice: true }).where(statementOf(caseId, side));
    if (side === 'A')
      await tx.update(cases).set({ visibility: 'private' }).where(eq(cases.id, caseId));
    // A partner's words about abuse must change nothing that the owner can see.
    const file = side === 'B' && kind === 'selfHarm' && (await findCaseFile(tx, caseId));
    if (file) await saveConsent(tx, file, false);
  },
};
