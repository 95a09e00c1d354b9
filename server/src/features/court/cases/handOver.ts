import { and, eq, inArray, ne } from 'drizzle-orm';
import { holdAccount } from '../../accounts/holdAccount';
import type { Db } from '../../../platform/database/database';
import { cases, statements } from './tables';

/** Gives a guest's answers to the account they signed in to. */
export async function handOverStatements(tx: Db, guestId: string, memberId: string): Promise<void> {
  const byGuest = eq(statements.authorId, guestId);
  await holdAccount(tx, memberId);
  await tx
    .select({ id: cases.id })
    .from(cases)
    .where(inArray(cases.id, tx.select({ id: statements.caseId }).from(statements).where(byGuest)))
    .orderBy(cases.id)
    .for('no key update');
  await tx
    .update(statements)
    .set({ authorId: memberId })
    .from(cases)
    // Nobody becomes both parties: an answer to the member's own case stays behind.
    .where(and(byGuest, eq(cases.id, statements.caseId), ne(cases.ownerId, memberId)));
}
