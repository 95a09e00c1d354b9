import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { holdAccount } from '../../accounts/holdAccount';
import type { Db } from '../../../platform/database/database';
import { cases, statements } from './tables';

const AUTHOR_KEYS = ['authorId', 'formerAuthorId'] as const;

/** Gives a guest's answers to the account they signed in to, and the cases that they left. */
export async function handOverStatements(tx: Db, guestId: string, memberId: string): Promise<void> {
  const byGuest = or(...AUTHOR_KEYS.map((key) => eq(statements[key], guestId)));
  await holdAccount(tx, memberId);
  await tx
    .select({ id: cases.id })
    .from(cases)
    .where(inArray(cases.id, tx.select({ id: statements.caseId }).from(statements).where(byGuest)))
    .orderBy(cases.id)
    .for('no key update');
  // Nobody becomes both parties: an answer to the member's own case stays behind.
  const inOthersCase = and(eq(cases.id, statements.caseId), ne(cases.ownerId, memberId));
  for (const key of AUTHOR_KEYS)
    await tx
      .update(statements)
      .set({ [key]: memberId })
      .from(cases)
      .where(and(eq(statements[key], guestId), inOthersCase));
}
